import Papa from 'papaparse';

import { createUserError } from '../userError';
import { detectDelimiter } from './detectDelimiter';
import { HEADER_SEARCH_ROW_COUNT, MAX_STUDENT_ROW_COUNT, TOO_MANY_ROWS_MESSAGE } from './limits';

/** A non-blank row. `rowNumber` is the number that a spreadsheet shows for it. */
export type RosterRow = { rowNumber: number; cells: string[] };

/** Excel's delimiter hint, possibly quoted or padded by a later save. It takes no row number. */
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t ]*(?:\n|$)/i;
const MAX_COLUMN_COUNT = 16_384;
/** Papa allocates per delimiter, line break and stray quote. These bounds keep a 10 MB file within a 256 MB heap. */
const MAX_DELIMITER_COUNT = 6_000_000;
const MAX_LINE_OR_QUOTE_COUNT = 1_100_000;
const TOO_MANY_CELLS_MESSAGE =
  'This file has too many rows or columns to be a class list. Copy the name, student ID and e-mail columns to a new sheet and save that.';

const assertMaxOccurrences = (text: string, character: string, maxCount: number): void => {
  if (text.length <= maxCount) return;
  let count = 0;
  for (let index = text.indexOf(character); index >= 0; index = text.indexOf(character, index + 1)) count += 1;
  if (count > maxCount) throw createUserError(TOO_MANY_CELLS_MESSAGE);
};

// A loop, because a regular expression anchored at the end is quadratic on long blank runs.
const trimTrailingBlankRows = (text: string): string => {
  let end = text.length;
  for (let index = text.length - 1; index >= 0 && ',;\t \r\n'.includes(text.charAt(index)); index -= 1) {
    if (text[index] === '\n' || text[index] === '\r') end = index;
  }
  return text.slice(0, end);
};

/** Papa treats a quote as opening a field only directly after the delimiter, so it would split `1, "Lee, Ann"`. */
const removeSpacesBeforeQuotes = (text: string, delimiter: string): string =>
  text.includes(' "') ? text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2') : text;

const findRowRefusal = ({ data, errors }: Papa.ParseStepResult<string[]>, rowNumber: number): string | null => {
  // Papa continues after a quote error, with the following rows swallowed into one field.
  if (errors.length > 0) {
    return `There is an unclosed quote (") in row ${rowNumber}. Remove or close it, save the file, and choose it again.`;
  }
  return data.length > MAX_COLUMN_COUNT ? TOO_MANY_CELLS_MESSAGE : null;
};

const parseDelimitedText = (text: string, delimiter: string): RosterRow[] => {
  const rows: RosterRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: (result) => {
      rowNumber += 1;
      const refusal = findRowRefusal(result, rowNumber);
      if (refusal) throw createUserError(refusal);
      if (result.data.some((cell) => cell.trim() !== '')) rows.push({ rowNumber, cells: result.data });
      if (rows.length > HEADER_SEARCH_ROW_COUNT + MAX_STUDENT_ROW_COUNT) throw createUserError(TOO_MANY_ROWS_MESSAGE);
    },
  });
  return rows;
};

/** Returns at least one row, or throws a user error. */
export const parseRosterRows = (fileText: string): RosterRow[] => {
  const trimmedText = trimTrailingBlankRows(fileText);
  for (const character of '\r\n"') assertMaxOccurrences(trimmedText, character, MAX_LINE_OR_QUOTE_COUNT);

  // Papa handles one kind of line end per file.
  const normalizedText = trimmedText.replace(/\r\n?/g, '\n');
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(normalizedText) ?? [];
  const text = normalizedText.slice(separatorLine.length);
  const delimiter = declaredDelimiter ?? detectDelimiter(text);
  assertMaxOccurrences(text, delimiter, MAX_DELIMITER_COUNT);

  // Papa accepts a space after a closing quote only before a delimiter or line break.
  const rows = parseDelimitedText(`${removeSpacesBeforeQuotes(text, delimiter)}\n`, delimiter);
  if (rows.length === 0)
    throw createUserError('This file is empty. Export the class list again and choose the new file.');
  return rows;
};
