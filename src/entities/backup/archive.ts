import JSZip from 'jszip';

import { createUserError } from '../userError';

/** The limit on a backup's uncompressed size. It bounds the heap that a restore needs (docs/data-format.md). */
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export type ArchiveFiles = Map<string, Uint8Array>;

/** `internalStream` is documented but missing from JSZip's types. */
type StreamableEntry = JSZip.JSZipObject & {
  internalStream: (type: 'uint8array') => JSZip.JSZipStreamHelper<Uint8Array>;
};

export const createOversizeBackupError = (): Error =>
  createUserError('This file is too large to restore: a backup can hold up to 100 MB of records.');

/** Counts while inflating, because the size that an entry declares can be false. */
const inflateEntry = (entry: JSZip.JSZipObject, maxBytes: number): Promise<Uint8Array> =>
  new Promise((resolve, reject) => {
    const stream = (entry as StreamableEntry).internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      stream.pause();
      reject(createOversizeBackupError());
    });
    stream.accumulate().then(resolve, reject);
  });

export const writeArchive = (files: ArchiveFiles): Promise<Uint8Array> => {
  const zip = new JSZip();
  for (const [name, bytes] of files) zip.file(name, bytes);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
};

/** Rejects with a user error past `MAX_BACKUP_BYTES`, and with JSZip's error for a damaged archive. */
export const readArchive = async (bytes: Uint8Array): Promise<ArchiveFiles> => {
  const files: ArchiveFiles = new Map();
  let remainingBytes = MAX_BACKUP_BYTES;
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    const content = await inflateEntry(entry, remainingBytes);
    remainingBytes -= content.length;
    files.set(entry.name, content);
  }
  // The checksum pass inflates without a limit, so it runs only after the size is known.
  await JSZip.loadAsync(bytes, { checkCRC32: true });
  return files;
};
