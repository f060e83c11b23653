import type { Participant } from '../entities/chart';
import type { SectionId, SessionId, StudentId } from '../entities/ids';
import type { StatusCounts } from '../entities/status';

/** A session's participants are its roster (the snapshot, or else the section's) plus anyone with a mark in it. */
export type ParticipantRepository = {
  listParticipants: (sessionId: SessionId) => Promise<Participant[]>;
  findParticipant: (sessionId: SessionId, studentId: StudentId) => Promise<Participant | null>;
  /** Lists the sessions in which the section's removed students took part. */
  listRemovedParticipations: (sectionId: SectionId) => Promise<{ sessionId: SessionId; studentId: StudentId }[]>;
  /** Sessions without participants have no entry. */
  countStatusesBySession: (sectionId: SectionId) => Promise<Map<SessionId, StatusCounts>>;
};
