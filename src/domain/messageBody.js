import { getFirstName } from '../utils/words';

/** A greeting, the truthy `paragraphs` and the recruiter's signature. `recipientName` may be null. */
export function composeMessageBody(recipientName, recruiter, paragraphs) {
  const greeting = recipientName ? `Hello ${getFirstName(recipientName)},` : 'Hello,';
  return [greeting, ...paragraphs, `${recruiter.name}\n${recruiter.employer_name}`]
    .filter(Boolean)
    .join('\n\n');
}
