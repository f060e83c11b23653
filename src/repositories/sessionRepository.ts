import type { SectionId, SessionId } from '../entities/ids';
import type { Session } from '../entities/session';
import type { WriteBatch } from './writeQueue';

export type SessionRepository = {
  /** Ordered by date, then start time, then creation. */
  listSessions: (sectionId: SectionId) => Promise<Session[]>;
  getSession: (id: SessionId) => Promise<Session>;
  insertSession: (batch: WriteBatch, session: Pick<Session, 'id' | 'sectionId' | 'date' | 'startedAt'>) => void;
  updateSessionState: (batch: WriteBatch, session: Pick<Session, 'id' | 'state' | 'endedAt'>) => void;
  /** Copies the section's current room, seating and roster to `session`, which must have no snapshot yet. */
  createSnapshot: (batch: WriteBatch, session: Pick<Session, 'id' | 'sectionId'>) => void;
  /** Cascades to the session's marks and history. */
  deleteSession: (batch: WriteBatch, id: SessionId) => void;
};
