// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };

export const withoutAccents = (text) => text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');

/** Text as it is compared: no case, accents or extra spaces. */
export const fold = (text) =>
  withoutAccents(text)
    .toLowerCase()
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
