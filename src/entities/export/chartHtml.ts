import escapeHtml from 'escape-html';

import { type Chart, countStatuses, listUnseatedParticipants, type Participant } from '../chart';
import { splitIntoChunks } from '../collections';
import { type Cell, isSeat, type Layout } from '../layout';
import { formatSessionStart, isOpenSession } from '../session';
import { formatStatusLetter, STATUS_NAMES, STATUSES } from '../status';
import { formatStudentName } from '../student';
import type { ClockFormat } from '../time';
import { CHART_STYLES } from './chartStyles';

const MAX_PAGE_COLUMNS = 12;
const MAX_PAGE_ROWS = 10;
const TRAY_COLUMNS = 10;

const splitEvenly = <Item>(items: Item[], maxChunkSize: number): Item[][] =>
  splitIntoChunks(items, Math.ceil(items.length / Math.ceil(items.length / maxChunkSize)));

/** Splits the room, as displayed, into blocks of rows that each fit a page. */
const splitRoom = (layout: Layout, isRotated: boolean): Cell[][][] => {
  const rows = splitIntoChunks(isRotated ? [...layout.cells].reverse() : layout.cells, layout.cols);
  const blocksPerBand = Math.ceil(layout.cols / MAX_PAGE_COLUMNS);
  return splitEvenly(rows, MAX_PAGE_ROWS).flatMap((band) =>
    Array.from({ length: blocksPerBand }, (_, index) =>
      band.map((row) => splitEvenly(row, MAX_PAGE_COLUMNS)[index] ?? []),
    ),
  );
};

const formatRange = (indexes: number[]): string => `${Math.min(...indexes) + 1}–${Math.max(...indexes) + 1}`;

const renderTable = (heading: string, rows: string[][]): string =>
  `<h2>${heading}</h2><table>${rows.map((cells) => `<tr>${cells.join('')}</tr>`).join('')}</table>`;

const renderParticipant = (participant: Participant): string =>
  `<td class="${participant.status}"><b>${formatStatusLetter(participant.status)}</b>` +
  `<small>${escapeHtml(participant.seatNo ?? '')}</small><bdi>${escapeHtml(formatStudentName(participant))}</bdi></td>`;

const renderRoomPages = ({ layout, participants, section }: Chart): string[] => {
  const participantsBySeatNo = new Map(participants.map((participant) => [participant.seatNo, participant]));
  const renderCell = (cell: Cell): string => {
    if (cell.kind === 'Door' || cell.kind === 'Desk') return `<td class="fixture">${cell.kind}</td>`;
    if (!isSeat(cell)) return '<td></td>';
    const participant = participantsBySeatNo.get(cell.seatNo);
    return participant
      ? renderParticipant(participant)
      : `<td class="vacant"><small>${escapeHtml(cell.seatNo)}</small></td>`;
  };

  return (layout ? splitRoom(layout, section.isViewedFromDesk) : []).map((block) => {
    const cells = block.flat();
    const area = `Rows ${formatRange(cells.map(({ r }) => r))}, columns ${formatRange(cells.map(({ c }) => c))}`;
    const heading = `${area} · the front of the room is at the ${section.isViewedFromDesk ? 'bottom' : 'top'}`;
    return renderTable(
      heading,
      block.map((row) => row.map(renderCell)),
    );
  });
};

const renderPages = (chart: Chart): string[] => {
  const trayRows = splitIntoChunks(
    listUnseatedParticipants(chart.participants).map(renderParticipant),
    TRAY_COLUMNS,
  ).map((cells) => Array.from({ length: TRAY_COLUMNS }, (_, index) => cells[index] ?? '<td></td>'));
  const roomPages = renderRoomPages(chart);
  const pages = [...roomPages, ...splitIntoChunks(trayRows, MAX_PAGE_ROWS).map((rows) => renderTable('No seat', rows))];
  const fitsOnePage = roomPages.length <= 1 && (chart.layout?.rows ?? 0) + trayRows.length < MAX_PAGE_ROWS;
  return fitsOnePage ? [pages.join('')] : pages;
};

/** Renders the printable chart of one session. It contains no notes or reasons. */
export const renderChartHtml = (chart: Chart, clock: ClockFormat): string => {
  const { course, section, session, participants } = chart;
  const title = escapeHtml([course.code, course.name, section.label, course.term].filter(Boolean).join(' · '));
  const subtitle = formatSessionStart(session, clock) + (isOpenSession(session) ? ' · session still open' : '');
  const counts = countStatuses(participants);
  const legend = STATUSES.map(
    (status) =>
      `<span><b class="${status}">${formatStatusLetter(status)}</b>${STATUS_NAMES[status]} ${counts[status]}</span>`,
  ).join('');

  const sections = renderPages(chart).map(
    (content, index, pages) =>
      `<section><h1>${title}</h1><p>${subtitle} · page ${index + 1} of ${pages.length}</p>` +
      `<p class="legend">${legend}</p>${content}</section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title>
<style>${CHART_STYLES}</style></head><body>${sections.join('\n')}</body></html>`;
};
