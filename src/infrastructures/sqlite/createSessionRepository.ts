import type { SqlClient } from '../../clients/sqlClient';
import type { LayoutId, SectionId, SessionId } from '../../entities/ids';
import type { Session, SessionState } from '../../entities/session';
import type { SessionRepository } from '../../repositories/sessionRepository';
import { toInstantColumns, toOptionalInstant } from './instantColumns';
import { querySingleRow } from './statements';

type SessionRow = {
  id: SessionId;
  section_id: SectionId;
  date: string;
  started_at: number;
  started_offset: number;
  ended_at: number | null;
  ended_offset: number | null;
  state: SessionState;
  has_snapshot: number;
  layout_id: LayoutId | null;
};

const toSession = (row: SessionRow): Session => ({
  id: row.id,
  sectionId: row.section_id,
  date: row.date,
  startedAt: { epochSeconds: row.started_at, utcOffsetMinutes: row.started_offset },
  endedAt: toOptionalInstant(row.ended_at, row.ended_offset),
  state: row.state,
  hasSnapshot: row.has_snapshot === 1,
  layoutId: row.layout_id,
});

export const createSessionRepository = (sqlClient: SqlClient): SessionRepository => ({
  listSessions: async (sectionId) => {
    const rows = await sqlClient.queryRows<SessionRow>(
      'SELECT * FROM sessions WHERE section_id = ? ORDER BY date, started_at, creation_index',
      [sectionId],
    );
    return rows.map(toSession);
  },

  getSession: async (id) =>
    toSession(await querySingleRow<SessionRow>(sqlClient, 'SELECT * FROM sessions WHERE id = ?', [id])),

  insertSession: (batch, { id, sectionId, date, startedAt }) => {
    batch.push({
      sql: `INSERT INTO sessions (id, section_id, date, started_at, started_offset, state, has_snapshot, creation_index)
            SELECT ?, ?, ?, ?, ?, 'Open', 0, COALESCE(MAX(creation_index), 0) + 1 FROM sessions WHERE section_id = ?`,
      params: [id, sectionId, date, ...toInstantColumns(startedAt), sectionId],
    });
  },

  updateSessionState: (batch, { id, state, endedAt }) => {
    batch.push({
      sql: 'UPDATE sessions SET state = ?, ended_at = ?, ended_offset = ? WHERE id = ?',
      params: [state, ...toInstantColumns(endedAt), id],
    });
  },

  createSnapshot: (batch, { id, sectionId }) => {
    batch.push(
      {
        sql: `INSERT INTO session_members (session_id, student_id, seat_no)
              SELECT ?, id, seat_no FROM students WHERE section_id = ? AND is_removed = 0`,
        params: [id, sectionId],
      },
      {
        sql: `UPDATE sessions SET has_snapshot = 1, layout_id = (SELECT layout_id FROM sections WHERE sections.id = ?)
              WHERE id = ?`,
        params: [sectionId, id],
      },
    );
  },

  deleteSession: (batch, id) => {
    batch.push({ sql: 'DELETE FROM sessions WHERE id = ?', params: [id] });
  },
});
