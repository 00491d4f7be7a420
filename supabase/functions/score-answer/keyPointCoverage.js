import { likenessAmong, extractTerms } from '../_shared/scoring/terms.js';
import { hasWrongNumber } from './wrongNumber.js';

// People make a point in their own words, so most of its terms are as good as all,
// and the first term found says more than the last.
const SHARE_FOR_FULL_CREDIT = 0.7;
const MAX_TERMS_EXPECTED = 8;
const CREDIT_CURVE = 0.5;
// Far above a long essay's. A pasted word list would otherwise match everything.
const MAX_TERMS_READ = 1000;
// The number of a list item is not a quantity.
const LIST_NUMBER = /^\d{1,2}[.)] /gm;

/** Returns the coverage of each of `keyPoints` by `answer`, from 0 to 1. Terms of `prompt` earn no credit. */
export function measureKeyPointCoverage({ prompt, keyPoints, answer }) {
  const given = new Set(extractTerms(prompt));
  const isOwn = (term) => !given.has(term);
  const said = extractTerms(answer).slice(0, MAX_TERMS_READ);
  const likeness = likenessAmong(said.filter(isOwn));
  const unnumberedTerms = extractTerms(answer.replace(LIST_NUMBER, '')).filter(isOwn);
  const repeatsQuestion = given.isSubsetOf(new Set(said)) && !said.some(isOwn);
  const shareOf = (terms, worth) =>
    terms.reduce((sum, term) => sum + worth(term), 0) / Math.min(terms.length || 1, MAX_TERMS_EXPECTED);

  return keyPoints.map((point) => {
    const terms = extractTerms(point);
    // A number spelt as a word ("one at a time") is seldom the fact being tested.
    if (/\d/.test(point) && hasWrongNumber(terms.filter(isOwn), unnumberedTerms)) return 0;
    // A question such as "TCP or UDP?" holds its own answer.
    const share = terms.some(isOwn)
      ? shareOf(terms.filter(isOwn), likeness)
      : shareOf(terms, (term) => Number(!repeatsQuestion && said.includes(term)));
    return Math.min(1, share / SHARE_FOR_FULL_CREDIT) ** CREDIT_CURVE;
  });
}
