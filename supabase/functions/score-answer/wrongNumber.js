import { isNumberToken } from '../_shared/scoring/tokens.js';

const findTermsBesideNumbers = (terms) =>
  terms.flatMap((term, index) => (isNumberToken(term) ? [terms[index - 1], terms[index + 1]] : []));

/**
 * Whether `answerTerms` has none of the numbers in `keyTerms` and puts another beside the same term,
 * as "5.2 mL" does for the key "2.5 mL".
 */
export function hasWrongNumber(keyTerms, answerTerms) {
  const keyNumbers = keyTerms.filter(isNumberToken);
  if (!keyNumbers.length || keyNumbers.some((number) => answerTerms.includes(number))) return false;
  const answerNeighbours = findTermsBesideNumbers(answerTerms);
  return findTermsBesideNumbers(keyTerms).some((term) => term && answerNeighbours.includes(term));
}
