import { getDocumentProxy, getResolvedPDFJS } from 'npm:unpdf@3.1.0';
import { AppError } from '../../rules/appError.js';
import { fileRefusal, MAX_DOCUMENT_PAGES } from '../../rules/documents.js';
import { linesOfPages } from './pdfLayout.js';
import { textBudget } from './textBudget.js';

const SMALLEST_LEGIBLE_POINTS = 3;
const LEAST_SHARE_OF_LETTERS = 0.4;

async function piecesOn(page, spend) {
  const { Util } = await getResolvedPDFJS();
  const { transform, width, height } = page.getViewport({ scale: 1 });
  const pieces = [];
  for (const item of (await page.getTextContent()).items) {
    if (!item.str.trim()) continue;
    spend(item.str);
    const [across, tilt, , tall, left, y] = Util.transform(transform, item.transform);
    const size = Math.abs(tall);
    // Leaves out watermarks, and text that no reader of the page can see.
    const isLevel = Math.abs(tilt) < Math.abs(across) / 4;
    if (isLevel && size >= SMALLEST_LEGIBLE_POINTS && left < width && y > 0 && y <= height) {
      pieces.push({
        text: item.str,
        left,
        right: left + item.width,
        y,
        size,
        font: item.fontName,
        order: pieces.length,
      });
    }
  }
  return { pieces, height };
}

async function pagesOf(bytes) {
  const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
  try {
    if (pdf.numPages > MAX_DOCUMENT_PAGES) throw fileRefusal('file_too_long');
    const spend = textBudget();
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number += 1) {
      pages.push(await piecesOn(await pdf.getPage(number), spend));
    }
    return pages;
  } finally {
    await pdf.loadingTask.destroy();
  }
}

// A font with no table from its shapes to letters gives control codes and signs.
function isGarbled(pages) {
  const signs = pages
    .flatMap(({ pieces }) => pieces.map(({ text }) => text))
    .join('')
    .replace(/[\s\d._-]/g, '');
  return signs.replace(/[^\p{L}\p{M}]+/gu, '').length < signs.length * LEAST_SHARE_OF_LETTERS;
}

export async function readPdf(bytes) {
  const pages = await pagesOf(bytes).catch((error) => {
    if (error instanceof AppError) throw error;
    throw fileRefusal(error.name === 'PasswordException' ? 'file_locked' : 'file_damaged');
  });
  if (isGarbled(pages)) throw fileRefusal('file_garbled');
  // An empty last page is common, and hides nothing.
  const unreadPages = pages.slice(0, -1).flatMap(({ pieces }, place) => (pieces.length ? [] : place + 1));
  return { lines: linesOfPages(pages), mayBePicture: true, unreadPages };
}
