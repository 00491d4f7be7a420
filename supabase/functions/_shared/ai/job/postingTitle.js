import { namesAJob, withoutShouting } from '../jobTitles.js';
import { capitalised, wordsOf } from '../prose.js';
import { valuesLabelled } from './postingSections.js';

const OPENING_LINES = 25;
const LONGEST_TITLE_WORDS = 14;
const TITLE_LABELS = [
  /^(working|business|posting) title$/i,
  /^((job|position|post|role) title|title( of (the )?(post|position))?)$/i,
];
const LOOSE_LABEL = /^(position|role|post|job|vacancy)$/i;
const NAME_WORD = '\\p{Lu}[\\p{L}\\d+#/&-]*(?:\\.js)?';
// "You will be recruiting a Sales Manager" is a duty, not an announcement.
const NOT_IN_DUTY = "(?<!\\b[Yy]ou(?:['’]ll| will)\\b[^.,]{0,40})";
const ANNOUNCES = `(?:(?:position|post|role) of|${NOT_IN_DUTY}(?:seeks?|seeking|hiring|recruiting|looking for|searching for|to (?:hire|appoint|recruit)|(?:applications|applicants|candidates|opening) for) (?:an?|the|our)|join (?:us|our team) as an?)`;
const ANNOUNCED = new RegExp(
  `\\b${ANNOUNCES}(?: [\\p{Ll}\\d-]+,?){0,5}? (${NAME_WORD}(?: (?:of |and |& )?${NAME_WORD}){0,6})`,
  'gu',
);
const ANNOUNCED_PLAINLY = new RegExp(
  `\\b${ANNOUNCES} (?:\\S+, |\\d\\S* )*((?:[\\p{Ll}-]+ ){0,3}?[\\p{Ll}-]+(?: of \\p{Ll}+)?)(?=[.,]| (?:to|who|with|for|in|at)\\b)`,
  'gu',
);
const PRAISE =
  /^(((full|part)-time|permanent|temporary|new|highly|and|dynamic|enthusiastic|reliable|friendly|passionate|(?!registered|licensed)\S+ed) )+/;
const SENIORITY =
  /^(senior|sr|junior|jr|lead|principal|staff|chief|head|deputy|assistant|associate|trainee|graduate)\b/i;
const DECORATION =
  /^(?:#?\d{4,}\s*[-–:]?|(?:job|position|role) (?:description|announcement|posting|opening|advert|profile)\s*(?:[-–—:]|for)?|(?:we(?:['’]re| are) |now )?hiring[:!]?(?: an?\b)?|vacancy:?)\s*|\s*[-–—:]?\s*job description$|\s*\((?:ref|req|job id|#)[^)]*\)$/gi;

const tidied = (title) => withoutShouting(title.replace(DECORATION, '').replace(/[.:]$/, '').trim());

/** The largest short lines near the top, in order. */
function headlines(lines) {
  return lines
    .slice(0, OPENING_LINES)
    .filter(({ isBullet }) => !isBullet)
    .map((line) => ({
      ...line,
      isSentence: /\p{Ll}{3}\.$/u.test(line.text),
      text: tidied(line.text.split(/\t| \| /).find(namesAJob) ?? line.text),
    }))
    .filter(
      ({ text, isSentence }) =>
        text &&
        !isSentence &&
        wordsOf(text).length <= LONGEST_TITLE_WORDS &&
        !/[:\t]|^(reports? to|(office|department|division) of)/i.test(text),
    )
    .sort((a, b) => b.size - a.size);
}

const announcement = (lines, pattern) =>
  lines
    .slice(0, OPENING_LINES)
    .flatMap(({ text }) => [...text.matchAll(pattern)])
    .find(([, title]) => namesAJob(title));

/** A headline loses when it is a payroll grade with no word in common, or only puts a name before "the position of X". */
function outranks(announced, phrase, headline) {
  if (!announced.includes(' ')) return false;
  const isPrefixed =
    /(position|post) of/.test(phrase) && headline.endsWith(announced) && !SENIORITY.test(headline);
  return isPrefixed || !wordsOf(announced).some((word) => headline.includes(word));
}

/** The title as labelled, or else as the posting's own opening names it, or else its headline. */
export function titleIn(lines) {
  const labelled = [
    ...TITLE_LABELS.flatMap((label) => valuesLabelled(lines, label)),
    ...valuesLabelled(lines, LOOSE_LABEL).filter(namesAJob),
  ].find((value) => wordsOf(value).length <= LONGEST_TITLE_WORDS);
  if (labelled) return tidied(labelled);
  const [phrase = '', announced] = announcement(lines, ANNOUNCED) ?? [];
  const candidates = headlines(lines);
  const headline = candidates.find(({ text }) => namesAJob(text))?.text;
  if (announced && (!headline || outranks(announced, phrase, headline))) return tidied(announced);
  if (headline) return headline;
  const plain = announcement(lines, ANNOUNCED_PLAINLY)?.[1];
  if (plain) return capitalised(plain.replace(PRAISE, ''));
  const standsOut =
    candidates[0] && !candidates[0].isHeading && candidates[0].size > lines[lines.length >> 1].size;
  return standsOut ? candidates[0].text : '';
}
