import { findAutomaticArrival, findTypedArrival } from './arrival';
import type { SessionId, StudentId } from './ids';
import type { MarkEvent } from './markEvent';
import type { Status } from './status';
import type { Instant } from './time';

export type MarkState = { status: Status; arrivalTime: Instant | null; note: string };
export type Mark = MarkState & { sessionId: SessionId; studentId: StudentId };

/** Derives a mark from one student's `events` in one session. Every stored mark equals this replay. */
export const replayEvents = (events: readonly MarkEvent[], sessionStart: Instant): MarkState => ({
  status: events.filter((event) => event.kind === 'Status').pop()?.to ?? 'Unmarked',
  note: events.filter((event) => event.kind === 'Note').pop()?.to ?? '',
  arrivalTime: findTypedArrival(events) ?? findAutomaticArrival(events, sessionStart),
});
