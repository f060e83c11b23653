import type { SqlClient } from '../../clients/sqlClient';
import type { Participant } from '../../entities/chart';
import type { SessionId } from '../../entities/ids';
import type { Status, StatusCounts } from '../../entities/status';
import type { ParticipantRepository } from '../../repositories/participantRepository';
import { STATUS_TOTAL_COLUMNS } from './statusTotalColumns';
import { type StudentRow, toStudent } from './studentRow';

type ParticipantRow = StudentRow & { status: Status };

const FROM_PARTICIPANTS = `FROM sessions
  JOIN students ON students.section_id = sessions.section_id
  LEFT JOIN session_members AS members ON members.session_id = sessions.id AND members.student_id = students.id
  LEFT JOIN marks ON marks.session_id = sessions.id AND marks.student_id = students.id
  WHERE (members.student_id IS NOT NULL OR marks.student_id IS NOT NULL
    OR (sessions.has_snapshot = 0 AND students.is_removed = 0))`;

const SELECT_SESSION_PARTICIPANTS = `SELECT students.id AS id, students.section_id AS section_id,
    full_name, student_number, email, is_removed, COALESCE(status, 'Unmarked') AS status,
    CASE WHEN sessions.has_snapshot = 1 THEN members.seat_no ELSE students.seat_no END AS seat_no
  ${FROM_PARTICIPANTS} AND sessions.id = ?`;

const toParticipant = (row: ParticipantRow): Participant => ({ ...toStudent(row), status: row.status });

export const createParticipantRepository = (sqlClient: SqlClient): ParticipantRepository => ({
  listParticipants: async (sessionId) =>
    (await sqlClient.queryRows<ParticipantRow>(SELECT_SESSION_PARTICIPANTS, [sessionId])).map(toParticipant),

  findParticipant: async (sessionId, studentId) => {
    const sql = `${SELECT_SESSION_PARTICIPANTS} AND students.id = ?`;
    const [row] = await sqlClient.queryRows<ParticipantRow>(sql, [sessionId, studentId]);
    return row ? toParticipant(row) : null;
  },

  listRemovedParticipations: (sectionId) =>
    sqlClient.queryRows(
      `SELECT sessions.id AS sessionId, students.id AS studentId
       ${FROM_PARTICIPANTS} AND sessions.section_id = ? AND students.is_removed = 1`,
      [sectionId],
    ),

  countStatusesBySession: async (sectionId) => {
    const rows = await sqlClient.queryRows<StatusCounts & { id: SessionId }>(
      `SELECT sessions.id AS id, ${STATUS_TOTAL_COLUMNS},
         SUM(COALESCE(status, 'Unmarked') = 'Unmarked' AND is_removed = 0) AS Unmarked
       ${FROM_PARTICIPANTS} AND sessions.section_id = ? GROUP BY sessions.id`,
      [sectionId],
    );
    return new Map(rows.map(({ id, ...counts }) => [id, counts]));
  },
});
