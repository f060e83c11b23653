import type { SqlClient } from '../../clients/sqlClient';
import type { StudentId } from '../../entities/ids';
import type { StatusTotals } from '../../entities/standing';
import type { MarkRepository } from '../../repositories/markRepository';
import { toInstantColumns } from './instantColumns';
import { buildInsertStatements } from './statements';
import { STATUS_TOTAL_COLUMNS } from './statusTotalColumns';

export const createMarkRepository = (sqlClient: SqlClient): MarkRepository => ({
  countClosedMarksByStudent: async (sectionId) => {
    // CROSS JOIN fixes the join order, so that the marks of other sections are not scanned.
    const rows = await sqlClient.queryRows<StatusTotals & { id: StudentId }>(
      `SELECT marks.student_id AS id, ${STATUS_TOTAL_COLUMNS}
       FROM sessions CROSS JOIN marks ON marks.session_id = sessions.id
       WHERE sessions.section_id = ? AND sessions.state = 'Closed' GROUP BY marks.student_id`,
      [sectionId],
    );
    return new Map(rows.map(({ id, ...totals }) => [id, totals]));
  },

  upsertMarks: (batch, marks) => {
    const columns = ['session_id', 'student_id', 'status', 'note', 'arrival_at', 'arrival_offset'];
    const rows = marks.map((mark) => [
      mark.sessionId,
      mark.studentId,
      mark.status,
      mark.note,
      ...toInstantColumns(mark.arrivalTime),
    ]);
    // SQLite 3.9 has no UPSERT. No table references marks, so OR REPLACE cannot cascade.
    batch.push(...buildInsertStatements('INSERT OR REPLACE INTO marks', columns, rows));
  },
});
