import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import type { FilePicker, PickedFile } from '../../clients/filePicker';

/** Returns the path of a copy, in a cache directory of its own. */
const copyToCache = async (uri: string): Promise<string> => {
  // A fixed name, because Android parses paths as URIs and the original may contain # ? % or :.
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  // react-native-fs does not percent-decode.
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
};

// Read as base64, because the library's own UTF-8 decoder throws on other encodings.
const readAndDeleteCopy = async (path: string): Promise<Uint8Array> => {
  try {
    return fromBase64(await RNFS.readFile(path, 'base64'));
  } finally {
    // If this fails, clearTemporaryFiles deletes the directory at the next launch.
    await RNFS.unlink(path.slice(0, path.lastIndexOf('/'))).catch(() => undefined);
  }
};

const toPickedFile = async ({ uri, size, name: reportedName }: DocumentPickerResponse): Promise<PickedFile> => {
  const name = reportedName ?? 'Selected file';
  // Android fails to copy an empty file.
  if (size === 0) return { name, sizeBytes: 0, readBytes: async () => new Uint8Array() };
  if (size !== null) return { name, sizeBytes: size, readBytes: async () => readAndDeleteCopy(await copyToCache(uri)) };
  // Some providers report no size, so it is taken from the copy.
  const path = await copyToCache(uri);
  return { name, sizeBytes: Number((await RNFS.stat(path)).size), readBytes: () => readAndDeleteCopy(path) };
};

export const createFilePicker = (): FilePicker => ({
  pickFile: async () => {
    try {
      // Providers label CSV and zip files with many MIME types, so callers judge by content.
      const [response] = await pick({ type: types.allFiles });
      return await toPickedFile(response);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
});
