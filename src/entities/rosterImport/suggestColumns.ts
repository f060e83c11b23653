import { findMaxItem } from '../collections';
import { cleanCell, cleanStudentNumber, hasDigit, isEmailLike, isIdLike } from './cellValues';
import { classifyHeader, type HeaderClass } from './classifyHeader';
import type { ColumnMapping } from './mapping';
import type { RosterRow } from './parseRosterRows';

/** `cells` holds the column's raw cells in the first student rows. */
type Column = { index: number; header: string; headerClass: HeaderClass; cells: string[] };

const SAMPLE_ROW_COUNT = 40;
const MIN_FILLED_FRACTION = 0.2;
const MIN_UNLABELLED_ID_LENGTH = 4;
const ID_HEADER_SUFFIX = /(?:id|number|no|nr|nummer|numero|#)\.?$/i;

const listValues = ({ cells }: Column): string[] => cells.map(cleanStudentNumber).filter(Boolean);

const isMostly = (values: string[], predicate: (value: string, index: number) => boolean): boolean =>
  values.filter(predicate).length * 2 > values.length;

const areMostlyDistinct = (values: string[]): boolean => new Set(values).size >= values.length * 0.8;

const isRunningNumber = (values: string[]): boolean => isMostly(values, (value, index) => value === String(index + 1));

const areIds = (values: string[]): boolean =>
  areMostlyDistinct(values) && isMostly(values, (value) => value.length >= MIN_UNLABELLED_ID_LENGTH && isIdLike(value));

const areFullNames = (values: string[]): boolean =>
  areMostlyDistinct(values) && isMostly(values, (value) => /[ ,]/.test(value) && !hasDigit(value));

/** Lists the filled columns of `headerClass` whose values satisfy `predicate`. */
const filterColumns = (
  columns: Column[],
  headerClass: HeaderClass,
  predicate: (values: string[]) => boolean = () => true,
): Column[] =>
  columns.filter((column) => {
    if (column.headerClass !== headerClass) return false;
    const values = listValues(column);
    return values.length >= column.cells.length * MIN_FILLED_FRACTION && predicate(values);
  });

const findFullest = (columns: Column[]): Column | undefined =>
  findMaxItem(columns, ({ cells }) => cells.filter((cell) => cell.trim() !== '').length);

/** Values alone decide only if exactly one column fits. */
const findOnly = (columns: Column[]): Column | undefined => (columns.length === 1 ? columns[0] : undefined);

const suggestStudentNumber = (columns: Column[]): Column | undefined => {
  const findLabelled = (headerClass: HeaderClass): Column | undefined =>
    findFullest(filterColumns(columns, headerClass, (values) => !isRunningNumber(values)));
  const listUnlabelled = (): Column[] => [
    ...filterColumns(columns, 'unknown', areIds),
    ...filterColumns(columns, 'fullName', areIds),
  ];

  return (
    findLabelled('studentNumber') ??
    findLabelled('sisId') ??
    findLabelled('studentId') ??
    findLabelled('plainId') ??
    findOnly(listUnlabelled().filter(({ header }) => ID_HEADER_SUFFIX.test(header))) ??
    findLabelled('login') ??
    findOnly(listUnlabelled()) ??
    // A labelled ID column that is nearly empty or counts 1, 2, 3 is the last resort.
    findFullest(
      columns.filter(({ headerClass }) => ['studentNumber', 'sisId', 'studentId', 'plainId'].includes(headerClass)),
    )
  );
};

const containsColumn = (whole: Column, part: Column): boolean =>
  isMostly(whole.cells, (cell, index) =>
    cleanCell(cell).toLowerCase().includes(cleanCell(part.cells[index]).toLowerCase()),
  );

/** Returns one column, or the given-name and family-name columns in that order. */
const suggestName = (columns: Column[]): (Column | undefined)[] => {
  const findLabelled = (headerClass: HeaderClass): Column | undefined =>
    findFullest(filterColumns(columns, headerClass, (values) => !isMostly(values, isIdLike)));

  const [given, family] = [findLabelled('givenName'), findLabelled('familyName')];
  if (given && family) return [given, family];

  const [plain, part] = [findLabelled('plainName'), given ?? family];
  if (plain && part && !containsColumn(plain, part)) return [given ?? plain, family ?? plain];

  // "Student" beside "Name" may be a role or a yes/no column, so the one with more distinct values wins.
  const wholeNames = [findLabelled('fullName'), plain].filter((column) => column !== undefined);
  const whole = findMaxItem(wholeNames, (column) => new Set(column.cells).size);
  const preferred = findLabelled('preferredName');
  if (!whole && preferred && family) return [preferred, family];
  return [whole ?? part ?? findOnly(filterColumns(columns, 'unknown', areFullNames))];
};

const suggestEmail = (columns: Column[]): Column | undefined => {
  const labelled = columns.filter(({ headerClass }) => headerClass === 'email');
  return (
    findFullest(labelled.filter(({ cells }) => cells.some((cell) => cell.includes('@')))) ??
    findFullest(
      filterColumns(columns, 'unknown', (values) => isMostly(values, isEmailLike) && areMostlyDistinct(values)),
    ) ??
    findFullest(labelled)
  );
};

export const suggestColumns = (rows: RosterRow[], headerIndex: number): ColumnMapping => {
  const sampleRows = rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
  const columns = (rows[headerIndex]?.cells ?? []).map(cleanCell).map((header, index) => ({
    index,
    header,
    headerClass: classifyHeader(header),
    cells: sampleRows.map(({ cells }) => cells[index] ?? ''),
  }));
  const [name, familyName] = suggestName(columns);
  return {
    name: name?.index ?? null,
    familyName: familyName?.index ?? null,
    studentNumber: suggestStudentNumber(columns)?.index ?? null,
    email: suggestEmail(columns)?.index ?? null,
  };
};
