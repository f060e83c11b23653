/** `name` follows the rules of `SharedFile.name`. */
export type PdfDocument = { name: string; html: string };

export type PdfSharer = {
  /** Renders `html` on A4 landscape pages and opens the system share sheet. Resolves also if the user cancels. */
  sharePdf: (pdf: PdfDocument) => Promise<void>;
};
