import { fold } from '../../rules/fold.js';

// English, German, French and Spanish.
const MONTH_NAMES = [
  'jan(?:uary|uar|vier|v)?|ene(?:ro)?',
  'feb(?:ruary|ruar|rero)?|f[eé]v(?:rier|r)?',
  'm[aä]r(?:ch|zo|z|s)?',
  'apr(?:il)?|a[vb]r(?:il)?',
  'ma(?:yo|y|i)',
  'jun(?:e|io|i)?|juin',
  'jul(?:y|io|i)?|juil(?:let)?',
  'aug(?:ust)?|ao[uû]t|agosto',
  'sep(?:tember|tembre|tiembre|t)?',
  'o[ck]t(?:ober|obre|ubre)?',
  'nov(?:ember|embre|iembre)?',
  'd[eé][cz](?:ember|embre)?|dic(?:iembre)?',
];
const SEASON_MONTHS = { winter: 0, spring: 2, summer: 5, fall: 8, autumn: 8 };
const MONTHS = MONTH_NAMES.map((names) => new RegExp(`\\b(?:${names})(?![a-z])`));
const MONTH = `(?:${[...MONTH_NAMES, ...Object.keys(SEASON_MONTHS)].join('|')})\\.?`;
const YEAR = '(?:19[5-9]\\d|20\\d\\d)';
const MONTH_NUMBER = '(?:1[0-2]|0?[1-9])';
const DATE = `(?:(?:\\d{1,2}(?:st|nd|rd|th)?(?: | ?-))?${MONTH}(?: \\d{1,2},)?(?:[ ,/-]*(?:de )?${YEAR}| ?['’ -]\\d\\d)|\\d{1,2}[./]\\d{1,2}[./]${YEAR}|${MONTH_NUMBER} ?[./-] ?${YEAR}|${MONTH_NUMBER}/\\d\\d|${YEAR}[./-](?:1[0-2]|0[1-9])(?:-\\d\\d)?|${YEAR})(?!\\d)`;
const ONGOING =
  "present|currently|current|now|today|date|ongoing|onwards?|heute|aktuell|présent|aujourd['’]hui|actualidad|presente|heden";
const UNTIL = '\\s*(?:[-–—~→]+|\\.{2,}|to|until|till|through|bis|à|a)\\s*(?:(?:till|to) )?';
// Only a space separates the ends of "2020 present" and "May 2020 June 2021".
const SPACE_SEPARATOR = `\\s+(?=${ONGOING})|(?<=${MONTH} ${YEAR}) (?=${MONTH} ${YEAR})`;
const RANGE = new RegExp(
  `(?<![\\p{L}\\d$£€])(?:(?<from>${DATE}|${MONTH})(?:${UNTIL}|${SPACE_SEPARATOR})(?<to>${DATE}|${ONGOING}|\\d\\d)|(?:since|seit|depuis|desde) (?<since>${DATE})|(?<open>${DATE}) ?[-–—](?= ?(?:$|[\t)|])))(?![\\p{L}\\d%])`,
  'iu',
);
const SINGLE = new RegExp(`(?<![\\p{L}\\d$£€])${DATE}(?![\\p{L}%+])`, 'iu');
const RANGE_END = new RegExp(`^(?:(?:till|to) )?(?:${DATE}|${MONTH}|${ONGOING})(?!\\p{L})`, 'iu');
const MID_YEAR = 6;

/** Whether `text` starts with a date, a month or a word such as "present". */
export const startsWithRangeEnd = (text) => RANGE_END.test(text);

/** "2024-03" as months since the year 0, the unit of every span here. */
export const monthNumber = (isoMonth) => Number(isoMonth.slice(0, 4)) * 12 + Number(isoMonth.slice(5, 7)) - 1;

export const monthInWords = (month) =>
  new Date(Date.UTC(Math.floor(month / 12), month % 12)).toUTCString().slice(8, 16);

function partsOf(date, now) {
  const text = fold(date);
  const fullYear = /\d{4}/.exec(text)?.[0];
  const numbers = (text.replace(fullYear, '').match(/\d+/g) ?? []).map(Number);
  const shortYear = fullYear || !numbers.length ? null : 2000 + numbers.pop();
  const year = shortYear ? shortYear - (shortYear * 12 > now + 60 ? 100 : 0) : Number(fullYear);
  const named = MONTHS.findIndex((pattern) => pattern.test(text));
  const numbered = numbers.findLast((number) => number >= 1 && number <= 12);
  const month = named >= 0 ? named : (SEASON_MONTHS[/[a-z]+/.exec(text)] ?? (numbered && numbered - 1));
  return { year, month };
}

function spanOf(from, to, now) {
  const isOngoing = !/\d/.test(to);
  const first = partsOf(from, now);
  const last = isOngoing ? { year: Math.floor(now / 12), month: now % 12 } : partsOf(to, now);
  const start = (first.year || last.year) * 12 + (first.month ?? MID_YEAR);
  const end = last.year * 12 + (last.month === undefined ? MID_YEAR : last.month + 1);
  if (end < start - MID_YEAR || start > now || (isOngoing && !first.year)) return null;
  return { start, end: Math.min(Math.max(end, start + 1), now + 1), isOngoing };
}

/** Returns the first date range in `line` as `{ start, end, isOngoing, text }`, or null. `end` is exclusive. */
export function findDateRange(line, now) {
  const match = /\d\d/.test(line) && RANGE.exec(line);
  if (!match) return null;
  const { from, since, open, to = '' } = match.groups;
  const span = spanOf(from ?? since ?? open, to, now);
  return span ? { ...span, text: match[0] } : null;
}

/** The same for a lone date, such as "Summer 2021". */
export function singleDateIn(line, now) {
  const text = SINGLE.exec(line)?.[0];
  const span = text && spanOf(text, text, now);
  return span ? { ...span, text } : null;
}

/** Spans in order of time, with those that touch or overlap made one. */
export function mergedSpans(spans) {
  const merged = [];
  for (const { start, end } of spans.toSorted((a, b) => a.start - b.start)) {
    const open = merged.at(-1);
    if (open && start <= open.end) open.end = Math.max(open.end, end);
    else merged.push({ start, end });
  }
  return merged;
}
