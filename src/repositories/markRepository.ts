import type { SectionId, SessionId, StudentId } from '../entities/ids';
import type { Mark, MarkState } from '../entities/mark';
import type { StatusTotals } from '../entities/standing';
import type { MarkedStatus } from '../entities/status';
import type { WriteBatch } from './writeQueue';

export type MarkRepository = {
  /** Counts the marks of closed sessions. Students without such a mark have no entry. */
  countClosedMarksByStudent: (sectionId: SectionId) => Promise<Map<StudentId, StatusTotals>>;
  /** Unmarked students have no entry. */
  listSessionStatuses: (sessionId: SessionId) => Promise<Map<StudentId, MarkedStatus>>;
  listStudentMarks: (studentId: StudentId) => Promise<Map<SessionId, MarkState>>;
  upsertMarks: (batch: WriteBatch, marks: readonly Mark[]) => void;
};
