import { withoutAccents } from '../fold.js';

const WORD = /(?<![a-z\d])\.net\b|[a-z\d]+(?:\+\+|[+#](?![a-z\d]))?|&/gi;

// Both sides of a comparison pass through these, so they need only make two spellings meet.
const SPELLING_RULES = [
  [/(?<=.{3}[iy])z(?=ation|ing|ed?$)/, 's'],
  [/(?<=behavi|lab|col)our/, 'or'],
  [/(?<=cent|fib)re(d?)$/, (_, past) => (past ? 'ered' : 'er')],
  [/ae(?=di|sth|ont)/, 'e'],
  [/lling$/, 'ling'],
  [/^mould/, 'mold'],
  [/^licence/, 'license'],
];
const SHORTEST_WITH_VARIANTS = 5;

function comparable(word) {
  const lower = word.toLowerCase();
  if (lower.length < SHORTEST_WITH_VARIANTS) return lower === '&' ? 'and' : lower;
  return SPELLING_RULES.reduce((spelt, [variant, plain]) => spelt.replace(variant, plain), lower);
}

/** The words of accent-free text, each `{ key, start, end }`. "C++", "C#" and ".NET" keep their signs. */
export const placedWords = (text) =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    key: comparable(word),
    start: index,
    end: index + word.length,
  }));

export const wordKeys = (text) => placedWords(withoutAccents(text)).map(({ key }) => key);
