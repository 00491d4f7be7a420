const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Text that Postgres can store: no NUL, and a replacement mark for half an emoji. The rest is untouched. */
export const cleanText = (text) =>
  text.replaceAll('\0', '').replace(SURROGATES, (found) => (found.length === 2 ? found : '\uFFFD'));
