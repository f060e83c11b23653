import type { SessionId, StudentId } from '../entities/ids';
import type { MarkEvent, StatusEvent } from '../entities/markEvent';
import type { WriteBatch } from './writeQueue';

/** All lists are in sequence order. */
export type MarkEventRepository = {
  listSessionEvents: (sessionId: SessionId) => Promise<MarkEvent[]>;
  /** Lists the student's events together with the session's End and Reopen events. */
  listStudentEvents: (sessionId: SessionId, studentId: StudentId) => Promise<MarkEvent[]>;
  /** Lists the events of the latest status action. Empty if there is none, or if End or Reopen followed it. */
  listLastActionEvents: (sessionId: SessionId) => Promise<StatusEvent[]>;
  appendEvents: (batch: WriteBatch, events: readonly MarkEvent[]) => void;
};
