const FILLERS = ['um', 'uh', 'like', 'you know', 'basically', 'actually'];

// A hyphen or an apostrophe inside a word joins it, so "like-minded" and "uh-huh" hold no filler.
const FILLER_OR_WORD = new RegExp(
  String.raw`(${FILLERS.join('|').replaceAll(' ', String.raw`\s+`)})(?![-'’]?[\p{L}\p{M}\p{N}])` +
    String.raw`|[\p{L}\p{M}\p{N}]+(?:[-'’][\p{L}\p{M}\p{N}]+)*`,
  'giu',
);

/** The whole transcript, in order, as `{ text, isFiller }` runs. */
export function splitAtFillers(transcript) {
  const runs = [];
  let start = 0;
  for (const { 1: filler, index } of transcript.matchAll(FILLER_OR_WORD)) {
    if (!filler) continue;
    runs.push({ text: transcript.slice(start, index), isFiller: false }, { text: filler, isFiller: true });
    start = index + filler.length;
  }
  return [...runs, { text: transcript.slice(start), isFiller: false }].filter((run) => run.text);
}

export const countFillers = (transcript) => splitAtFillers(transcript).filter((run) => run.isFiller).length;

/** What is scored, so that fillers enter no score. */
export const withoutFillers = (transcript) =>
  splitAtFillers(transcript)
    .filter((run) => !run.isFiller)
    .map((run) => run.text.replace(/^,/, ''))
    .join('')
    .replace(/\s+/g, ' ')
    .trim();

const countWords = (transcript) =>
  transcript.split(/[\s—…]+|\.{3}/).filter((piece) => /[\p{L}\p{N}]/u.test(piece)).length;

export const wordsPerMinute = (transcript, durationSec) =>
  Math.round(countWords(transcript) / (durationSec / 60));
