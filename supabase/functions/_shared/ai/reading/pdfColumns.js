import { isMainHeading } from './headings.js';
import { rowText } from './pdfRows.js';

const GUTTER_STEP_POINTS = 4;
const MOST_GUTTERS_TRIED = 150;
const FEWEST_ROWS_IN_A_COLUMN = 5;
const FEWEST_TURNS_IN_A_TABLE = 4;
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

const sidesOf = (rows, x) => [
  cellsWhere(rows, ({ left }) => left < x),
  cellsWhere(rows, ({ left }) => left >= x),
];

const inPaintOrder = (sides) => sides.flat().sort(([a], [b]) => a.order - b.order);

/** Columns are painted one after the other; a table is painted row by row, so it keeps changing sides. */
function arePaintedInTurns(sides) {
  const onLeft = new Set(sides[0]);
  const changes = inPaintOrder(sides).filter(
    (row, place, rows) => place > 0 && onLeft.has(row) !== onLeft.has(rows[place - 1]),
  );
  return changes.length >= FEWEST_TURNS_IN_A_TABLE;
}

/** Sections set side by side begin at their headings, whatever dates or lists happen to line up above them. */
function rowsAboveColumns(rows, x) {
  const pair = rows.findIndex((row) => sidesOf([row], x).every((side) => side.some(opensSection)));
  if (pair <= 0) return 0;
  const [left, right] = sidesOf(rows.slice(0, pair), x);
  const isOneFlow =
    !right.some(opensSection) && pair - left.length <= 1 && (left.some(opensSection) || right.length <= 1);
  return isOneFlow ? pair : 0;
}

function tallestSplit(rows) {
  let best = null;
  for (const x of gutterPlaces(rows)) {
    for (const [top, to] of clearRuns(rows, x)) {
      if (to - top < best?.height) continue;
      const from = top + rowsAboveColumns(rows.slice(top, to), x);
      const band = rows.slice(from, to);
      const sides = sidesOf(band, x);
      // Of two gutters, the true one has the most text starting on it; the other only sets off dates.
      const flush = sides[1].filter(([{ left }]) => left - x < 5 * GUTTER_STEP_POINTS).length;
      const isBetter = !best || (band.length - best.height || flush - best.flush) > 0;
      if (isBetter && areColumns(band, sides)) best = { from, to, sides, flush, height: band.length };
    }
  }
  return best;
}

/** Cuts a page's rows into blocks in reading order, each `{ rows, isSidebar }`. */
export function blocksOf(rows, depth = 0) {
  const split = depth < DEEPEST_SPLIT && tallestSplit(rows);
  if (!split) return rows.length ? [{ rows, isSidebar: false }] : [];
  const { from, to, sides, height } = split;
  const widest = Math.max(...sides.map(widthOf));
  const blocksOfColumn = (side) => {
    const standsAlone = side.some(opensSection) || height > rows.length * 0.8;
    const isSidebar = standsAlone && widthOf(side) < widest * SIDEBAR_WIDTH_SHARE;
    return blocksOf(side, depth + 1).map((block) => ({ ...block, isSidebar: block.isSidebar || isSidebar }));
  };
  // In a table, paint order puts each tall cell after its label.
  const isTable = !sides.every((side) => side.some(opensSection)) && arePaintedInTurns(sides);
  return [
    ...blocksOf(rows.slice(0, from), depth + 1),
    ...(isTable ? [{ rows: inPaintOrder(sides), isSidebar: false }] : sides.flatMap(blocksOfColumn)),
    ...blocksOf(rows.slice(to), depth + 1),
  ];
}
