import { formatMoment } from '../utils/time';
import { guestLinkFor } from './guestLink';
import { composeMessageBody } from './messageBody';

const BADGES = {
  sent: { label: 'Sent', tone: 'text' },
  started: { label: 'Started', tone: 'info' },
  submitted: { label: 'Submitted', tone: 'good' },
  expired: { label: 'Expired', tone: 'bad' },
};

export const inviteBadge = ({ status }) => BADGES[status];

export const inviteDetails = ({ name, email, extra_minutes, revoked_at }) =>
  [name && email, extra_minutes > 0 && `${extra_minutes} min extra`, revoked_at && 'Revoked']
    .filter(Boolean)
    .join(' · ');

export const inviteMessage = ({ invite, assessment, recruiter, webOrigin }) => ({
  to: invite.email,
  subject: `${assessment.title}: an invitation from ${recruiter.employer_name}`,
  body: composeMessageBody(invite.name, recruiter, [
    `Here is your personal link to “${assessment.title}”. It works on a phone or computer, with no account:\n${guestLinkFor(webOrigin, invite.token)}`,
    `Start by ${formatMoment(assessment.expires_at)}. From then you have ${assessment.time_limit_min + invite.extra_minutes} minutes, and the clock does not pause.`,
    assessment.mode === 'verified' && 'You will be asked for a selfie and a photo of your ID first.',
  ]),
});
