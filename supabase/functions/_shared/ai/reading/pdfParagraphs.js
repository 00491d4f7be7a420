import { startsWithRangeEnd } from '../resume/dateRanges.js';
import { plainText, startsWithBullet } from './plainText.js';
import { isMainHeading } from './headings.js';
import { rowText } from './pdfRows.js';

const WIDEST_LINE_GAP_EMS = 2.8;
const ALIGNED_POINTS = 2;
const MIN_INDENT_EMS = 0.8;
const MAX_INDENT_EMS = 4;
const LEFT_HANGING = /([,&/(]|\p{L}-|\b(and|or|of|the|an?|to|in|for|with|by|at|on|from|as|including))$/u;
const ENDS_A_SENTENCE = /[.!?:)]["”)]?$/;
const LABELLED = /^\p{Lu}[\p{L} /&'’-]{1,35}:(\s|$)/u;
const OPEN_DATE_RANGE = /\d{4} ?([-–—]|to)$/;
const NUMBERED = /^\(?(\d{1,2}|[a-z])[.)]\s/;
const ADDRESS = /^\S*(@|:\/\/|\w\.[a-z]{2,}(\/|$))/;
const COMPOUND_START =
  /\b(e|co|cross|self|multi|non|full|part|high|long|real|well|end|front|back|open|on|to)-$/i;
const COMPOUND_END =
  /^(based|driven|facing|oriented|focused|related|level|time|term|wide|making|solving|paced)\b/;

function joined(text, rest) {
  if (!/\p{L}[-\u00ad]$/u.test(text.slice(-2))) return `${text} ${rest}`;
  const isCompound = COMPOUND_START.test(text.slice(-8)) || COMPOUND_END.test(rest) || !/^\p{Ll}/u.test(rest);
  return (isCompound ? text : text.slice(0, -1)) + rest;
}

/** Whether `cell` is the rest of a paragraph that ran out of room on the row above. */
function continues(paragraph, cell, margin) {
  const { last, first } = paragraph;
  const { text, size } = cell;
  if (Math.abs(size - last.size) > 0.6 || cell.y - last.y > size * WIDEST_LINE_GAP_EMS) return false;
  if (cell.left > last.right || cell.right < last.left) return false;
  if (startsWithBullet(text) || NUMBERED.test(text) || LABELLED.test(text)) return false;
  const startsSmall = /^\p{Ll}+(?![\p{L}])/u.test(text) && !ADDRESS.test(text);
  if (!startsSmall && isMainHeading(text)) return false;
  if (LEFT_HANGING.test(last.text)) return true;
  const firstWordWidth = ((cell.right - cell.left) * (text.split(' ')[0].length + 1)) / text.length;
  const roomLeft = margin - last.right - firstWordWidth;
  const hangs = startsWithBullet(first.text) && cell.left > first.left + ALIGNED_POINTS;
  if (startsSmall || hangs) return roomLeft < (margin - last.left) * 0.35;
  const isFull = roomLeft < size * 2 && last.text.includes(' ') && cell.y - last.y < size * 1.9;
  if (!isFull || startsWithBullet(first.text)) return false;
  const isProse = /[\p{L})][.,]( |$)/u.test(`${last.text} ${text}`) && / \p{Ll}+ \p{Ll}+ /u.test(last.text);
  const opensAnItem = /^\p{Lu}\p{Ll}+ed /u.test(text) || (ENDS_A_SENTENCE.test(last.text) && first === last);
  const isList = last.text.split(', ').length > 3 && !/\d{4}/.test(last.text);
  return (isProse || isList) && !opensAnItem && cell.font === (last.lastFont ?? last.font);
}

const isUnder = (cell, above) =>
  Math.abs(cell.right - above.right) < ALIGNED_POINTS || Math.abs(cell.left - above.left) < ALIGNED_POINTS;

/** Dates and places stacked beside an entry belong to its first line, not to the bullets that they are level with. */
function withoutSideNotes(row, entry, paragraph) {
  if (row.length !== 2 || !entry || entry.cells.length < 2) return row;
  const bullets = row.filter(({ text }) => startsWithBullet(text));
  const runsOn = paragraph.isBullet && row.find(({ text }) => /^\p{Ll}/u.test(text));
  const body = bullets.length === 1 ? bullets[0] : runsOn;
  const note = row.find((cell) => cell !== body);
  const column = body && entry.cells.findLastIndex((cell) => isUnder(note, cell));
  if (!body || column < 0) return row;
  entry.cells.splice(column + 1, 0, note);
  return [body];
}

/** Moves the wrapped end of a date or side heading from `row` into its cell of `entry`, and returns the other cells. */
function mergeWrappedCell(row, entry) {
  if (!entry || entry.cells.length < 2) return row;
  const completes = (above, cell) =>
    isUnder(cell, above) &&
    ((OPEN_DATE_RANGE.test(above.text.slice(-12)) && startsWithRangeEnd(cell.text)) ||
      (above === entry.cells[0] && row.length > 1 && isMainHeading(`${above.text} ${cell.text}`)));
  return row.filter((cell) => {
    const place = entry.cells.findIndex((above) => completes(above, cell));
    if (place >= 0) entry.cells[place] = { ...cell, text: `${entry.cells[place].text} ${cell.text}` };
    return place < 0;
  });
}

/** Where running text wraps. A print header or a date set flush right can reach a little further. */
function marginOf(rows) {
  const reach = (some) => Math.max(...some.map((row) => row.at(-1).right));
  const ofText = reach(rows.filter((row) => row.length === 1));
  return ofText > reach(rows) * 0.8 ? ofText : reach(rows);
}

/** Whether `row` is indented under the `previous` paragraph, which is the only sign of a list with drawn bullets. */
function isIndentedUnder(previous, row) {
  const [{ left, size }] = row;
  if (!previous || row.length > 1 || isMainHeading(previous.first.text)) return false;
  if (Math.abs(left - previous.first.left) < ALIGNED_POINTS) return previous.isIndented;
  return previous.cells.some((cell) => {
    const indentEms = (left - cell.left) / size;
    return indentEms >= MIN_INDENT_EMS && indentEms <= MAX_INDENT_EMS;
  });
}

/** Joins the rows of `blocks` into paragraphs. */
export function buildParagraphs(blocks) {
  const paragraphs = [];
  let entry;
  for (const { rows } of blocks) {
    const margin = marginOf(rows);
    for (const wholeRow of rows) {
      const open = paragraphs.at(-1);
      const row = withoutSideNotes(mergeWrappedCell(wholeRow, entry), entry, open);
      if (!row.length) continue;
      const last = row.at(-1);
      if (open && row.length === 1 && continues(open, last, margin)) {
        open.cells.push({ ...last, text: joined(open.cells.pop().text, last.text) });
        open.last = last;
      } else {
        const [{ text, size, font }] = row;
        paragraphs.push({
          cells: [...row],
          first: last,
          last,
          size,
          font,
          isBullet: startsWithBullet(text),
          isIndented: isIndentedUnder(open, row),
        });
        if (!startsWithBullet(text)) entry = paragraphs.at(-1);
      }
    }
  }
  return paragraphs
    .map(({ cells, size, font, isBullet, isIndented }) => ({
      text: plainText(rowText(cells)),
      size: Math.round(size * 2) / 2,
      style: `${font.replace(/^g_d\d+_/, '')} ${size.toFixed(1)}`,
      isBullet,
      isIndented,
    }))
    .filter(({ text }) => /[\p{L}\d]/u.test(text));
}
