import { nativePicker, setNativePickedFile, storedFiles } from '../../../test/nativeModules/files';
import { createFilePicker } from './createFilePicker';

const UTF16_BYTES = [0xff, 0xfe, 0x41, 0x00];
const { pickFile } = createFilePicker();

beforeEach(() => {
  jest.clearAllMocks();
  storedFiles.clear();
});

test('reads the exact bytes through a percent-encoded path', async () => {
  setNativePickedFile(UTF16_BYTES);
  expect([...(await (await pickFile()).readBytes())]).toEqual(UTF16_BYTES);
});

test('deletes the copy after reading it', async () => {
  setNativePickedFile(UTF16_BYTES);
  await (await pickFile()).readBytes();
  expect(storedFiles.size).toBe(0);
});

test('reports the name and size without copying the file', async () => {
  setNativePickedFile(UTF16_BYTES, 5e9);
  expect(await pickFile()).toMatchObject({ name: 'class #1.csv', sizeBytes: 5e9 });
  expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('measures a file whose provider reports no size', async () => {
  setNativePickedFile(UTF16_BYTES, null);
  expect((await pickFile()).sizeBytes).toBe(4);
});

test('reads an empty file, which Android cannot copy', async () => {
  setNativePickedFile([]);
  expect(await (await pickFile()).readBytes()).toHaveLength(0);
});

test('resolves to null on cancel', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFile()).toBeNull();
});

test('rejects when the copy resolves with an error status', async () => {
  setNativePickedFile([], 10);
  await expect((await pickFile()).readBytes()).rejects.toThrow('keepLocalCopy failed');
});
