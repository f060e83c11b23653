import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** On Android, react-native-share can serve files only from the cache directory. */
export const getExportDirectory = (): string => `${RNFS.CachesDirectoryPath}/exports`;

/** The base name that the PDF library renders to, before the file is moved to the export directory. */
export const PDF_RENDER_NAME = 'rowcall-render';

/** The export directory, an interrupted PDF, and the UUID-named directories of the picker's `keepLocalCopy`. */
const TEMPORARY_CACHE_ENTRY = new RegExp(
  `^(?:exports|${PDF_RENDER_NAME}.*|[\\da-f]{8}(?:-[\\da-f]{4}){4}[\\da-f]{8})$`,
  'i',
);

const deleteEntries = async (directory: string, namePattern: RegExp): Promise<void> => {
  const entries = (await RNFS.readDir(directory)).filter((entry) => namePattern.test(entry.name));
  await Promise.allSettled(entries.map((entry) => RNFS.unlink(entry.path)));
};

/**
 * Deletes earlier exports and picked copies, which hold student data. It runs at launch rather than after sharing,
 * because the receiving app may read a shared file later. Never rejects: the next launch tries again.
 */
export const clearTemporaryFiles = async (): Promise<void> => {
  await Promise.allSettled([
    deleteEntries(RNFS.CachesDirectoryPath, TEMPORARY_CACHE_ENTRY),
    // iOS renders PDFs in its temporary directory, and puts picked files in "<bundle id>-Inbox" there.
    Platform.OS === 'ios' && deleteEntries(RNFS.TemporaryDirectoryPath, /-Inbox$|\.pdf$/),
  ]);
};
