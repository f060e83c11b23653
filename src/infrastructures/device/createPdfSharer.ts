import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import type { PdfSharer } from '../../clients/pdfSharer';
import { createSerialQueue } from '../../entities/serialQueue';
import { applyTimeout } from './applyTimeout';
import { shareExport } from './shareExport';
import { PDF_RENDER_NAME } from './temporaryFiles';

const RENDER_TIMEOUT_MS = 60_000;

// The size is A4 landscape in points. Without `bgColor`, iOS paints the page beige. `directory` is omitted because
// on Android it leads outside the cache.
const RENDER_OPTIONS = {
  fileName: PDF_RENDER_NAME,
  width: 842,
  height: 595,
  padding: 0,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

export const createPdfSharer = (): PdfSharer => {
  // The library converts one document at a time, and on iOS it never reports a failure.
  const enqueueTask = createSerialQueue();
  return {
    sharePdf: async ({ name, html }) => {
      const { filePath } = await enqueueTask(() =>
        applyTimeout(generatePDF({ ...RENDER_OPTIONS, html }), RENDER_TIMEOUT_MS, 'generatePDF'),
      );
      await shareExport(name, 'application/pdf', (path) => RNFS.moveFile(filePath, path));
    },
  };
};
