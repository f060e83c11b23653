import { z } from 'zod';

import type { RosterRow } from './parseRosterRows';

const columnIndexSchema = z.int().min(0).nullable();

export const columnMappingSchema = z.object({
  /** The whole name, or the given name if `familyName` is set. */
  name: columnIndexSchema,
  familyName: columnIndexSchema,
  studentNumber: columnIndexSchema,
  email: columnIndexSchema,
});

/** The zero-based column of each field, or null where none is chosen. */
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** A parsed file with its header row (an index into `rows`) and its columns. */
export type MappedRoster = { rows: RosterRow[]; headerIndex: number; columns: ColumnMapping };

const MAX_SIGNATURE_LENGTH = 4000;

export const listStudentRows = ({ rows, headerIndex }: Omit<MappedRoster, 'columns'>): RosterRow[] =>
  rows.slice(headerIndex + 1);

/** Identifies files with the same headers in the same order. */
export const getHeaderSignature = ({ cells }: RosterRow): string =>
  JSON.stringify(cells.map((cell) => cell.trim().toLowerCase())).slice(0, MAX_SIGNATURE_LENGTH);

/** Returns a message for each required field whose column must still be chosen. */
export const findMappingProblems = ({
  name,
  familyName,
  studentNumber,
}: ColumnMapping): { name?: string; studentNumber?: string } => ({
  ...(name === null && { name: 'No name column was found. Choose the column that holds the names.' }),
  ...(name !== null &&
    name === familyName && { name: 'Choose different columns for the given name and the family name.' }),
  ...(studentNumber === null && {
    studentNumber:
      'No student ID column was found. Choose a column that is different for every student, such as the e-mail address.',
  }),
});
