import { AppError } from './appError.js';

export const MAX_DOCUMENT_BYTES = 5 * 2 ** 20;
export const MAX_DOCUMENT_PAGES = 30;
export const MAX_KEY_POINT_CHARS = 4000;

export const DOCUMENT_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

const CAUSES = {
  file_empty: 'This file is empty. Choose another one.',
  file_too_large: 'This file is over the limit of 5 MB. Save it with smaller pictures, or none.',
  file_too_long: `This file is too long to read. The limit is ${MAX_DOCUMENT_PAGES} pages of text.`,
  file_wrong_type: 'This file is not a PDF or DOCX. Save it as one of those first.',
  file_old_word: 'This is a password-locked or older Word file. Save it as a DOCX or PDF with no password.',
  file_locked: 'This file is locked with a password. Save a copy without one.',
  file_damaged: 'This file is damaged and cannot be opened. Save or export it again.',
  file_scanned:
    'This file is a scan or a picture, with no text to read. Export it from the original document.',
  file_garbled: 'The fonts in this PDF hide which letters they draw. Export it again, or use a DOCX.',
  file_blank: 'This file has too little text to work from. Check that it is the right one.',
  file_unopened: 'This file could not be opened. Copy it to this device and choose it again.',
};

export const fileRefusal = (code) => new AppError(code, CAUSES[code], 422);

// Readers accept a PDF whose header comes after some stray bytes.
const HEADER_BYTES = 1024;

/** 'pdf' or 'docx', by the content, because a name or a declared type can be wrong. */
export function documentKind(bytes) {
  if (!bytes.length) throw fileRefusal('file_empty');
  if (bytes.length > MAX_DOCUMENT_BYTES) throw fileRefusal('file_too_large');
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTES));
  if (header.startsWith('PK\x03\x04')) return 'docx';
  if (header.includes('%PDF-')) return 'pdf';
  throw fileRefusal(header.startsWith('\xd0\xcf\x11\xe0') ? 'file_old_word' : 'file_wrong_type');
}
