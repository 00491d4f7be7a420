import { byLevel, findEducationLevels } from '../degrees.js';

const MAX_DETAIL_LINES = 2;
const YEAR = /\b(?:19|20)\d\d\b/g;
const PENDING = /\b(expected|anticipated|candidate)\b/i;
const UNFINISHED =
  /\b(in[- ](progress|view)|incomplete|not completed|pursuing|ongoing|coursework towards?)\b|[\t(]running(?=[\t)]|$)/i;
// "C.B.S.E" contains "B.S" but is not that degree. "B.S.E.E" starts with it, and is.
const DOTTED_ACRONYM = /(?<![\w.])(?![BM]\.[AS])(?:[A-Z]\.){2,}[A-Z]\b/g;
const SPLIT_DEGREE = /\b([BM])(?:-|\.? )(Tech|Sc|Com|Eng)\b/gi;
const STATUS_LINE = /^\W*(graduation:? )?(expected|anticipated|in progress|incomplete|not completed)\b/i;

const hasYear = (text) => text.search(YEAR) >= 0;

const normalizeAbbreviations = (text) =>
  text.replace(DOTTED_ACRONYM, (acronym) => acronym.replaceAll('.', '')).replace(SPLIT_DEGREE, '$1.$2');

function isUnfinished(text, now) {
  const lastYear = Math.max(...(text.match(YEAR) ?? []));
  const hasEnded = lastYear > 0 && (lastYear + 1) * 12 <= now;
  return lastYear * 12 > now || UNFINISHED.test(text) || (PENDING.test(text) && !hasEnded);
}

/** Returns the texts of the leading `rows` that can describe an adjacent qualification. */
function takeDetails(rows) {
  const end = rows.findIndex(
    ({ levels, text, isBullet }) => levels.length || (isBullet && !STATUS_LINE.test(text)),
  );
  return rows.slice(0, end < 0 ? undefined : end).map(({ text }) => text);
}

/** Returns the text that dates `rows[index]`. Each entry has `leadCount` rows above its qualification. */
function findStatusText(rows, index, leadCount) {
  const { text } = rows[index];
  const above = takeDetails(rows.slice(Math.max(0, index - leadCount), index).reverse());
  const nextIndex = rows.findIndex(({ levels }, other) => other > index && levels.length);
  const entryEnd = nextIndex < 0 ? rows.length : nextIndex - leadCount;
  const below = takeDetails(rows.slice(index + 1, Math.min(entryEnd, index + 1 + MAX_DETAIL_LINES)));
  const status = below.find((detail) => STATUS_LINE.test(detail)) ?? [text, ...above, ...below].find(hasYear);
  return `${text} ${status ?? ''}`;
}

/** Returns the highest qualification in `lines` that is finished by `now`, as `{ level, text }`, or null. */
export function findHighestEducation(lines, roles, now) {
  const hasHeading = lines.some(({ section }) => section === 'education');
  const captions = new Set(roles.flatMap((role) => role.captions));
  const isAboutRole = (line) => captions.has(line) || (line.isBullet && line.section === 'experience');
  const rows = lines
    .filter((line) => (hasHeading ? line.section === 'education' : !isAboutRole(line)))
    .map((line) => ({
      ...line,
      levels: findEducationLevels(normalizeAbbreviations(line.text), hasHeading || undefined),
    }));
  const leadCount = hasHeading
    ? Math.min(
        rows.findIndex(({ levels }) => levels.length),
        MAX_DETAIL_LINES,
      )
    : 0;
  const finished = rows
    .filter(
      ({ levels }, index) => levels.length && !isUnfinished(findStatusText(rows, index, leadCount), now),
    )
    .flatMap(({ levels, text }) => levels.map((level) => ({ level, text })));
  return finished.sort((a, b) => byLevel(b.level, a.level))[0] ?? null;
}
