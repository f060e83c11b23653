import { isEmailAddress } from '../emailAddress';
import { isScientificNotation, MAX_NAME_LENGTH, MAX_STUDENT_NUMBER_LENGTH, type StudentInput } from '../student';
import { cleanCell, cleanStudentNumber, hasDigit, isIdLike, joinName } from './cellValues';
import { countLabelledFields } from './classifyHeader';
import type { ColumnMapping } from './mapping';

const SUMMARY_LABEL =
  /^(?:(?:grand |sub)?totals?(?: students| enrolled)?|count|average|number of students|gesamt|summe|anzahl|합계|총원|合計|合计|总计|المجموع):?$/i;

const getCell = (cells: string[], column: number | null, offset: number = 0): string =>
  column === null ? '' : (cells[column + offset] ?? '');

export const readRowValues = (cells: string[], columns: ColumnMapping): StudentInput => ({
  fullName: joinName(cleanCell(getCell(cells, columns.name)), cleanCell(getCell(cells, columns.familyName))),
  studentNumber: cleanStudentNumber(getCell(cells, columns.studentNumber)),
  email: cleanCell(getCell(cells, columns.email)),
});

export const findValueError = ({ fullName, studentNumber }: StudentInput): string | null => {
  if (!fullName) return studentNumber ? 'Name is missing' : 'Name and student ID are missing';
  if (!studentNumber) return 'Student ID is missing';
  if (fullName.length > MAX_NAME_LENGTH) return `Name is longer than ${MAX_NAME_LENGTH} characters`;
  if (studentNumber.length > MAX_STUDENT_NUMBER_LENGTH)
    return `Student ID is longer than ${MAX_STUDENT_NUMBER_LENGTH} characters`;
  return isScientificNotation(studentNumber) ? `A spreadsheet shortened this ID to ${studentNumber}` : null;
};

/** True if the ID or the address sits one column to the right, as after an unquoted delimiter in a name. */
const areValuesShifted = (cells: string[], { studentNumber, email }: ColumnMapping): boolean =>
  (!hasDigit(getCell(cells, studentNumber)) && isIdLike(cleanStudentNumber(getCell(cells, studentNumber, 1)))) ||
  (!getCell(cells, email).includes('@') && isEmailAddress(cleanCell(getCell(cells, email, 1))));

/** Detects a row whose values are valid but do not describe a student. */
export const findStructureError = (
  cells: string[],
  values: StudentInput,
  columns: ColumnMapping,
  headerCells: string[],
): string | null => {
  if (cells.length > headerCells.length && areValuesShifted(cells, columns)) {
    return 'Values are in the wrong columns, perhaps after a comma in the name';
  }
  const idCell = getCell(cells, columns.studentNumber);
  const isHeader =
    !hasDigit(idCell) &&
    (idCell === getCell(headerCells, columns.studentNumber) ||
      countLabelledFields([getCell(cells, columns.name), idCell]) > 1);
  if (isHeader) return 'This row repeats the header';
  return SUMMARY_LABEL.test(values.fullName) || SUMMARY_LABEL.test(values.studentNumber)
    ? 'This row is a total, not a student'
    : null;
};
