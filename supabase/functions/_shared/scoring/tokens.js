import { fold } from '../rules/fold.js';

// A trailing + or # belongs to a name ("C++", "C#"), unless it is an operator ("a+b").
const WORD = String.raw`\p{L}[\p{L}\p{M}]{0,39}(?:\+\+|#|\+(?![\p{L}\d(]))?`;
// A hyphen after a word or a number is a range or a subtraction ("5-10", "n-1"), not a sign.
const SIGN = String.raw`(?<![\p{L}\d)\]%-]|\d )-`;
const MAGNITUDE = String.raw`(?:\d{1,3}(?:,\d{3}){1,5}(?!\d)|\d{1,20})(?:\.\d{1,20})?|(?<!\S)\.\d{1,20}`;
const TOKEN = new RegExp(`${WORD}|(?:${SIGN})?(?:${MAGNITUDE})`, 'gu');
const MINUS_VARIANT = /(?:[−–]|\b(?:minus|negative) )(?=\d)/g;

export const isNumberToken = (token) => /\d/.test(token);

/** Splits `text` into lower-case words and numbers. Equal numbers ("2.50", "2.5") give the same token. */
export function splitIntoTokens(text) {
  const tokens = fold(text).replace(MINUS_VARIANT, '-').match(TOKEN) ?? [];
  return tokens.map((token) => (isNumberToken(token) ? String(Number(token.replaceAll(',', ''))) : token));
}
