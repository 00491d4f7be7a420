import { object, string } from 'yup';
import { readGuestLink } from './guestLink';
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

export const pastedLinkForm = object({
  link: string()
    .required('Paste the link from your invitation.')
    .test(
      'link',
      'This is not a whole assessment link. Copy it again, up to its last character.',
      (link) => !link || Boolean(readGuestLink(link)),
    ),
});
