import Papa from 'papaparse';

import { findMaxItem, findMode } from '../collections';
import { countLabelledFields } from './classifyHeader';
import { HEADER_SEARCH_ROW_COUNT } from './limits';

/** In order of precedence on a tie: names contain commas far more often than semicolons or tabs. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32_768;

const parseSample = (sample: string, delimiter: string): string[][] =>
  Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true })
    .data;

/** Counts the rows that have the most common number of cells, among the rows that the delimiter splits at all. */
const countConsistentRows = (rows: string[][]): number => {
  const widths = rows.map((cells) => cells.length).filter((width) => width > 1);
  const usualWidth = findMode(widths);
  return widths.filter((width) => width === usualWidth).length;
};

/**
 * Chooses the delimiter that reveals a header, or else the one that splits the rows most consistently.
 * Papa's own guess fails on "Family, Given" names and on two-column files.
 */
export const detectDelimiter = (text: string): string => {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const delimiters = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  if (delimiters.length <= 1) return delimiters[0] ?? ',';

  const candidates = delimiters.map((delimiter) => ({ delimiter, rows: parseSample(sample, delimiter) }));
  const best =
    candidates.find(({ rows }) => rows.some((cells) => cells.length > 1 && countLabelledFields(cells) > 1)) ??
    findMaxItem(candidates, ({ rows }) => countConsistentRows(rows));
  return best?.delimiter ?? ',';
};
