/** How much of a document a model is sent: about 3,000 tokens, which small models can hold. */
export const MOST_MODEL_CHARS = 12_000;
const LONGEST_QUOTE_CHARS = 150;
const SENTENCE_BREAK =
  /(?<=[\p{Ll}\d)%]{2}[.!?]|\p{Lu}{2}[.!?])(?<!\b(?:Inc|Ltd|Corp|Prof|Sept|etc|approx|ca|vs)\.)\s+(?=\p{Lu})/u;

export const wordsOf = (text) => text.split(/\s+/).filter(Boolean);

export const sentencesOf = (text) => text.split(SENTENCE_BREAK);

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const isInCapitals = (text) => /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);

/** "1 role", "3 roles" */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "A, B and C" */
export const listed = (items) => [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

/** At most `maxChars` long, cut between words where it can be. */
export function shortened(text, maxChars) {
  if (text.length <= maxChars) return text;
  return `${text.slice(0, maxChars - 1).replace(/[\s,;:]+\S{0,30}$|[\ud800-\udbff]$/, '')}…`;
}

export const quoted = (text) =>
  `“${shortened(text.replace(/\t/g, ', ').replace(/[.;,]$/, ''), LONGEST_QUOTE_CHARS)}”`;
