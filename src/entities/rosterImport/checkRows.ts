import { isEmailAddress } from '../emailAddress';
import { type StudentInput } from '../student';
import { truncateText } from '../text';
import { listStudentRows, type MappedRoster } from './mapping';
import { findStructureError, findValueError, readRowValues } from './rowValues';

/** The user's edits to one row. `values` holds only the edited fields, so the others follow a change of mapping. */
export type RowFix = { values?: Partial<StudentInput>; isOmitted?: boolean };
export type RowFixes = ReadonlyMap<number, RowFix>;

export type CheckedRow = {
  rowNumber: number;
  values: StudentInput;
  /** Null if `values.email` is empty or malformed. */
  email: string | null;
  isOmitted: boolean;
  /** A row with an error is rejected. A row with warnings is imported. */
  error: string | null;
  warnings: string[];
};

export const isRejectedRow = (row: CheckedRow): boolean => !row.isOmitted && row.error !== null;

export const isWarnedRow = (row: CheckedRow): boolean =>
  !row.isOmitted && row.error === null && row.warnings.length > 0;

/** Checks each student row on its own, after applying `fixes`, which are keyed by row number. */
export const checkRows = (roster: MappedRoster, fixes: RowFixes): CheckedRow[] => {
  const headerCells = roster.rows[roster.headerIndex]?.cells ?? [];
  return listStudentRows(roster).map(({ rowNumber, cells }) => {
    const fix = fixes.get(rowNumber);
    const values = Object.assign(readRowValues(cells, roster.columns), fix?.values);
    // Saving a fix confirms the row's values, which overrides the checks of its structure.
    const isConfirmed = fix?.values !== undefined;
    const error =
      findValueError(values) ?? (isConfirmed ? null : findStructureError(cells, values, roster.columns, headerCells));

    const email = isEmailAddress(values.email) ? values.email : null;
    const warnings: string[] = [];
    if (values.email && !email) warnings.push(`“${truncateText(values.email)}” is not an address; imports without one`);
    if (!isConfirmed && cells.length > headerCells.length && cells.slice(headerCells.length).join('').trim()) {
      warnings.push('This row has more values than the header; check its name and ID');
    }
    return { rowNumber, values, email, isOmitted: fix?.isOmitted ?? false, error, warnings };
  });
};
