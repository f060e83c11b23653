import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { buildAttendanceMatrix } from '../entities/export/attendanceMatrix';
import { renderChartHtml } from '../entities/export/chartHtml';
import { formatCsv } from '../entities/export/csv';
import { buildFileName } from '../entities/export/fileName';
import type { SectionId, SessionId } from '../entities/ids';
import { formatSectionTitle } from '../entities/section';
import { getLocalDate } from '../entities/time';
import type { Dependencies } from './dependencies';

export type ExportService = {
  shareAttendanceCsv: (sectionId: SectionId) => Promise<void>;
  shareSessionPdf: (sessionId: SessionId) => Promise<void>;
};

export const createExportService = ({
  chartService,
  clock,
  fileSharer,
  markRepository,
  pdfSharer,
  settingsService,
  standingService,
  writeQueue,
}: Dependencies<
  | 'chartService'
  | 'clock'
  | 'fileSharer'
  | 'markRepository'
  | 'pdfSharer'
  | 'settingsService'
  | 'standingService'
  | 'writeQueue'
>): ExportService => ({
  shareAttendanceCsv: async (sectionId) => {
    const { title, matrix } = await writeQueue.enqueueRead(async () => {
      const report = await standingService.getSectionStandings(sectionId);
      const columns = await Promise.all(
        report.closedSessions.map(async (session) => ({
          session,
          statuses: await markRepository.listSessionStatuses(session.id),
        })),
      );
      return { title: formatSectionTitle(report), matrix: buildAttendanceMatrix(report.standings, columns) };
    });
    const name = buildFileName([title, 'attendance', getLocalDate(clock.getCurrentInstant())], 'csv');
    await fileSharer.shareFile({ name, mimeType: 'text/csv', bytes: utf8fromStringLoose(formatCsv(matrix)) });
  },

  shareSessionPdf: async (sessionId) => {
    const chart = await chartService.getChart(sessionId);
    const name = buildFileName([formatSectionTitle(chart), 'seating chart', chart.session.date], 'pdf');
    await pdfSharer.sharePdf({ name, html: renderChartHtml(chart, settingsService.getSettings().clock) });
  },
});
