import type { FilePicker, PickedFile } from '../../src/clients/filePicker';
import type { FileSharer } from '../../src/clients/fileSharer';
import type { PdfSharer } from '../../src/clients/pdfSharer';
import { appendToPanel } from '../panel';

const OBJECT_URL_LIFETIME_MS = 60_000;

const createTemporaryUrl = (content: BlobPart, type: string): string => {
  const url = URL.createObjectURL(new Blob([content], { type }));
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return url;
};

const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  readBytes: async () => new Uint8Array(await file.arrayBuffer()),
});

// One attached input: a detached one can be garbage-collected while its dialog is open.
const fileInput = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
appendToPanel(fileInput);

export const filePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      fileInput.value = '';
      fileInput.oncancel = () => resolve(null);
      fileInput.onchange = () => {
        const file = fileInput.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      fileInput.click();
    }),
};

/** Downloads the file. */
export const fileSharer: FileSharer = {
  shareFile: async ({ name, mimeType, bytes }) => {
    const href = createTemporaryUrl(bytes as Uint8Array<ArrayBuffer>, mimeType);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};

/** Opens the document in a new tab, from which it can be printed. */
export const pdfSharer: PdfSharer = {
  sharePdf: async ({ html }) => {
    window.open(createTemporaryUrl(html, 'text/html'), '_blank', 'noopener');
  },
};
