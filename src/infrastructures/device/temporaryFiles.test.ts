import {
  CACHE_DIRECTORY,
  nativeFileSystem,
  PICKER_COPY_DIRECTORY,
  storedFiles,
} from '../../../test/nativeModules/files';
import { clearTemporaryFiles } from './temporaryFiles';

test('deletes exports, picked copies and interrupted PDFs, and nothing else', async () => {
  const otherPath = `${CACHE_DIRECTORY}/WebView/index`;
  const temporaryPaths = [
    `${CACHE_DIRECTORY}/exports/1/backup.zip`,
    `${CACHE_DIRECTORY}/rowcall-render123.pdf`,
    `${PICKER_COPY_DIRECTORY}/picked`,
    '/app data/tmp/app.rowcall-Inbox/class.csv',
    '/app data/tmp/rowcall-render.pdf',
  ];
  for (const path of [otherPath, ...temporaryPaths]) storedFiles.set(path, '');
  await clearTemporaryFiles();
  expect([...storedFiles.keys()]).toEqual([otherPath]);
});

test('an unreadable directory does not fail the launch', async () => {
  nativeFileSystem.readDir.mockRejectedValueOnce(new Error('EACCES'));
  await expect(clearTemporaryFiles()).resolves.toBeUndefined();
});
