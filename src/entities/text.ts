import { z } from 'zod';

/** Alphabetical comparator that orders digit runs numerically ("Lab 2" before "Lab 10"). */
export const compareText: (left: string, right: string) => number = new Intl.Collator(undefined, { numeric: true })
  .compare;

/** Trims and collapses white space (no-break and full-width included) and converts to NFC. */
export const normalizeText = (text: string): string => text.replace(/\s+/g, ' ').trim().normalize('NFC');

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
