import { z } from 'zod';

import { isEmailAddress, MAX_EMAIL_LENGTH } from './emailAddress';
import type { SectionId, StudentId } from './ids';
import { compareText, createTextSchema, foldText } from './text';

export const MAX_NAME_LENGTH = 200;
export const MAX_STUDENT_NUMBER_LENGTH = 100;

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

export const STUDENT_FIELDS = ['fullName', 'studentNumber', 'email'] as const;

export type StudentDetails = Pick<Student, (typeof STUDENT_FIELDS)[number]>;

/** Matches an ID that a spreadsheet rounded, such as `2.02E+11` or `2,02E+11`, but not an ID such as `21E1042`. */
export const isScientificNotation = (text: string): boolean => /^\d+(?:[.,]\d+e\+?|e\+)\d+$/i.test(text);

export const studentInputSchema = z.object({
  fullName: createTextSchema(MAX_NAME_LENGTH, 'Enter the student’s name'),
  studentNumber: createTextSchema(MAX_STUDENT_NUMBER_LENGTH, 'Enter the student ID').refine(
    (studentNumber) => !isScientificNotation(studentNumber),
    'A spreadsheet shortened this ID. Enter all its digits',
  ),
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

/** Returns the students whose name or number contains every word of `query`, ignoring case and accents. */
export const searchStudents = <Item extends Student>(students: readonly Item[], query: string): readonly Item[] => {
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) return students;
  return students.filter((student) => {
    const searchableText = foldText(`${student.fullName} ${student.studentNumber}`);
    return words.every((word) => searchableText.includes(word));
  });
};

/** Names at most `maxCount` students. Semicolons separate them, because a name may contain a comma. */
export const formatStudentList = (students: readonly StudentDetails[], maxCount: number = Infinity): string => {
  const names = students.slice(0, maxCount).map((student) => student.fullName);
  const omittedCount = students.length - names.length;
  return names.join('; ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
};
