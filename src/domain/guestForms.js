import { object } from 'yup';
import { emailField, nameField } from './personFields';

export const entrySchema = ({ isShared }) =>
  object({ name: nameField(), ...(isShared && { email: emailField() }) }).noUnknown();

export const returningSchema = (usedEmails) =>
  object({
    email: emailField().test(
      'used-here',
      'That is not the e-mail used on this device.',
      (email) => !email || usedEmails.includes(email),
    ),
  });
