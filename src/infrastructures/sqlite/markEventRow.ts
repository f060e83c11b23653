import type { EventGroupId, MarkEventId, SessionId, StudentId } from '../../entities/ids';
import type { EventSource, MarkEvent } from '../../entities/markEvent';
import type { SessionState } from '../../entities/session';
import type { Status } from '../../entities/status';
import type { Instant } from '../../entities/time';

type CommonColumns = {
  id: MarkEventId;
  session_id: SessionId;
  at: number;
  at_offset: number;
  source: EventSource;
  reason: string | null;
  group_id: EventGroupId | null;
  is_undo: number;
};

export type MarkEventRow = CommonColumns &
  (
    | { kind: 'Status'; student_id: StudentId; from_value: Status; to_value: Status }
    | { kind: 'Note'; student_id: StudentId; from_value: string; to_value: string }
    | { kind: 'Arrival'; student_id: StudentId; from_value: string | null; to_value: string }
    | { kind: 'State'; student_id: null; from_value: SessionState; to_value: SessionState }
  );

const serializeValue = (value: string | Instant | null): string | null =>
  value === null || typeof value === 'string' ? value : JSON.stringify(value);

export const toMarkEvent = (row: MarkEventRow): MarkEvent => {
  const at = { epochSeconds: row.at, utcOffsetMinutes: row.at_offset };
  const header = { id: row.id, sessionId: row.session_id, at };
  switch (row.kind) {
    case 'Status':
      return {
        ...header,
        kind: row.kind,
        studentId: row.student_id,
        from: row.from_value,
        to: row.to_value,
        source: row.source,
        reason: row.reason,
        groupId: row.group_id,
        isUndo: row.is_undo === 1,
      };
    case 'Note':
      return { ...header, kind: row.kind, studentId: row.student_id, from: row.from_value, to: row.to_value };
    case 'Arrival':
      return {
        ...header,
        kind: row.kind,
        studentId: row.student_id,
        from: row.from_value === null ? null : JSON.parse(row.from_value),
        to: JSON.parse(row.to_value),
      };
    case 'State':
      return { ...header, kind: row.kind, studentId: null, from: row.from_value, to: row.to_value };
  }
};

/** The columns of `toMarkEventValues`, in order. SQLite assigns `seq`. */
export const MARK_EVENT_COLUMNS: (keyof MarkEventRow)[] = [
  'id',
  'session_id',
  'student_id',
  'kind',
  'at',
  'at_offset',
  'from_value',
  'to_value',
  'source',
  'reason',
  'group_id',
  'is_undo',
];

export const toMarkEventValues = (event: MarkEvent): (string | number | null)[] => [
  event.id,
  event.sessionId,
  event.studentId,
  event.kind,
  event.at.epochSeconds,
  event.at.utcOffsetMinutes,
  serializeValue(event.from),
  serializeValue(event.to),
  ...(event.kind === 'Status'
    ? [event.source, event.reason, event.groupId, Number(event.isUndo)]
    : ['Edit', null, null, 0]),
];
