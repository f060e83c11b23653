import { groupItems } from '../../../entities/collections';
import { replayEvents } from '../../../entities/mark';
import { toInstantColumns } from '../instantColumns';
import { type MarkEventRow, toMarkEvent } from '../markEventRow';
import { assertValid } from './assertions';
import { EVENT_VALUE_SCHEMAS, type TableRow, type Tables } from './tableSchemas';

type EventRow = TableRow<'mark_events'>;

/** Checks that each event starts from the previous event's value, and returns the final session state. */
const verifyEventChain = (events: EventRow[]): string => {
  const currentValues = { Status: 'Unmarked', Note: '', State: 'Open' };
  for (const { kind, student_id: studentId, from_value: from, to_value: to } of events) {
    EVENT_VALUE_SCHEMAS[kind].parse(to);
    assertValid((kind === 'State') === (studentId === null), 'student_id must be null for State events only');
    if (kind === 'Arrival') {
      EVENT_VALUE_SCHEMAS.Arrival.nullable().parse(from);
    } else {
      assertValid(from === currentValues[kind], 'from_value must equal the previous to_value');
      currentValues[kind] = to;
    }
  }
  return currentValues.State;
};

const verifySession = (session: TableRow<'sessions'>, events: EventRow[], marks: TableRow<'marks'>[]): void => {
  const startedAt = { epochSeconds: session.started_at, utcOffsetMinutes: session.started_offset };
  const unverifiedEvents = groupItems(events, (event) => event.student_id);
  assertValid(
    verifyEventChain(unverifiedEvents.get(null) ?? []) === session.state,
    'state must equal the last State event',
  );
  unverifiedEvents.delete(null);

  for (const mark of marks) {
    const studentEvents = unverifiedEvents.get(mark.student_id) ?? [];
    assertValid(unverifiedEvents.delete(mark.student_id), 'a mark must be unique and have events');
    verifyEventChain(studentEvents);
    const { status, note, arrivalTime } = replayEvents(
      (studentEvents as unknown as MarkEventRow[]).map(toMarkEvent),
      startedAt,
    );
    const [arrivalAt, arrivalOffset] = toInstantColumns(arrivalTime);
    assertValid(
      mark.status === status &&
        mark.note === note &&
        mark.arrival_at === arrivalAt &&
        mark.arrival_offset === arrivalOffset,
      'a mark must equal the replay of its events',
    );
  }
  assertValid(unverifiedEvents.size === 0, 'a student with events must have a mark');
};

export const verifyHistory = (tables: Tables): void => {
  const eventsBySession = groupItems(tables.mark_events, (event) => event.session_id);
  const marksBySession = groupItems(tables.marks, (mark) => mark.session_id);
  for (const session of tables.sessions) {
    verifySession(session, eventsBySession.get(session.id) ?? [], marksBySession.get(session.id) ?? []);
  }
};
