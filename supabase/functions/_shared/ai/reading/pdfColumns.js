import { isMainHeading } from './headings.js';
import { rowText } from './pdfRows.js';

const GUTTER_STEP_POINTS = 4;
const MOST_GUTTERS_TRIED = 150;
const FEWEST_ROWS_IN_A_COLUMN = 5;
const DATE_OR_LABEL = /\b(19|20)(\d\d|XX)\b|:$/;
const SIDEBAR_WIDTH_SHARE = 0.8;
const PROSE_CHARS = 30;
const DEEPEST_SPLIT = 4;

const shareOf = (rows, test) => rows.filter(test).length / rows.length;
const opensSection = ([cell]) => (cell.isHeading ??= isMainHeading(cell.text));
const cellsWhere = (rows, test) => rows.map((row) => row.filter(test)).filter((row) => row.length);
const widthOf = (rows) =>
  Math.max(...rows.map((row) => row.at(-1).right)) - Math.min(...rows.map(([{ left }]) => left));

/** Tells two flows of text from a table, whose dates, labels or side headings belong to the row beside them. */
function areColumns(rows, sides) {
  if (sides.every((side) => side.length > 1 && side.some(opensSection))) return true;
  const fewest = Math.min(...sides.map((side) => side.length));
  if (fewest < FEWEST_ROWS_IN_A_COLUMN) return false;
  const annotates = (row) => opensSection(row) || DATE_OR_LABEL.test(rowText(row));
  const narrower = widthOf(sides[0]) < widthOf(sides[1]) ? sides[0] : sides[1];
  if (shareOf(narrower, annotates) >= 0.3) return false;
  const sharedRows = sides[0].length + sides[1].length - rows.length;
  const isProse = (side) => shareOf(side, (row) => rowText(row).length > PROSE_CHARS) > 0.6;
  return sharedRows / fewest < 0.7 || sides.every(isProse);
}

/** The runs of rows, as `[from, to]`, that no text crosses at `x`. */
function clearRuns(rows, x) {
  const runs = [[0, 0]];
  rows.forEach((row, place) => {
    if (row.some(({ left, right }) => left < x && right > x)) runs.push([place + 1, place + 1]);
    else runs.at(-1)[1] = place + 1;
  });
  return runs.filter(([from, to]) => to - from > 1);
}

/** A second column starts where some text does, so only those places are tried. */
function gutterPlaces(rows) {
  const places = rows
    .flat()
    .map(({ left }) => Math.floor((left - 1) / GUTTER_STEP_POINTS) * GUTTER_STEP_POINTS);
  return [...new Set(places)].sort((a, b) => a - b).slice(1, MOST_GUTTERS_TRIED);
}

function tallestSplit(rows) {
  let best = null;
  for (const x of gutterPlaces(rows)) {
    for (const [from, to] of clearRuns(rows, x)) {
      if (best && to - from < best.to - best.from) continue;
      const band = rows.slice(from, to);
      const sides = [cellsWhere(band, ({ left }) => left < x), cellsWhere(band, ({ left }) => left >= x)];
      // Of two gutters, the true one has the most text starting on it; the other only sets off dates.
      const flush = sides[1].filter(([{ left }]) => left - x < 5 * GUTTER_STEP_POINTS).length;
      const isBetter = !best || to - from > best.to - best.from || flush > best.flush;
      if (isBetter && areColumns(band, sides)) best = { from, to, sides, flush };
    }
  }
  return best;
}

/** A table is painted row by row, so its order keeps changing sides. That puts each tall cell after its label. */
function asTable(sides) {
  if (sides.every((side) => side.some(opensSection))) return null;
  const rows = sides.flat().sort(([a], [b]) => a.order - b.order);
  const onLeft = new Set(sides[0]);
  const changes = rows.filter((row, place) => place > 0 && onLeft.has(row) !== onLeft.has(rows[place - 1]));
  return changes.length >= FEWEST_ROWS_IN_A_COLUMN ? [{ rows, isSidebar: false }] : null;
}

/** Cuts a page's rows into blocks in reading order, each `{ rows, isSidebar }`. */
export function blocksOf(rows, depth = 0) {
  const split = depth < DEEPEST_SPLIT && tallestSplit(rows);
  if (!split) return rows.length ? [{ rows, isSidebar: false }] : [];
  const { from, to, sides } = split;
  const widest = Math.max(...sides.map(widthOf));
  const columns =
    asTable(sides) ??
    sides.flatMap((side) => {
      const isSlim = widthOf(side) < widest * SIDEBAR_WIDTH_SHARE;
      return blocksOf(side, depth + 1).map((block) => ({ ...block, isSidebar: block.isSidebar || isSlim }));
    });
  return [...blocksOf(rows.slice(0, from), depth + 1), ...columns, ...blocksOf(rows.slice(to), depth + 1)];
}
