import { object, string } from 'yup';
import { readGuestLink } from './guestLink';
import { emailField, nameField } from './personFields';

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

export const accountForm = object({
  role: string().required('Choose one to go on.'),
  name: nameField(),
  employerName: string().when('role', {
    is: 'recruiter',
    then: () => nameField('Enter the employer that you hire for.'),
  }),
});

export const pastedLinkForm = object({
  link: string()
    .required('Paste the link from your invitation.')
    .test(
      'link',
      'This is not a whole assessment link. Copy it again, up to its last character.',
      (link) => !link || Boolean(readGuestLink(link)),
    ),
});
