import { z } from 'zod';

import type { SectionId, StudentId } from './ids';
import { compareText, createTextSchema } from './text';

export const MAX_NAME_LENGTH = 200;
export const MAX_STUDENT_NUMBER_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;

export type Student = {
  id: StudentId;
  sectionId: SectionId;
  fullName: string;
  /** The institution's identifier, labelled "Student ID" on screen. Unique per section, ignoring case. */
  studentNumber: string;
  email: string | null;
  seatNo: string | null;
  /** Removal is a soft delete: the record stays for past charts and exports. */
  isRemoved: boolean;
};

export const isEmailAddress = (text: string): boolean => text.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(text);

export const studentInputSchema = z.object({
  fullName: createTextSchema(MAX_NAME_LENGTH, 'Enter the student’s name'),
  studentNumber: createTextSchema(MAX_STUDENT_NUMBER_LENGTH, 'Enter the student ID'),
  email: createTextSchema(MAX_EMAIL_LENGTH).refine(
    (email) => email === '' || isEmailAddress(email),
    'Enter an address like name@university.edu, or leave it empty',
  ),
});

export type StudentInput = z.infer<typeof studentInputSchema>;

/** Two student numbers identify the same student when their keys are equal. */
export const getStudentNumberKey = (studentNumber: string): string => studentNumber.toLowerCase();

export const compareStudents = (left: Student, right: Student): number =>
  compareText(left.fullName, right.fullName) || compareText(left.studentNumber, right.studentNumber);

export const formatStudentName = (student: Student): string =>
  student.isRemoved ? `${student.fullName} (removed)` : student.fullName;
