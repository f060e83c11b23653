import type { SectionId, StudentId } from '../entities/ids';
import type { SeatAssignment } from '../entities/seating';
import type { Student } from '../entities/student';
import type { WriteBatch } from './writeQueue';

export type StudentRepository = {
  /** Includes removed students. Unordered. */
  listStudents: (sectionId: SectionId) => Promise<Student[]>;
  /** Excludes removed students. */
  countStudents: (sectionId: SectionId) => Promise<number>;
  getStudent: (id: StudentId) => Promise<Student>;
  insertStudents: (batch: WriteBatch, students: readonly Student[]) => void;
  updateStudent: (batch: WriteBatch, student: Student) => void;
  assignSeats: (batch: WriteBatch, assignments: readonly SeatAssignment[]) => void;
};
