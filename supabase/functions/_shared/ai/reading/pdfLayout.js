import { blocksOf } from './pdfColumns.js';
import { buildParagraphs } from './pdfParagraphs.js';
import { rowsOfPages } from './pdfRows.js';

/**
 * Puts text that arrives in paint order into reading order. Sidebars come last, so that a section
 * of the main column runs on from one page to the next.
 */
export function linesOfPages(pages) {
  const blocks = rowsOfPages(pages).flatMap((rows) => blocksOf(rows));
  const main = buildParagraphs(blocks.filter(({ isSidebar }) => !isSidebar));
  const sidebar = buildParagraphs(blocks.filter(({ isSidebar }) => isSidebar));
  return [...main, ...sidebar.map((line, place) => (place ? line : { ...line, startsColumn: true }))];
}
