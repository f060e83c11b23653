import type { SectionId } from '../../entities/ids';
import { isPastSession, type Session } from '../../entities/session';
import { getLocalDate } from '../../entities/time';
import type { WriteBatch } from '../../repositories/writeQueue';
import type { Dependencies } from '../dependencies';

export type SectionWriterDependencies = Dependencies<'clock' | 'sessionRepository' | 'writeQueue'>;

export type SectionWriter = {
  listPastSessions: (sectionId: SectionId) => Promise<Session[]>;
  /**
   * Every change to a section's room, seating or roster must use this instead of `enqueueWrite`. No code runs at
   * midnight, so an open session whose date has passed gets its snapshot here, in the same batch before the change.
   */
  enqueueSectionWrite: <Result>(
    sectionId: SectionId,
    task: (batch: WriteBatch, pastSessions: Session[]) => Promise<Result>,
  ) => Promise<Result>;
};

export const createSectionWriter = ({
  clock,
  sessionRepository,
  writeQueue,
}: SectionWriterDependencies): SectionWriter => {
  const listPastSessions = async (sectionId: SectionId): Promise<Session[]> => {
    const today = getLocalDate(clock.getCurrentInstant());
    const sessions = await sessionRepository.listSessions(sectionId);
    return sessions.filter((session) => isPastSession(session, today));
  };

  return {
    listPastSessions,
    enqueueSectionWrite: (sectionId, task) =>
      writeQueue.enqueueWrite(async (batch) => {
        const pastSessions = await listPastSessions(sectionId);
        for (const session of pastSessions) {
          if (!session.hasSnapshot) sessionRepository.createSnapshot(batch, session);
        }
        return task(batch, pastSessions);
      }),
  };
};
