import { string } from 'yup';

const MAX_NAME_CHARS = 80;
const MAX_EMAIL_CHARS = 254;

export const nameField = (missing = 'Enter your name.') =>
  string()
    .transform((value) => value.replace(/\s+/g, ' ').trim())
    .required(missing)
    .max(MAX_NAME_CHARS, `Use at most ${MAX_NAME_CHARS} characters.`);

export const emailField = (missing = 'Enter your e-mail.') =>
  string()
    .trim()
    .lowercase()
    .required(missing)
    .max(MAX_EMAIL_CHARS, `Use at most ${MAX_EMAIL_CHARS} characters.`)
    .matches(/^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/, {
      message: 'Enter an e-mail like name@example.com.',
      excludeEmptyString: true,
    });
