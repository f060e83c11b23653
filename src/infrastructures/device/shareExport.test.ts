import { nativeFileSystem, nativePdf, nativeShare, storedFiles } from '../../../test/nativeModules/files';
import { createFileSharer } from './createFileSharer';
import { createPdfSharer } from './createPdfSharer';

const shareCsv = () =>
  createFileSharer().shareFile({ name: '실험.csv', mimeType: 'text/csv', bytes: new Uint8Array([65, 66]) });
const sharePdf = () => createPdfSharer().sharePdf({ name: 'chart.pdf', html: '<p>Ann</p>' });

const getSharedFile = () => {
  const [{ urls, type }] = nativeShare.open.mock.lastCall;
  const path = decodeURI(urls[0]).replace('file://', '');
  return { path, type, content: Buffer.from(storedFiles.get(path), 'base64').toString() };
};

beforeEach(() => jest.clearAllMocks());

test('shares a file from the cache under its name', async () => {
  await shareCsv();
  expect(getSharedFile()).toEqual({
    path: expect.stringMatching(/^\/app data\/cache\/exports\/.+\/실험\.csv$/),
    type: 'text/csv',
    content: 'AB',
  });
});

test('renames the rendered PDF before sharing it', async () => {
  await sharePdf();
  expect(getSharedFile()).toEqual({
    path: expect.stringMatching(/\/chart\.pdf$/),
    type: 'application/pdf',
    content: '%PDF-',
  });
});

test('renders on white A4 landscape pages', async () => {
  await sharePdf();
  expect(nativePdf.convert).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Ann</p>', width: 842, height: 595, bgColor: '#FFFFFF' }),
  );
});

test.each([
  ['a file', shareCsv],
  ['a PDF', sharePdf],
])('cancelling the share sheet for %s is no error', async (_, shareFile) => {
  nativeShare.open.mockResolvedValueOnce({ success: false });
  await expect(shareFile()).resolves.toBeUndefined();
});

test('shares nothing when the file cannot be written', async () => {
  nativeFileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(shareCsv()).rejects.toThrow('ENOSPC');
  expect(nativeShare.open).not.toHaveBeenCalled();
});

test('rejects when the PDF cannot be rendered', async () => {
  nativePdf.convert.mockRejectedValueOnce(new Error('PDF layout failed'));
  await expect(sharePdf()).rejects.toThrow('PDF layout failed');
});
