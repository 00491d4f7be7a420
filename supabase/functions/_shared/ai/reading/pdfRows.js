import { isOnlyABullet } from './plainText.js';

// Distances are in ems, so that they hold for any type size.
const SAME_ROW_EMS = 0.4;
const WORD_GAP_EMS = 0.12;
const CELL_GAP_EMS = 1;
const MARGIN_SHARE = 0.09;
const PAGE_NUMBER = /^\W*\d{1,2}\W*$|\bpage \d+\b|(^|\s)\d{1,2} ?(\/|of) ?\d{1,2}$/i;

// A symbol font's bullet can come out as any punctuation.
const STRAY_SIGNS = /^[!"#$%&]{1,2}$/;
const DOUBLED_WORD = /(?<!\S)(?:(\S)\1)+(?!\S)/g;

/** Some programs make bold by painting each letter twice: "PPaayy". */
const undoubled = (text) =>
  /(\p{L})\1(\p{L})\2(\p{L})\3/u.test(text)
    ? text.replace(DOUBLED_WORD, (word) => word.replace(/(.)\1/g, '$1'))
    : text;

function isBulletOf(piece, { text, font }, gapEms) {
  if (STRAY_SIGNS.test(text)) return font !== piece.font && !/^\d/.test(piece.text);
  return isOnlyABullet(text) && (text !== 'o' || gapEms > 0.5);
}

function cellsOf(pieces) {
  const cells = [];
  let previous;
  for (const piece of pieces.sort((a, b) => a.left - b.left)) {
    // Others paint the whole text twice.
    if (
      piece.text.length > 1 &&
      piece.text === previous?.text &&
      piece.left - previous.left < (piece.right - piece.left) / 3
    )
      continue;
    previous = piece;
    const cell = cells.at(-1);
    const gapEms = cell ? (piece.left - cell.right) / Math.min(piece.size, cell.size) : Infinity;
    if (cell && isBulletOf(piece, cell, gapEms)) {
      Object.assign(cell, piece, { text: `• ${piece.text}`, left: cell.left });
    } else if (gapEms > CELL_GAP_EMS) {
      cells.push({ ...piece });
    } else {
      cell.text += gapEms > WORD_GAP_EMS ? ` ${piece.text}` : piece.text;
      cell.right = Math.max(cell.right, piece.right);
      cell.lastFont = piece.font;
    }
  }
  return cells.map((cell) => ({ ...cell, text: undoubled(cell.text) }));
}

/** A page's pieces as rows from the top down, each a list of cells from left to right. */
function rowsOf(pieces) {
  const rows = [];
  for (const piece of pieces.toSorted((a, b) => a.y - b.y)) {
    const first = rows.at(-1)?.[0];
    if (first && piece.y - first.y <= SAME_ROW_EMS * Math.min(piece.size, first.size))
      rows.at(-1).push(piece);
    else rows.push([piece]);
  }
  return rows.map(cellsOf);
}

export const rowText = (row) => row.map(({ text }) => text).join('\t');

const markOf = ({ text, left }) => `${Math.round(left)} ${text}`;
const placeOf = (piece) => `${Math.round(piece.y)} ${markOf(piece)}`;

/** A web page's fixed bar is printed over the text of every page, at the same place on most. */
function withoutFixedBars(pages) {
  const counts = new Map();
  for (const place of pages.flatMap(({ pieces }) => [...new Set(pieces.map(placeOf))])) {
    counts.set(place, (counts.get(place) ?? 0) + 1);
  }
  const all = pages.flatMap(({ pieces }) => pieces);
  const fixed = all.filter((piece) => counts.get(placeOf(piece)) >= Math.max(3, pages.length - 1));
  // Pages that are mostly alike are a form or copies.
  if (fixed.length > all.length / 2) return pages;
  const phrases = new Set(fixed.filter(({ text }) => text.length > 2).map(markOf));
  return pages.map(({ pieces, height }, page) => ({
    pieces: pieces.filter((piece) => !phrases.has(markOf(piece)) || (page === 0 && piece.y < height / 4)),
    height,
  }));
}

/** Each page's rows, without page numbers and running heads. */
export function rowsOfPages(pages) {
  const wording = (row) => rowText(row).replace(/\d+/g, '#');
  const laidOut = withoutFixedBars(pages).map(({ pieces, height }) => {
    const rows = rowsOf(pieces);
    const edges = [...new Set([...rows.slice(0, 2), ...rows.slice(-2)])];
    return { rows, margins: edges.filter(([{ y }]) => Math.min(y, height - y) < height * MARGIN_SHARE) };
  });
  const margins = laidOut.flatMap((page) => page.margins);
  const repeats = (row) =>
    margins.some(
      (other) => other !== row && Math.abs(other[0].y - row[0].y) < 1 && wording(other) === wording(row),
    );
  // A name or title that heads every page is kept once; a browser's print header is not.
  const opens = (row) => laidOut[0].rows.slice(0, 2).includes(row) && !/\d\/\d|\thttp\S*$/.test(rowText(row));
  const dropped = new Set(
    margins.filter((row) => PAGE_NUMBER.test(rowText(row)) || (repeats(row) && !opens(row))),
  );
  return laidOut.map(({ rows }) => rows.filter((row) => !dropped.has(row)));
}
