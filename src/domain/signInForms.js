import { object, string } from 'yup';
import { emailField } from './personFields';

export const MIN_PASSWORD_CHARS = 8;
const MAX_PASSWORD_CHARS = 72;

const newPassword = string()
  .required('Choose a password.')
  .min(MIN_PASSWORD_CHARS, `Use at least ${MIN_PASSWORD_CHARS} characters.`)
  .max(MAX_PASSWORD_CHARS, `Use at most ${MAX_PASSWORD_CHARS} characters.`);

export const emailForm = object({ email: emailField('Enter an e-mail.') });
export const signInForm = emailForm.shape({ password: string().required('Enter your password.') });
export const signUpForm = emailForm.shape({ password: newPassword });
export const newPasswordForm = object({ password: newPassword });

export const codeForm = object({
  code: string()
    .transform((value) => value.normalize('NFKC').replace(/[\s.-]/g, ''))
    .required('Enter the code from the e-mail.')
    .matches(/^\d{6}$/, 'The code has six digits.'),
});
