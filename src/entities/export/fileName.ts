/** White space, ASCII punctuation (which covers every character reserved in paths and URIs) and the middle dot. */
const SEPARATORS = /[\s!-/:-@[-`{-~·]+/;
/** Keeps the name under the file systems' limit of 255 bytes in any script. */
const MAX_PART_LENGTH = 48;

/** `buildFileName(['BIO 201 · Lab A', 'attendance'], 'csv')` is `BIO-201-Lab-A-attendance.csv`. */
export const buildFileName = (parts: string[], extension: string): string => {
  const words = parts.flatMap((part) => Array.from(part).slice(0, MAX_PART_LENGTH).join('').split(SEPARATORS));
  return `${words.filter(Boolean).join('-')}.${extension}`;
};
