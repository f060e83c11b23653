import { findMaxItem, findMode } from '../collections';
import { cleanStudentNumber, isEmailLike, isIdLike } from './cellValues';
import { countLabelledFields } from './classifyHeader';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import type { RosterRow } from './parseRosterRows';

const isDataCell = (cell: string | undefined): boolean => {
  const value = cleanStudentNumber(cell);
  return isIdLike(value) || isEmailLike(value);
};

const countFilledCells = (cells: string[]): number => cells.filter((cell) => cell.trim() !== '').length;

/** A header may hold ID-like cells such as "HW1", but then it also has a label above one of the next row's values. */
const isStudentLike = (cells: string[], nextCells: string[] = []): boolean => {
  if (cells.some((cell) => isEmailLike(cell.trim()))) return true;
  const hasLabel = cells.some((cell, index) => cell.trim() !== '' && !isDataCell(cell) && isDataCell(nextCells[index]));
  return !hasLabel && cells.some(isDataCell);
};

/** Finds the row that labels the most fields, at least two, before the students begin. */
const findByHeaderWords = (table: string[][]): number | null => {
  let headerIndex: number | null = null;
  let bestScore = 1;
  let rowsSinceHeader = 0;
  for (const [index, cells] of table.entries()) {
    // A title row such as "Name:,Dr Lee,ID:,1234" ranks below a header with the same words.
    const score = countLabelledFields(cells) - (cells.some(isDataCell) ? 0.5 : 0);
    if (score > bestScore) [headerIndex, bestScore, rowsSinceHeader] = [index, score, 0];
    else if (headerIndex !== null && cells.some(isDataCell)) rowsSinceHeader += 1;
    if (rowsSinceHeader > 2) break;
  }
  return headerIndex;
};

/** Finds the widest row above the first student, for headers in words that the table lacks. */
const findByShape = (table: string[][]): number | null => {
  const rows = table.map((cells, index) => ({
    index,
    width: countFilledCells(cells),
    isStudent: isStudentLike(cells, table[index + 1]),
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
  const table = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.cells);
  return findByHeaderWords(table) ?? findByShape(table);
};
