import type { SectionId, StudentId } from '../../entities/ids';
import type { Student } from '../../entities/student';

export type StudentRow = {
  id: StudentId;
  section_id: SectionId;
  full_name: string;
  student_number: string;
  email: string | null;
  seat_no: string | null;
  is_removed: number;
};

export const toStudent = (row: StudentRow): Student => ({
  id: row.id,
  sectionId: row.section_id,
  fullName: row.full_name,
  studentNumber: row.student_number,
  email: row.email,
  seatNo: row.seat_no,
  isRemoved: row.is_removed === 1,
});
