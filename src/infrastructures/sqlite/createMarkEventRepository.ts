import type { SqlClient } from '../../clients/sqlClient';
import type { MarkEvent } from '../../entities/markEvent';
import type { MarkEventRepository } from '../../repositories/markEventRepository';
import { MARK_EVENT_COLUMNS, type MarkEventRow, toMarkEvent, toMarkEventValues } from './markEventRow';
import { buildInsertStatements } from './statements';

export const createMarkEventRepository = (sqlClient: SqlClient): MarkEventRepository => {
  const queryEvents = async (sql: string, params: string[]): Promise<MarkEvent[]> =>
    (await sqlClient.queryRows<MarkEventRow>(sql, params)).map(toMarkEvent);

  return {
    listSessionEvents: (sessionId) =>
      queryEvents('SELECT * FROM mark_events WHERE session_id = ? ORDER BY seq', [sessionId]),

    // UNION ALL gives two index lookups. With OR, the planner scans every event of the session on each tap.
    listStudentEvents: (sessionId, studentId) =>
      queryEvents(
        `SELECT * FROM mark_events WHERE student_id = ? AND session_id = ?
         UNION ALL SELECT * FROM mark_events WHERE student_id IS NULL AND session_id = ? ORDER BY seq`,
        [studentId, sessionId, sessionId],
      ),

    listLastActionEvents: async (sessionId) => {
      const [lastEvent] = await queryEvents(
        "SELECT * FROM mark_events WHERE session_id = ? AND kind IN ('Status', 'State') ORDER BY seq DESC LIMIT 1",
        [sessionId],
      );
      if (lastEvent?.kind !== 'Status') return [];
      if (lastEvent.groupId === null) return [lastEvent];
      const groupSql = 'SELECT * FROM mark_events WHERE session_id = ? AND group_id = ? ORDER BY seq';
      const groupEvents = await queryEvents(groupSql, [sessionId, lastEvent.groupId]);
      return groupEvents.filter((event) => event.kind === 'Status');
    },

    appendEvents: (batch, events) => {
      const rows = events.map(toMarkEventValues);
      batch.push(...buildInsertStatements('INSERT INTO mark_events', MARK_EVENT_COLUMNS, rows));
    },
  };
};
