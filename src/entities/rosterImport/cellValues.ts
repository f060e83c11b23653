import { normalizeText } from '../text';

/** The wrapper that makes a spreadsheet keep a value as text: `="00123"`. */
const TEXT_FORMULA = /^="(.*)"$/;
/** Stand-ins for "no value", and spreadsheet errors without their `#`. Students sharing one would be merged. */
const PLACEHOLDER = /^(?:[-–—?.]+|n\/?a|nan|null|none|unknown|tb[ad]|(?:ref|value|div\/0|num)!|name\?)$/i;
const CJK_NAME = /^[\u1100-\u11ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\ud840-\ud8bf\uf900-\ufaff\uff66-\uff9f]/;
/** A whole number that an exporter wrote as a decimal or with thousands separators: `740115.0`, `740,115`. */
const FORMATTED_INTEGER = /^(?:\d{5,}\.0+|\d{1,3}(?:,\d{3})+(?:\.0+)?)$/;
/** Far above every field's limit. Normalising a cell of several megabytes would exhaust the heap. */
const MAX_CELL_LENGTH = 4096;
const PLAIN_ID = /^[A-Za-z]*\d+$/;
const ID_LIKE = /^[a-z]{0,4}[-_/]?\d[\w./-]*$/i;
const DATE_OR_DECIMAL = /^\d{1,4}[-./]\d{1,2}(?:[-./]\d{1,4})?$/;

export const cleanCell = (cell: string | undefined): string => {
  if (!cell) return '';
  const text = normalizeText(cell.trim().slice(0, MAX_CELL_LENGTH));
  return text.startsWith('=') ? text.replace(TEXT_FORMULA, '$1').trim() : text;
};

/** Also removes the text markers of Brightspace (`#`) and spreadsheets (`'`). A placeholder becomes empty. */
export const cleanStudentNumber = (cell: string = ''): string => {
  if (PLAIN_ID.test(cell)) return cell;
  const studentNumber = cleanCell(cell).replace(/^[#']+ ?/, '');
  if (FORMATTED_INTEGER.test(studentNumber)) return studentNumber.replace(/,|\.0+$/g, '');
  return PLACEHOLDER.test(studentNumber) ? '' : studentNumber;
};

/** Chinese, Japanese and Korean names put the family name first. */
export const joinName = (givenName: string, familyName: string): string => {
  if (!givenName || !familyName) return givenName || familyName;
  const isFamilyFirst = CJK_NAME.test(givenName) && CJK_NAME.test(familyName);
  return isFamilyFirst ? `${familyName} ${givenName}` : `${givenName} ${familyName}`;
};

export const hasDigit = (value: string): boolean => /\d/.test(value);

export const isEmailLike = (value: string): boolean => value.indexOf('@') > 0 && !value.includes(' ');

export const isIdLike = (value: string): boolean => ID_LIKE.test(value) && !DATE_OR_DECIMAL.test(value);
