import { shuffleItems } from '../entities/collections';
import type { SectionId, StudentId } from '../entities/ids';
import { type Layout, listSeats } from '../entities/layout';
import { fillEmptySeats } from '../entities/seating';
import type { Section } from '../entities/section';
import { compareStudents, type Student } from '../entities/student';
import type { Dependencies } from './dependencies';
import { createSectionWriter, type SectionWriterDependencies } from './shared/sectionWriter';

export type SeatingOrder = 'alphabetical' | 'random';

/** `students` is the roster, in alphabetical order. */
export type SeatingPlan = { section: Section; layout: Layout | null; students: Student[] };

export type SeatingService = {
  getSeatingPlan: (sectionId: SectionId) => Promise<SeatingPlan>;
  /** Fills empty seats without moving a seated student. Resolves with the students left without a seat. */
  autoAssignSeats: (sectionId: SectionId, order: SeatingOrder) => Promise<Student[]>;
  /** Swaps with the occupant if `seatNo` is taken. A null `seatNo` unseats the student. */
  assignSeat: (sectionId: SectionId, studentId: StudentId, seatNo: string | null) => Promise<void>;
};

export const createSeatingService = (
  dependencies: SectionWriterDependencies &
    Dependencies<'layoutRepository' | 'randomSource' | 'sectionRepository' | 'studentRepository'>,
): SeatingService => {
  const { layoutRepository, randomSource, sectionRepository, studentRepository } = dependencies;
  const { enqueueSectionWrite } = createSectionWriter(dependencies);

  const getSeatingPlan = async (sectionId: SectionId): Promise<SeatingPlan> => {
    const section = await sectionRepository.getSection(sectionId);
    const students = await studentRepository.listStudents(sectionId);
    return {
      section,
      layout: await layoutRepository.findLayout(section.layoutId),
      students: students.filter((student) => !student.isRemoved).sort(compareStudents),
    };
  };

  return {
    getSeatingPlan,

    autoAssignSeats: (sectionId, order) =>
      enqueueSectionWrite(sectionId, async (batch) => {
        const { layout, students } = await getSeatingPlan(sectionId);
        const assignments = fillEmptySeats(
          layout,
          order === 'random' ? shuffleItems(students, randomSource.generateFraction) : students,
        );
        studentRepository.assignSeats(batch, assignments);
        const unseatedIds = new Set(
          assignments.filter(({ seatNo }) => seatNo === null).map(({ studentId }) => studentId),
        );
        return students.filter((student) => unseatedIds.has(student.id));
      }),

    assignSeat: (sectionId, studentId, seatNo) =>
      enqueueSectionWrite(sectionId, async (batch) => {
        const { layout, students } = await getSeatingPlan(sectionId);
        const student = students.find(({ id }) => id === studentId);
        if (!student) throw new Error(`studentId ${studentId} is not on the roster of section ${sectionId}`);
        if (seatNo !== null && !listSeats(layout).some((seat) => seat.seatNo === seatNo)) {
          throw new Error(`seatNo ${seatNo} is not in the layout of section ${sectionId}`);
        }
        const occupant = seatNo === null ? undefined : students.find((other) => other.seatNo === seatNo);
        const swap = occupant ? [{ studentId: occupant.id, seatNo: student.seatNo }] : [];
        studentRepository.assignSeats(batch, [{ studentId, seatNo }, ...swap]);
      }),
  };
};
