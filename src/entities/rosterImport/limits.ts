import { createUserError } from '../userError';

export const MAX_STUDENT_ROW_COUNT = 2000;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** The header must be among this many leading non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 100;

export const TOO_MANY_ROWS_MESSAGE =
  'This file has more than 2,000 student rows. Split it by section and import each part on its own.';

export const assertFileSize = (sizeBytes: number): void => {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw createUserError(
    'This file is larger than 10 MB. Save a copy with only the name, student ID and e-mail columns.',
  );
};

/** Returns the refusal for `rowCount` non-blank rows below the header, or null if the count is acceptable. */
export const findRowCountProblem = (rowCount: number): string | null => {
  if (rowCount === 0)
    return 'This file has no student rows under its header. Export the class list again with its students.';
  return rowCount > MAX_STUDENT_ROW_COUNT ? TOO_MANY_ROWS_MESSAGE : null;
};
