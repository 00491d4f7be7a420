import { isOnlyABullet, isSpacedOut } from './plainText.js';

// Distances are in ems, so that they hold for any type size.
const SAME_ROW_EMS = 0.4;
const WORD_GAP_EMS = 0.12;
const CELL_GAP_EMS = 0.7;
const JUSTIFIED_GAP_EMS = 1.2;
const SPACED_WORD_GAP_EMS = 1.6;
const MARGIN_SHARE = 0.09;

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
  // A wide gap before a small word shows that the row is justified prose, not a row of tags.
  const isStretched = ({ text, left, size }, place) =>
    /^\p{Ll}+[,.]?$/u.test(text) && left - pieces[place - 1]?.right > size / 2;
  const widestGapEms = pieces.some(isStretched) ? JUSTIFIED_GAP_EMS : CELL_GAP_EMS;
  let previous;
  for (const piece of pieces) {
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
    } else if (
      gapEms > CELL_GAP_EMS &&
      gapEms < SPACED_WORD_GAP_EMS &&
      [cell.text, piece.text].every(isSpacedOut)
    ) {
      Object.assign(cell, { text: `${cell.text}  ${piece.text}`, right: piece.right });
    } else if (gapEms > widestGapEms) {
      cells.push({ ...piece });
    } else {
      cell.text += gapEms > WORD_GAP_EMS ? ` ${piece.text}` : piece.text;
      cell.right = Math.max(cell.right, piece.right);
      cell.lastFont = piece.font;
    }
  }
  return cells.map((cell) => ({ ...cell, text: undoubled(cell.text) }));
}

const fromLeft = (pieces) => pieces.toSorted((a, b) => a.left - b.left);

function levelGroups(pieces, withinEms) {
  const groups = [];
  for (const piece of pieces.toSorted((a, b) => a.y - b.y)) {
    const first = groups.at(-1)?.[0];
    if (first && piece.y - first.y <= withinEms * Math.min(piece.size, first.size)) groups.at(-1).push(piece);
    else groups.push([piece]);
  }
  return groups.map(fromLeft);
}

const isOverprinted = (row) =>
  row.some(
    ({ left, size, text }, place) => row[place - 1]?.right > left + 2 * size && row[place - 1].text !== text,
  );

/** A page's pieces as rows from the top down, each a list of cells from left to right. */
const rowsOf = (pieces) =>
  levelGroups(pieces, SAME_ROW_EMS)
    .flatMap((row) => (isOverprinted(row) ? levelGroups(row, 0) : [row]))
    .map(cellsOf);

export const rowText = (row) => row.map(({ text }) => text).join('\t');

/** Each page's rows, without page numbers and running heads. */
export function rowsOfPages(pages) {
  const pageNumber = new RegExp(
    `^\\W*\\d{1,2}\\W*$|\\bpage \\d+( ?(/|of) ?\\d+)?\\W*(\\t|$)|(^|\\s)\\d{1,2} ?(/|of) ?${pages.length}$`,
    'i',
  );
  const wording = (row) => rowText(row).replace(/\b\d{1,2}\b/g, '#');
  const laidOut = pages.map(({ pieces, height }) => {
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
    margins.filter((row) => pageNumber.test(rowText(row)) || (repeats(row) && !opens(row))),
  );
  return laidOut.map(({ rows }) => rows.filter((row) => !dropped.has(row)));
}
