import { string } from 'yup';

// Text pasted from a PDF can hold NUL, which the database refuses.
export const pastedText = string()
  .transform((text) => text.replaceAll('\0', ''))
  .trim();

export const textUpTo = (chars) =>
  pastedText.max(chars, `Use at most ${chars.toLocaleString('en')} characters.`);
