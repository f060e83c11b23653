import type { SectionId, StudentId } from '../entities/ids';
import {
  formatStudentName,
  getStudentNumberKey,
  type Student,
  type StudentDetails,
  type StudentInput,
  studentInputSchema,
} from '../entities/student';
import { createUserError } from '../entities/userError';
import { createEnrollmentWriter, type EnrollmentWriterDependencies } from './shared/enrollmentWriter';
import { createSectionWriter, type SectionWriterDependencies } from './shared/sectionWriter';

export type RosterService = {
  /** The number of sessions that a student who joins now has missed. */
  countPastSessions: (sectionId: SectionId) => Promise<number>;
  /** Revives a removed student with the same student number instead of creating a second record. */
  addStudent: (sectionId: SectionId, input: StudentInput, options: { excusePastSessions: boolean }) => Promise<Student>;
  editStudent: (sectionId: SectionId, studentId: StudentId, input: StudentInput) => Promise<void>;
  removeStudent: (sectionId: SectionId, studentId: StudentId) => Promise<void>;
};

const parseStudentDetails = (input: StudentInput): StudentDetails => {
  const details = studentInputSchema.parse(input);
  return { ...details, email: details.email || null };
};

const createDuplicateNumberError = (owner: Student): Error =>
  createUserError(`${formatStudentName(owner)} already has this student ID.`);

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
    countPastSessions: async (sectionId) => (await listPastSessions(sectionId)).length,

    addStudent: (sectionId, input, { excusePastSessions }) =>
      enqueueSectionWrite(sectionId, async (batch, pastSessions) => {
        const details = parseStudentDetails(input);
        const existing = await findStudentByNumber(sectionId, details.studentNumber);
        if (existing && !existing.isRemoved) throw createDuplicateNumberError(existing);
        const id = existing?.id ?? randomSource.generateId<StudentId>();
        const email = details.email ?? existing?.email ?? null;
        const student = { ...details, id, sectionId, email, seatNo: null, isRemoved: false };
        await enrollStudents(batch, {
          sectionId,
          newStudents: existing ? [] : [student],
          returningStudents: existing ? [student] : [],
          sessionsToExcuse: excusePastSessions ? pastSessions : [],
        });
        return student;
      }),

    editStudent: (sectionId, studentId, input) =>
      enqueueSectionWrite(sectionId, async (batch) => {
        const details = parseStudentDetails(input);
        const existing = await findStudentByNumber(sectionId, details.studentNumber);
        if (existing && existing.id !== studentId) throw createDuplicateNumberError(existing);
        studentRepository.updateStudent(batch, { ...(await studentRepository.getStudent(studentId)), ...details });
      }),

    removeStudent: (sectionId, studentId) =>
      enqueueSectionWrite(sectionId, async (batch) => {
        const student = await studentRepository.getStudent(studentId);
        studentRepository.updateStudent(batch, { ...student, isRemoved: true, seatNo: null });
      }),
  };
};
