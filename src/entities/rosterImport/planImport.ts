import { getStudentNumberKey, type Student, STUDENT_FIELDS, type StudentDetails } from '../student';
import { type CheckedRow, checkRows, type RowFixes } from './checkRows';
import type { MappedRoster } from './mapping';

export type ImportOutcome = 'new' | 'returning' | 'updated' | 'unchanged';

/** One student as they will be stored. `rows` has several items where duplicate IDs were merged. */
export type ImportEntry = {
  rows: [CheckedRow, ...CheckedRow[]];
  details: StudentDetails;
  existing: Student | undefined;
};

export type ImportPlan = {
  rows: CheckedRow[];
  entries: ImportEntry[];
  /** Students on the roster whose ID is not in the file. An import never removes them. */
  missingStudents: Student[];
};

export const listChangedFields = ({ details, existing }: ImportEntry): (keyof StudentDetails)[] =>
  existing ? STUDENT_FIELDS.filter((field) => details[field] !== existing[field]) : [];

export const getImportOutcome = (entry: ImportEntry): ImportOutcome => {
  if (!entry.existing) return 'new';
  if (entry.existing.isRemoved) return 'returning';
  return listChangedFields(entry).length > 0 ? 'updated' : 'unchanged';
};

export const filterEntries = ({ entries }: ImportPlan, ...outcomes: ImportOutcome[]): ImportEntry[] =>
  entries.filter((entry) => outcomes.includes(getImportOutcome(entry)));

/**
 * Computes what an import stores, for both the preview and the commit. Rows with the same student number merge at
 * the first one's position, and later non-empty values win. `students` includes removed students.
 */
export const planImport = (roster: MappedRoster, fixes: RowFixes, students: readonly Student[]): ImportPlan => {
  const rows = checkRows(roster, fixes);
  const studentsByKey = new Map(students.map((student) => [getStudentNumberKey(student.studentNumber), student]));
  const entriesByKey = new Map<string, ImportEntry>();
  const missingStudents = new Set(students.filter((student) => !student.isRemoved));

  for (const row of rows) {
    const { fullName, studentNumber } = row.values;
    const key = getStudentNumberKey(studentNumber);
    const existing = studentsByKey.get(key);
    if (existing) missingStudents.delete(existing);
    if (row.isOmitted || row.error) continue;

    const entry = entriesByKey.get(key);
    const previous = entry?.details ?? existing;
    if (previous && previous.fullName !== fullName) {
      const location = entry ? `in row ${entry.rows.at(-1)?.rowNumber}` : 'in your records';
      row.warnings.push(`ID ${studentNumber} is “${previous.fullName}” ${location}; this name replaces it`);
    }

    const details = { fullName, studentNumber, email: row.email ?? previous?.email ?? null };
    if (entry) {
      entry.rows.push(row);
      entry.details = details;
    } else {
      entriesByKey.set(key, { rows: [row], details, existing });
    }
  }
  return { rows, entries: [...entriesByKey.values()], missingStudents: [...missingStudents] };
};
