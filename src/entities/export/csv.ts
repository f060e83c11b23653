/** A spreadsheet runs a field as a formula if it starts with one of these, or with its full-width form. */
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
/** RFC 4180's characters, plus the delimiters that spreadsheets in other locales split on. */
const NEEDS_QUOTES = /[",\r\n;\t]/;
const BYTE_ORDER_MARK = '\uFEFF';

const formatField = (field: string | number): string => {
  if (typeof field === 'number') return String(field);
  const text = FORMULA_START.test(field) ? `'${field}` : field;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
};

/** Writes RFC 4180 text. Excel needs the byte-order mark to read it as UTF-8. */
export const formatCsv = (rows: (string | number)[][]): string =>
  BYTE_ORDER_MARK + rows.map((fields) => `${fields.map(formatField).join(',')}\r\n`).join('');
