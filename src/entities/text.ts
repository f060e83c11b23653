import { z } from 'zod';

/** Alphabetical comparator that orders digit runs numerically ("Lab 2" before "Lab 10"). */
export const compareText: (left: string, right: string) => number = new Intl.Collator(undefined, { numeric: true })
  .compare;

/** Printable ASCII words separated by single spaces, which `normalizeText` would not change. */
const NORMALIZED_ASCII = /^(?:[!-~]+(?: [!-~]+){0,20})?$/;
/** Control characters other than white space, the soft hyphen, zero-width spaces and direction marks. */
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const MAX_DISPLAY_LENGTH = 80;

/** Removes invisible characters, trims and collapses white space (no-break and full-width too), and converts to NFC. */
export const normalizeText = (text: string): string =>
  NORMALIZED_ASCII.test(text)
    ? text
    : text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');

/** Shortens unvalidated text for display. */
export const truncateText = (text: string): string =>
  text.length > MAX_DISPLAY_LENGTH ? `${text.slice(0, MAX_DISPLAY_LENGTH)}…` : text;

/** Removes case and accents, for matching. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const formatCount = (count: number, singular: string, plural: string = `${singular}s`): string =>
  `${count} ${count === 1 ? singular : plural}`;

/** Schema of a single-line text input. The input is mandatory when `requiredMessage` is given. */
export const createTextSchema = (maxLength: number, requiredMessage?: string): z.ZodString => {
  const schema = z.string().overwrite(normalizeText).max(maxLength, `Use at most ${maxLength} characters`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
};
