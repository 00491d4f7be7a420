import { stemmer } from 'npm:stemmer@2.0.1';
import { SYNONYM_GROUPS } from './synonyms.js';
import { splitIntoTokens } from './tokens.js';

const RELATED_LIKENESS = 0.75;
const MISSPELLING_FROM_LIKENESS = 0.7;
const MISSPELLING_FROM_LETTERS = 4;

const EMPTY_WORDS = new Set(
  `a about after again all already also although always am among an and another any are as at based be because been
  before being between both but by can could d did do does doing don done each either else etc even every for from
  get gets got had has have having he her here him his how however i if in including into is it its just keep let ll
  m make makes may me might more most much must my no nor not of on onto or other our own re s same shall she should
  so some such t take takes taking than that the their them then there these they thing things this those though
  through thus to too under until up upon us use used uses using ve very via was way we were what when where whether
  which while who whom whose why will with within would you your`.split(/\s+/),
);

const NUMERALS = new Map(
  'zero one two three four five six seven eight nine ten'.split(' ').map((word, value) => [word, `${value}`]),
);

const synonyms = new Map();
for (const group of SYNONYM_GROUPS.map((words) => words.map(stemmer))) {
  for (const term of group) synonyms.set(term, [...(synonyms.get(term) ?? []), ...group]);
}

/** The stems of a text's meaningful words, each once, so that saying a word again adds nothing. */
export function extractTerms(text) {
  const words = new Set(splitIntoTokens(text));
  const meaningful = [...words].filter((word) => !EMPTY_WORDS.has(word));
  return [...new Set(meaningful.map((word) => NUMERALS.get(word) ?? stemmer(word)))];
}

const canBeMisspelt = (term) => term.length >= MISSPELLING_FROM_LETTERS && !/\d/.test(term);

const spellingOf = (term) => ({
  term,
  pairs: new Set([...term].map((letter, place) => `${term[place - 1] ?? '^'}${letter}`)),
});

function spellingLikeness(one, other) {
  // The stemmer leaves some relatives apart, such as "contain" and "containerise".
  if (one.term.startsWith(other.term) || other.term.startsWith(one.term)) return RELATED_LIKENESS;
  const likeness = (2 * one.pairs.intersection(other.pairs).size) / (one.pairs.size + other.pairs.size);
  return likeness >= MISSPELLING_FROM_LIKENESS ? likeness : 0;
}

/** Returns a function that says, from 0 to 1, how nearly a term is among these: itself, a synonym or misspelt. */
export function likenessAmong(terms) {
  const known = new Set(terms);
  const byInitial = Map.groupBy(terms.filter(canBeMisspelt).map(spellingOf), ({ term }) => term[0]);
  return (term) => {
    if (known.has(term)) return 1;
    if (synonyms.get(term)?.some((synonym) => known.has(synonym))) return RELATED_LIKENESS;
    if (!canBeMisspelt(term)) return 0;
    const spelling = spellingOf(term);
    return Math.max(0, ...(byInitial.get(term[0]) ?? []).map((other) => spellingLikeness(spelling, other)));
  };
}
