import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { createUserError } from '../userError';

const SAVE_AS_ADVICE = 'Open it in your spreadsheet app, choose Save As, and pick “CSV UTF-8”.';
const EXPORT_ADVICE = 'Export the class list as CSV and choose that file.';

const SIGNATURE_LENGTH = 1024;

/** ZIP (xlsx, ods, numbers) and OLE2 (xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

const OTHER_FORMATS = [
  { pattern: /^%PDF-/, message: `This is a PDF, not a CSV file. ${EXPORT_ADVICE}` },
  { pattern: /^\{\\rtf/, message: `This is a rich-text document, not a CSV file. ${EXPORT_ADVICE}` },
  { pattern: /^\s*(?:\[\s*)?\{\s*"/, message: `This is JSON data, not a CSV file. ${EXPORT_ADVICE}` },
  {
    pattern: /^\s*(?:<[!?]|<(?:html|head|body|meta|style|table|div)\b|MIME-Version:)|<table[\s>][^]*<tr[\s>]/i,
    message: `This is an HTML or XML page, not a CSV file. ${SAVE_AS_ADVICE}`,
  },
];

/** Decodes UTF-8, or UTF-16 with a byte-order mark. Throws a user error for any other content. */
export const decodeRosterFile = (bytes: Uint8Array): string => {
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))) {
    throw createUserError(`This is an Excel workbook or another packed document, not a CSV file. ${SAVE_AS_ADVICE}`);
  }

  const text = legacyHookDecode(bytes);
  const otherFormat = OTHER_FORMATS.find(({ pattern }) => pattern.test(text.slice(0, SIGNATURE_LENGTH)));
  if (otherFormat) throw createUserError(otherFormat.message);
  // NUL occurs in binary files and in UTF-16 without a byte-order mark.
  if (text.includes('\0')) throw createUserError(`This is not a CSV file in UTF-8 text. ${SAVE_AS_ADVICE}`);
  // The decoder replaces each invalid byte sequence with U+FFFD.
  if (text.includes('\uFFFD')) {
    throw createUserError(`This file’s text is not UTF-8, so some names would be garbled. ${SAVE_AS_ADVICE}`);
  }
  return text;
};
