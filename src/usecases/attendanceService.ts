import { findTypedArrival, resolveTypedArrival } from '../entities/arrival';
import type { SessionId, StudentId } from '../entities/ids';
import { type MarkState, replayEvents } from '../entities/mark';
import type { StatusEvent } from '../entities/markEvent';
import { noteSchema, reasonSchema } from '../entities/markInput';
import { isOpenSession, type Session } from '../entities/session';
import { type BulkStatus, getNextStatus, getTapCycle, type Status } from '../entities/status';
import type { Instant } from '../entities/time';
import type { WriteBatch } from '../repositories/writeQueue';
import type { Dependencies } from './dependencies';
import { createHistoryWriter, type HistoryWriterDependencies, type SessionHistory } from './shared/historyWriter';

export type MarkKey = { sessionId: SessionId; studentId: StudentId };

/**
 * Status methods resolve, after the commit, with the events they appended. A closed session ignores `tapSeat`,
 * `markRemaining` and `undoLastAction`, and accepts the edits.
 */
export type AttendanceService = {
  tapSeat: (key: MarkKey) => Promise<StatusEvent[]>;
  markRemaining: (sessionId: SessionId, status: BulkStatus) => Promise<StatusEvent[]>;
  undoLastAction: (sessionId: SessionId) => Promise<StatusEvent[]>;
  editStatus: (key: MarkKey, status: Status, reason?: string) => Promise<StatusEvent[]>;
  editNote: (key: MarkKey, note: string) => Promise<void>;
  editArrival: (key: MarkKey, minuteOfDay: number) => Promise<void>;
};

type MarkContext = { batch: WriteBatch; history: SessionHistory; mark: MarkState; at: Instant };

const UNDO_REASON = 'Undo';

export const createAttendanceService = (
  dependencies: HistoryWriterDependencies &
    Dependencies<'clock' | 'sessionRepository' | 'settingsService' | 'writeQueue'>,
): AttendanceService => {
  const { clock, markEventRepository, randomSource, sessionRepository, settingsService, writeQueue } = dependencies;
  const historyWriter = createHistoryWriter(dependencies);

  // The time is read at the call, so queue latency does not shift it. The mark is read inside the queue.
  const enqueueMarkWrite = <Result>(key: MarkKey, task: (context: MarkContext) => Result): Promise<Result> => {
    const at = clock.getCurrentInstant();
    return writeQueue.enqueueWrite(async (batch) => {
      const [session, events] = await Promise.all([
        sessionRepository.getSession(key.sessionId),
        markEventRepository.listStudentEvents(key.sessionId, key.studentId),
      ]);
      return task({ batch, history: { session, events }, mark: replayEvents(events, session.startedAt), at });
    });
  };

  const enqueueOpenSessionWrite = (
    sessionId: SessionId,
    task: (batch: WriteBatch, session: Session, at: Instant) => Promise<StatusEvent[]>,
  ): Promise<StatusEvent[]> => {
    const at = clock.getCurrentInstant();
    return writeQueue.enqueueWrite(async (batch) => {
      const session = await sessionRepository.getSession(sessionId);
      return isOpenSession(session) ? task(batch, session, at) : [];
    });
  };

  return {
    tapSeat: (key) =>
      enqueueMarkWrite(key, ({ batch, history, mark, at }) => {
        if (!isOpenSession(history.session)) return [];
        const to = getNextStatus(mark.status, getTapCycle(settingsService.getSettings()));
        const changes = [{ studentId: key.studentId, from: mark.status, to }];
        return historyWriter.recordStatusAction(batch, history, { changes, source: 'Tap', at });
      }),

    markRemaining: (sessionId, status) =>
      enqueueOpenSessionWrite(sessionId, (batch, session, at) =>
        historyWriter.recordBulkStatus(batch, session, status, at),
      ),

    undoLastAction: (sessionId) =>
      enqueueOpenSessionWrite(sessionId, async (batch, session, at) => {
        const lastAction = await markEventRepository.listLastActionEvents(sessionId);
        const changes = lastAction
          .filter((event) => !event.isUndo)
          .map((event) => ({ studentId: event.studentId, from: event.to, to: event.from }));
        const history = { session, events: await markEventRepository.listSessionEvents(sessionId) };
        return historyWriter.recordStatusAction(batch, history, {
          changes,
          source: 'Edit',
          reason: UNDO_REASON,
          isUndo: true,
          at,
        });
      }),

    editStatus: (key, status, reason = '') =>
      enqueueMarkWrite(key, ({ batch, history, mark, at }) => {
        if (status === mark.status) return [];
        const changes = [{ studentId: key.studentId, from: mark.status, to: status }];
        return historyWriter.recordStatusAction(batch, history, {
          changes,
          source: 'Edit',
          reason: reasonSchema.parse(reason),
          at,
        });
      }),

    editNote: (key, note) =>
      enqueueMarkWrite(key, ({ batch, history, mark, at }) => {
        const to = noteSchema.parse(note);
        if (to === mark.note) return;
        historyWriter.recordEvents(batch, history, [
          { ...key, kind: 'Note', id: randomSource.generateId(), at, from: mark.note, to },
        ]);
      }),

    editArrival: (key, minuteOfDay) =>
      enqueueMarkWrite(key, ({ batch, history, mark, at }) => {
        const to = resolveTypedArrival(minuteOfDay, history.session.startedAt);
        if (to.epochSeconds === findTypedArrival(history.events)?.epochSeconds) return;
        historyWriter.recordEvents(batch, history, [
          { ...key, kind: 'Arrival', id: randomSource.generateId(), at, from: mark.arrivalTime, to },
        ]);
      }),
  };
};
