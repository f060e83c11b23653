import { findMaxItem, findMode } from '../collections';
import { cleanStudentNumber, hasDigit, isEmailLike, isIdLike } from './cellValues';
import { countLabelledFields } from './classifyHeader';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import type { RosterRow } from './parseRosterRows';

const SEARCHED_COLUMN_COUNT = 300;
const LOOKAHEAD_ROW_COUNT = 3;

const isDataCell = (cell: string | undefined): boolean => {
  const value = cleanStudentNumber(cell);
  return isIdLike(value) || isEmailLike(value);
};

const countFilledCells = (cells: string[]): number => cells.filter((cell) => cell.trim() !== '').length;

/** A header may hold ID-like cells such as "HW1", but then it also has a label above a value in the next rows. */
const isStudentLike = (table: string[][], rowIndex: number): boolean => {
  const [cells = [], ...nextRows] = table.slice(rowIndex, rowIndex + 1 + LOOKAHEAD_ROW_COUNT);
  const isLabel = (cell: string, column: number): boolean =>
    cleanStudentNumber(cell) !== '' && !hasDigit(cell) && nextRows.some((nextCells) => isDataCell(nextCells[column]));
  return cells.some((cell) => isEmailLike(cell.trim())) || (cells.some(isDataCell) && !cells.some(isLabel));
};

/** Finds the row that labels the most fields, at least two, before the students begin. */
const findByHeaderWords = (table: string[][]): number | null => {
  let headerIndex: number | null = null;
  let bestScore = 1;
  let dataRowCount = 0;
  for (const [index, cells] of table.entries()) {
    const hasData = cells.some(isDataCell);
    // A title row such as "Name:,Dr Lee,ID:,1234" ranks below a header with the same words.
    const score = countLabelledFields(cells) - (hasData ? 0.5 : 0);
    if (score > bestScore && !isStudentLike(table, index)) {
      headerIndex = index;
      bestScore = score;
      dataRowCount = 0;
    } else if (headerIndex !== null && hasData) {
      dataRowCount += 1;
    }
    if (dataRowCount === LOOKAHEAD_ROW_COUNT) break;
  }
  return headerIndex;
};

/** Finds the widest row above the first student, for headers in words that the table lacks. */
const findByShape = (table: string[][]): number | null => {
  const rows = table.map((cells, index) => ({
    index,
    width: countFilledCells(cells),
    isStudent: isStudentLike(table, index),
  }));
  const studentRows = rows.filter(({ isStudent }) => isStudent);
  const usualWidth = findMode(studentRows.map(({ width }) => width)) ?? 1;
  const firstStudent = studentRows.find(({ width }) => width >= usualWidth);
  if (!firstStudent) return findMaxItem(rows, ({ width }) => width)?.index ?? null;

  const candidates = rows
    .slice(0, firstStudent.index)
    .filter(({ isStudent, width }) => !isStudent && width >= Math.min(2, usualWidth));
  return findMaxItem(candidates.reverse(), ({ width }) => width)?.index ?? null;
};

/** Returns the header's index in `rows`, or null if the students start without a header. */
export const findHeaderIndex = (rows: RosterRow[]): number | null => {
  const table = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.cells.slice(0, SEARCHED_COLUMN_COUNT));
  return findByHeaderWords(table) ?? findByShape(table);
};
