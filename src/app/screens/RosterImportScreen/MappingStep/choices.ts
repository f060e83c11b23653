import { cleanCell } from '../../../../entities/rosterImport/cellValues';
import { HEADER_SEARCH_ROW_COUNT } from '../../../../entities/rosterImport/limits';
import { listStudentRows, type MappedRoster } from '../../../../entities/rosterImport/mapping';
import { truncateText } from '../../../../entities/text';
import type { Choice } from '../../../components/sheets/ChoiceSheet';

const SAMPLE_ROW_COUNT = 12;

export const listSampleCells = (roster: MappedRoster): string[][] =>
  listStudentRows(roster)
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => row.cells);

export const formatSamples = (values: string[]): string =>
  values.filter(Boolean).slice(0, 3).map(truncateText).join(' · ') || 'Empty in the first rows';

/** Omits columns that have neither a header nor a value. */
export const listColumnChoices = (roster: MappedRoster): Choice<number>[] => {
  const headerCells = roster.rows[roster.headerIndex]?.cells ?? [];
  const sampleCells = listSampleCells(roster);
  const columnCount = Math.max(headerCells.length, ...sampleCells.map((cells) => cells.length));
  return Array.from({ length: columnCount }).flatMap((_, index) => {
    const header = truncateText(cleanCell(headerCells[index]));
    const values = sampleCells.map((cells) => cleanCell(cells[index]));
    if (!header && !values.some(Boolean)) return [];
    return { value: index, label: header || `Column ${index + 1}`, description: formatSamples(values) };
  });
};

export const listHeaderRowChoices = ({ rows }: MappedRoster): Choice<number>[] =>
  rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }, index) => ({
    value: index,
    label: `Row ${rowNumber}`,
    description: formatSamples(cells.map((cell) => cell.trim())),
  }));
