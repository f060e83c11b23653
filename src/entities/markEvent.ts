import type { EventGroupId, MarkEventId, SessionId, StudentId } from './ids';
import type { SessionState } from './session';
import type { Status } from './status';
import type { Instant } from './time';

export const EVENT_SOURCES = ['Tap', 'Edit', 'Bulk'] as const;

export type EventSource = (typeof EVENT_SOURCES)[number];

export type EventHeader = { id: MarkEventId; sessionId: SessionId; at: Instant };

export type StatusEvent = EventHeader & {
  kind: 'Status';
  studentId: StudentId;
  from: Status;
  to: Status;
  source: EventSource;
  reason: string | null;
  /** Shared by the events of one action that changed several students. */
  groupId: EventGroupId | null;
  /** True if the event reverts the student's previous status event. A typed reason "Undo" does not set it. */
  isUndo: boolean;
};

export type NoteEvent = EventHeader & { kind: 'Note'; studentId: StudentId; from: string; to: string };

/** A typed arrival time. */
export type ArrivalEvent = EventHeader & {
  kind: 'Arrival';
  studentId: StudentId;
  from: Instant | null;
  to: Instant;
};

/** End or Reopen. */
export type StateEvent = EventHeader & { kind: 'State'; studentId: null; from: SessionState; to: SessionState };

/** An entry of the append-only history. Arrays of events are always in sequence order, never in time order. */
export type MarkEvent = StatusEvent | NoteEvent | ArrivalEvent | StateEvent;
