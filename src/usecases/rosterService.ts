import type { SectionId, StudentId } from '../entities/ids';
import {
  compareStudents,
  getStudentNumberKey,
  type Student,
  type StudentInput,
  studentInputSchema,
} from '../entities/student';
import { createUserError } from '../entities/userError';
import { createEnrollmentWriter, type EnrollmentWriterDependencies } from './shared/enrollmentWriter';
import { createSectionWriter, type SectionWriterDependencies } from './shared/sectionWriter';

export type RosterService = {
  /** Alphabetical, without removed students. */
  listRoster: (sectionId: SectionId) => Promise<Student[]>;
  /** The number of sessions that a student who joins now has missed. */
  countPastSessions: (sectionId: SectionId) => Promise<number>;
  /** Revives a removed student with the same student number instead of creating a second record. */
  addStudent: (sectionId: SectionId, input: StudentInput, options: { excusePastSessions: boolean }) => Promise<Student>;
  removeStudent: (sectionId: SectionId, studentId: StudentId) => Promise<void>;
};

export const createRosterService = (
  dependencies: SectionWriterDependencies & EnrollmentWriterDependencies,
): RosterService => {
  const { randomSource, studentRepository } = dependencies;
  const { enqueueSectionWrite, listPastSessions } = createSectionWriter(dependencies);
  const { enrollStudents } = createEnrollmentWriter(dependencies);

  const findStudentByNumber = async (sectionId: SectionId, studentNumber: string): Promise<Student | undefined> => {
    const key = getStudentNumberKey(studentNumber);
    const students = await studentRepository.listStudents(sectionId);
    return students.find((student) => getStudentNumberKey(student.studentNumber) === key);
  };

  return {
    listRoster: async (sectionId) => {
      const students = await studentRepository.listStudents(sectionId);
      return students.filter((student) => !student.isRemoved).sort(compareStudents);
    },

    countPastSessions: async (sectionId) => (await listPastSessions(sectionId)).length,

    addStudent: (sectionId, input, { excusePastSessions }) =>
      enqueueSectionWrite(sectionId, async (batch, pastSessions) => {
        const { fullName, studentNumber, email } = studentInputSchema.parse(input);
        const existing = await findStudentByNumber(sectionId, studentNumber);
        if (existing && !existing.isRemoved) throw createUserError(`${existing.fullName} already has this student ID.`);
        const id = existing?.id ?? randomSource.generateId<StudentId>();
        const student = {
          id,
          sectionId,
          fullName,
          studentNumber,
          email: email || null,
          seatNo: null,
          isRemoved: false,
        };
        await enrollStudents(batch, {
          sectionId,
          newStudents: existing ? [] : [student],
          returningStudents: existing ? [student] : [],
          sessionsToExcuse: excusePastSessions ? pastSessions : [],
        });
        return student;
      }),

    removeStudent: (sectionId, studentId) =>
      enqueueSectionWrite(sectionId, async (batch) => {
        const student = await studentRepository.getStudent(studentId);
        studentRepository.updateStudent(batch, { ...student, isRemoved: true, seatNo: null });
      }),
  };
};
