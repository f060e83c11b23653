import { summarizeRosterFile } from '../../dev/scripts/summarizeRosterFile';

/** Returns what `npm run roster` prints for `content`, which is text or bytes. */
export const readRoster = (content) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return summarizeRosterFile(bytes.length, () => bytes);
};
