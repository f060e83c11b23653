import type { SqlClient } from '../../clients/sqlClient';
import type { SessionId, StudentId } from '../../entities/ids';
import type { MarkState } from '../../entities/mark';
import type { StatusTotals } from '../../entities/standing';
import type { MarkedStatus, Status } from '../../entities/status';
import type { MarkRepository } from '../../repositories/markRepository';
import { toInstantColumns, toOptionalInstant } from './instantColumns';
import { buildInsertStatements } from './statements';
import { STATUS_TOTAL_COLUMNS } from './statusTotalColumns';

type MarkRow = {
  session_id: SessionId;
  status: Status;
  note: string;
  arrival_at: number | null;
  arrival_offset: number | null;
};

const toMarkState = (row: MarkRow): MarkState => ({
  status: row.status,
  note: row.note,
  arrivalTime: toOptionalInstant(row.arrival_at, row.arrival_offset),
});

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

  listSessionStatuses: async (sessionId) => {
    const rows = await sqlClient.queryRows<{ student_id: StudentId; status: MarkedStatus }>(
      "SELECT student_id, status FROM marks WHERE session_id = ? AND status <> 'Unmarked'",
      [sessionId],
    );
    return new Map(rows.map((row) => [row.student_id, row.status]));
  },

  listStudentMarks: async (studentId) => {
    const rows = await sqlClient.queryRows<MarkRow>('SELECT * FROM marks WHERE student_id = ?', [studentId]);
    return new Map(rows.map((row) => [row.session_id, toMarkState(row)]));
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
