import { documentKind, fileRefusal, MAX_DOCUMENT_PAGES } from '../../rules/documents.js';
import { readDocx } from './readDocx.js';
import { readPdf } from './readPdf.js';

const FEWEST_LETTERS = 40;
const MOST_LINES = 100 * MAX_DOCUMENT_PAGES;

/**
 * A PDF's or DOCX's `lines`: paragraphs in reading order, each `{ text, size, style, isBullet, startsColumn? }`.
 * Cells that share a row are joined by tabs, and `style` is equal for lines that look alike.
 * A PDF's lines also have `isIndented`.
 */
export async function readDocument(bytes) {
  const {
    lines,
    mayBePicture,
    unreadPages = [],
  } = await (documentKind(bytes) === 'pdf' ? readPdf(bytes) : readDocx(bytes));
  if (lines.length > MOST_LINES) throw fileRefusal('file_too_long');
  const letters = lines.reduce((count, { text }) => count + text.replace(/\P{L}+/gu, '').length, 0);
  if (letters < FEWEST_LETTERS) throw fileRefusal(mayBePicture ? 'file_scanned' : 'file_blank');
  const notice = unreadPages.length
    ? `No text could be read on page ${unreadPages.join(', ')}, which may be a picture. Anything there is left out.`
    : null;
  return { lines, notice };
}
