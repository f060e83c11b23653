import type { SectionId, SessionId } from '../entities/ids';
import { isOpenSession, type Session, type SessionState } from '../entities/session';
import { type BulkStatus, createStatusCounts, type StatusCounts } from '../entities/status';
import { getLocalDate, type Instant, type LocalDate } from '../entities/time';
import { createUserError } from '../entities/userError';
import type { WriteBatch } from '../repositories/writeQueue';
import type { Dependencies } from './dependencies';
import { createHistoryWriter, type HistoryWriterDependencies } from './shared/historyWriter';

export type SessionSummary = { session: Session; counts: StatusCounts };

/** The latest open session of today (`current`) and of any other date (`older`). */
export type OpenSessions = { current?: Session; older?: Session };

export type SessionService = {
  getToday: () => LocalDate;
  /** Oldest first. */
  listSessions: (sectionId: SectionId) => Promise<Session[]>;
  /** Newest first. */
  listSessionSummaries: (sectionId: SectionId) => Promise<SessionSummary[]>;
  findOpenSessions: (sectionId: SectionId) => Promise<OpenSessions>;
  /** Resolves with today's open session, which is created if there is none. */
  startSession: (sectionId: SectionId) => Promise<SessionId>;
  addPastSession: (sectionId: SectionId, date: LocalDate, minuteOfDay: number) => Promise<SessionId>;
  /** Marks the unmarked students with `remainingStatus`, if given, in the same transaction. */
  endSession: (sessionId: SessionId, remainingStatus?: BulkStatus) => Promise<void>;
  reopenSession: (sessionId: SessionId) => Promise<void>;
  deleteSession: (sessionId: SessionId) => Promise<void>;
};

export const createSessionService = (
  dependencies: HistoryWriterDependencies &
    Dependencies<'clock' | 'layoutRepository' | 'sessionRepository' | 'studentRepository' | 'writeQueue'>,
): SessionService => {
  const { clock, layoutRepository, markEventRepository, participantRepository, randomSource } = dependencies;
  const { sessionRepository, studentRepository, writeQueue } = dependencies;
  const historyWriter = createHistoryWriter(dependencies);

  const getToday = (): LocalDate => getLocalDate(clock.getCurrentInstant());

  const findOpenSessions = async (sectionId: SectionId): Promise<OpenSessions> => {
    const openSessions = (await sessionRepository.listSessions(sectionId)).filter(isOpenSession).reverse();
    const today = getToday();
    return {
      current: openSessions.find((session) => session.date === today),
      older: openSessions.find((session) => session.date !== today),
    };
  };

  const insertSession = (batch: WriteBatch, sectionId: SectionId, startedAt: Instant): SessionId => {
    const id = randomSource.generateId<SessionId>();
    sessionRepository.insertSession(batch, { id, sectionId, date: getLocalDate(startedAt), startedAt });
    return id;
  };

  const recordState = (batch: WriteBatch, { id, state: from }: Session, to: SessionState, at: Instant): void => {
    markEventRepository.appendEvents(batch, [
      { kind: 'State', id: randomSource.generateId(), sessionId: id, studentId: null, at, from, to },
    ]);
    sessionRepository.updateSessionState(batch, { id, state: to, endedAt: to === 'Closed' ? at : null });
  };

  return {
    getToday,
    findOpenSessions,
    listSessions: sessionRepository.listSessions,

    listSessionSummaries: (sectionId) =>
      writeQueue.enqueueRead(async () => {
        const sessions = await sessionRepository.listSessions(sectionId);
        const counts = await participantRepository.countStatusesBySession(sectionId);
        return sessions
          .reverse()
          .map((session) => ({ session, counts: counts.get(session.id) ?? createStatusCounts() }));
      }),

    startSession: (sectionId) =>
      writeQueue.enqueueWrite(async (batch) => {
        const { current } = await findOpenSessions(sectionId);
        return current?.id ?? insertSession(batch, sectionId, clock.getCurrentInstant());
      }),

    addPastSession: (sectionId, date, minuteOfDay) =>
      writeQueue.enqueueWrite(async (batch) => {
        const startedAt = clock.resolveLocalTime(date, minuteOfDay);
        if (startedAt.epochSeconds > clock.getCurrentInstant().epochSeconds) {
          throw createUserError('That time is still to come. Choose an earlier date or time.');
        }
        // A past session keeps the roster it was created with, so an empty one could never be marked.
        if ((await studentRepository.countStudents(sectionId)) === 0) {
          throw createUserError('Add students to the roster before you add a past session.');
        }
        return insertSession(batch, sectionId, startedAt);
      }),

    endSession: (sessionId, remainingStatus) =>
      writeQueue.enqueueWrite(async (batch) => {
        const at = clock.getCurrentInstant();
        const session = await sessionRepository.getSession(sessionId);
        if (!isOpenSession(session)) return;
        if (remainingStatus) await historyWriter.recordBulkStatus(batch, session, remainingStatus, at);
        if (!session.hasSnapshot) sessionRepository.createSnapshot(batch, session);
        recordState(batch, session, 'Closed', at);
      }),

    reopenSession: (sessionId) =>
      writeQueue.enqueueWrite(async (batch) => {
        const session = await sessionRepository.getSession(sessionId);
        if (!isOpenSession(session)) recordState(batch, session, 'Open', clock.getCurrentInstant());
      }),

    deleteSession: (sessionId) =>
      writeQueue.enqueueWrite((batch) => {
        sessionRepository.deleteSession(batch, sessionId);
        layoutRepository.deleteUnreferencedLayouts(batch);
      }),
  };
};
