import type { SectionId, StudentId } from '../entities/ids';
import type { Mark } from '../entities/mark';
import type { StatusTotals } from '../entities/standing';
import type { WriteBatch } from './writeQueue';

export type MarkRepository = {
  /** Counts the marks of closed sessions. Students without such a mark have no entry. */
  countClosedMarksByStudent: (sectionId: SectionId) => Promise<Map<StudentId, StatusTotals>>;
  upsertMarks: (batch: WriteBatch, marks: readonly Mark[]) => void;
};
