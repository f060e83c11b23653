import { isRejectedRow, isWarnedRow } from '../../src/entities/rosterImport/checkRows';
import { decodeRosterFile } from '../../src/entities/rosterImport/decodeRosterFile';
import { assertFileSize } from '../../src/entities/rosterImport/limits';
import { findMappingProblems } from '../../src/entities/rosterImport/mapping';
import { planImport } from '../../src/entities/rosterImport/planImport';
import { readRosterText } from '../../src/entities/rosterImport/readRosterText';
import { isUserError } from '../../src/entities/userError';

type RosterSummary =
  | { refused: string }
  | {
      students: { fullName: string; studentId: string; email: string | null }[];
      rejectedRows: number[];
      warnings: { row: number; message: string }[];
    };

/** Runs the app's reader with its suggested mapping against an empty roster. */
export const summarizeRosterFile = (sizeBytes: number, readBytes: () => Uint8Array): RosterSummary => {
  try {
    assertFileSize(sizeBytes);
    const roster = readRosterText(decodeRosterFile(readBytes()));
    const mappingProblems = Object.values(findMappingProblems(roster.columns));
    if (mappingProblems.length > 0) return { refused: mappingProblems.join(' ') };

    const { entries, rows } = planImport(roster, new Map(), []);
    return {
      students: entries.map(({ details: { fullName, studentNumber, email } }) => ({
        fullName,
        studentId: studentNumber,
        email,
      })),
      rejectedRows: rows.filter(isRejectedRow).map((row) => row.rowNumber),
      warnings: rows
        .filter(isWarnedRow)
        .flatMap((row) => row.warnings.map((message) => ({ row: row.rowNumber, message }))),
    };
  } catch (error) {
    if (isUserError(error)) return { refused: error.message };
    throw error;
  }
};
