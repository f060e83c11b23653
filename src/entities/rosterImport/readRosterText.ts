import { createUserError } from '../userError';
import { countLabelledFields } from './classifyHeader';
import { findHeaderIndex } from './findHeaderIndex';
import { findRowCountProblem } from './limits';
import { listStudentRows, type MappedRoster } from './mapping';
import { parseRosterRows } from './parseRosterRows';
import { suggestColumns } from './suggestColumns';

/** Parses `text` and suggests its header row and columns. Throws a user error that names the cause of a refusal. */
export const readRosterText = (text: string): MappedRoster => {
  const rows = parseRosterRows(text);
  if (
    rows.every(({ cells }) => cells.length === 1) &&
    countLabelledFields(rows[0]?.cells[0]?.split(/[,;\t]/, 100) ?? []) > 1
  ) {
    throw createUserError(
      'Each row of this file is packed into one cell. In your spreadsheet app, use Text to Columns and save it again.',
    );
  }
  const headerIndex = findHeaderIndex(rows);
  if (headerIndex === null) {
    throw createUserError(
      'This file has no header row: it starts with a student. Add a first row that names the columns, such as Name, Student ID, Email.',
    );
  }
  const rowCountProblem = findRowCountProblem(listStudentRows({ rows, headerIndex }).length);
  if (rowCountProblem) throw createUserError(rowCountProblem);
  return { rows, headerIndex, columns: suggestColumns(rows, headerIndex) };
};
