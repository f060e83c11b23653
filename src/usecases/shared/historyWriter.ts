import { isAwaitingMark } from '../../entities/chart';
import { groupItems } from '../../entities/collections';
import type { EventGroupId, StudentId } from '../../entities/ids';
import { replayEvents } from '../../entities/mark';
import type { EventSource, MarkEvent, StateEvent, StatusEvent } from '../../entities/markEvent';
import type { Session } from '../../entities/session';
import type { BulkStatus, Status } from '../../entities/status';
import type { Instant } from '../../entities/time';
import type { WriteBatch } from '../../repositories/writeQueue';
import type { Dependencies } from '../dependencies';

export type HistoryWriterDependencies = Dependencies<
  'markEventRepository' | 'markRepository' | 'participantRepository' | 'randomSource'
>;

/** `events` must contain all committed events, in `session`, of every student that the write changes. */
export type SessionHistory = { session: Session; events: readonly MarkEvent[] };

type StudentEvent = Exclude<MarkEvent, StateEvent>;

type StatusAction = {
  changes: { studentId: StudentId; from: Status; to: Status }[];
  source: EventSource;
  at: Instant;
  reason?: string;
  isUndo?: boolean;
};

/** The only writer of marks. It runs inside a write queue task. */
export type HistoryWriter = {
  /** Appends `newEvents` (at most one per student), then stores each affected mark as the replay of its events. */
  recordEvents: (batch: WriteBatch, history: SessionHistory, newEvents: StudentEvent[]) => void;
  recordStatusAction: (batch: WriteBatch, history: SessionHistory, action: StatusAction) => StatusEvent[];
  /** Sets `status` for every participant who awaits a mark. */
  recordBulkStatus: (batch: WriteBatch, session: Session, status: BulkStatus, at: Instant) => Promise<StatusEvent[]>;
};

export const createHistoryWriter = ({
  markEventRepository,
  markRepository,
  participantRepository,
  randomSource,
}: HistoryWriterDependencies): HistoryWriter => {
  const recordEvents: HistoryWriter['recordEvents'] = (batch, { session, events }, newEvents) => {
    const eventsByStudent = groupItems(events, (event) => event.studentId);
    const marks = newEvents.map((event) => ({
      sessionId: session.id,
      studentId: event.studentId,
      ...replayEvents([...(eventsByStudent.get(event.studentId) ?? []), event], session.startedAt),
    }));
    markEventRepository.appendEvents(batch, newEvents);
    markRepository.upsertMarks(batch, marks);
  };

  const recordStatusAction: HistoryWriter['recordStatusAction'] = (batch, history, action) => {
    const groupId = action.changes.length > 1 ? randomSource.generateId<EventGroupId>() : null;
    const newEvents = action.changes.map((change): StatusEvent => ({
      kind: 'Status',
      id: randomSource.generateId(),
      sessionId: history.session.id,
      at: action.at,
      source: action.source,
      reason: action.reason || null,
      isUndo: action.isUndo ?? false,
      groupId,
      ...change,
    }));
    recordEvents(batch, history, newEvents);
    return newEvents;
  };

  return {
    recordEvents,
    recordStatusAction,
    recordBulkStatus: async (batch, session, status, at) => {
      const participants = await participantRepository.listParticipants(session.id);
      const events = await markEventRepository.listSessionEvents(session.id);
      const changes = participants
        .filter(isAwaitingMark)
        .map((participant) => ({ studentId: participant.id, from: participant.status, to: status }));
      return recordStatusAction(batch, { session, events }, { changes, source: 'Bulk', at });
    },
  };
};
