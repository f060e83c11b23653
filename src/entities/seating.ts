import type { StudentId } from './ids';
import { findCell, isSeat, type Layout, listSeats } from './layout';
import type { Student } from './student';

export type SeatAssignment = { studentId: StudentId; seatNo: string | null };

/** Gives the empty seats, row-major, to the unseated members of `students` in the order given. */
export const fillEmptySeats = (layout: Layout | null, students: Student[]): SeatAssignment[] => {
  const occupiedSeatNos = new Set(students.map((student) => student.seatNo));
  const emptySeats = listSeats(layout).filter((seat) => !occupiedSeatNos.has(seat.seatNo));
  return students
    .filter((student) => student.seatNo === null)
    .map((student, index) => ({ studentId: student.id, seatNo: emptySeats[index]?.seatNo ?? null }));
};

/** Returns the changes that keep each student in their cell. `seatNo` is null where the cell is no longer a seat. */
export const remapSeats = (previous: Layout | null, next: Layout, students: Student[]): SeatAssignment[] => {
  const nextSeatNos = new Map<string | null, string>();
  for (const seat of listSeats(previous)) {
    const cell = findCell(next, seat);
    if (cell && isSeat(cell)) nextSeatNos.set(seat.seatNo, cell.seatNo);
  }
  return students.flatMap((student) => {
    const seatNo = nextSeatNos.get(student.seatNo) ?? null;
    return seatNo === student.seatNo ? [] : [{ studentId: student.id, seatNo }];
  });
};

/** Lists the seated students whose cell is no longer a seat in `next`. */
export const listDisplacedStudents = (previous: Layout | null, next: Layout, students: Student[]): Student[] => {
  const unseatings = remapSeats(previous, next, students).filter(({ seatNo }) => seatNo === null);
  const displacedIds = new Set(unseatings.map(({ studentId }) => studentId));
  return students.filter((student) => displacedIds.has(student.id));
};
