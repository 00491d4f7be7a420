import { namesAJob, withoutShouting } from '../jobTitles.js';
import { wordsOf } from '../prose.js';
import { valuesLabelled } from './postingSections.js';

const OPENING_LINES = 25;
const LONGEST_TITLE_WORDS = 14;
const TITLE_LABELS = [
  /^(working|business|posting) title$/i,
  /^((job|position|post|role) title|title( of (the )?(post|position))?)$/i,
];
const LOOSE_LABEL = /^(position|role|post|job|vacancy)$/i;
const NAME_WORD = '\\p{Lu}[\\p{L}\\d+#/&-]*(?:\\.js)?';
const ANNOUNCED = new RegExp(
  `\\b(?:(?:position|post|role) of|(?:seeks?|seeking|hiring|recruiting|looking for|searching for|to (?:hire|appoint|recruit)|applications for) (?:an?|the|our)|join (?:us|our team) as an?)(?: [\\p{Ll}\\d-]+,?){0,5}? (${NAME_WORD}(?: (?:of |and |& )?${NAME_WORD}){0,6})`,
  'gu',
);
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
        !/[:\t]|^reports? to/i.test(text),
    )
    .sort((a, b) => b.size - a.size);
}

/** The title as labelled, or else as the posting's own opening names it, or else its headline. */
export function titleIn(lines) {
  const labelled = [
    ...TITLE_LABELS.flatMap((label) => valuesLabelled(lines, label)),
    ...valuesLabelled(lines, LOOSE_LABEL).filter(namesAJob),
  ].find((value) => wordsOf(value).length <= LONGEST_TITLE_WORDS);
  if (labelled) return tidied(labelled);
  const announced = lines
    .slice(0, OPENING_LINES)
    .flatMap(({ text }) => [...text.matchAll(ANNOUNCED)].map((match) => match[1]))
    .find(namesAJob);
  const candidates = headlines(lines);
  const headline = candidates.find(({ text }) => namesAJob(text))?.text;
  // A headline that shares no word with the announced title is a payroll grade or a department.
  const isUnrelated =
    announced?.includes(' ') && !wordsOf(announced).some((word) => headline?.includes(word));
  if (announced && (!headline || isUnrelated)) return tidied(announced);
  const standsOut = candidates[0] && !candidates[0].isHeading && candidates[0].size > lines.at(-1).size;
  return headline ?? (standsOut ? candidates[0].text : '');
}
