import { Buffer } from 'node:buffer';

import { NativeModules } from 'react-native';

export const CACHE_DIRECTORY = '/app data/cache';
export const PICKER_COPY_DIRECTORY = `${CACHE_DIRECTORY}/0f8fad5b-d9cb-469f-a165-70867728950e`;

/** File contents in base64, by absolute path. */
export const storedFiles = new Map();

const getStoredFile = (path) => {
  if (!storedFiles.has(path)) throw new Error(`ENOENT: ${path}`);
  return storedFiles.get(path);
};
const listPathsUnder = (path) => [...storedFiles.keys()].filter((other) => `${other}/`.startsWith(`${path}/`));

export const nativeFileSystem = {
  RNFSCachesDirectoryPath: CACHE_DIRECTORY,
  RNFSTemporaryDirectoryPath: '/app data/tmp',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  mkdir: async () => undefined,
  readFile: async (path) => getStoredFile(path),
  writeFile: jest.fn(async (path, base64) => storedFiles.set(path, base64)),
  stat: async (path) => ({ size: Buffer.from(getStoredFile(path), 'base64').length }),
  moveFile: async (path, destination) => storedFiles.set(destination, getStoredFile(path)).delete(path),
  unlink: async (path) => listPathsUnder(path).forEach((other) => storedFiles.delete(other)),
  readDir: jest.fn(async (path) => {
    const names = new Set(listPathsUnder(path).map((other) => other.slice(path.length + 1).split('/')[0]));
    return [...names].map((name) => ({ name, path: `${path}/${name}` }));
  }),
};

export const nativePicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };

export const setNativePickedFile = (content, size = Buffer.from(content).length) => {
  nativePicker.pick.mockResolvedValue([{ uri: 'content://provider/class%20%231.csv', name: 'class #1.csv', size }]);
  nativePicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    if (content.length === 0) return [{ status: 'error', copyError: 'No data was copied' }];
    const path = `${PICKER_COPY_DIRECTORY}/${fileName}`;
    storedFiles.set(path, Buffer.from(content).toString('base64'));
    return [{ status: 'success', localUri: encodeURI(`file://${path}`) }];
  });
};

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({ success: true })),
};

export const nativePdf = {
  convert: jest.fn(async ({ fileName }) => {
    const filePath = `${CACHE_DIRECTORY}/${fileName}123456.pdf`;
    storedFiles.set(filePath, Buffer.from('%PDF-').toString('base64'));
    return { filePath, numberOfPages: '1' };
  }),
};

Object.assign(NativeModules, {
  RNFSManager: nativeFileSystem,
  RNDocumentPicker: nativePicker,
  RNShare: nativeShare,
  HtmlToPdf: nativePdf,
});
