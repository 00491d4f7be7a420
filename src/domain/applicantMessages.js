import { accountPaths } from '../config/routes';
import { formatMoment } from '../utils/time';
import { countOf } from '../utils/words';
import { guestLinkFor } from './guestLink';
import { composeMessageBody } from './messageBody';

const letter = ({ applicant, recruiter }, subject, paragraphs) => ({
  to: applicant.email,
  subject: `${subject}: ${applicant.job_title} at ${recruiter.employer_name}`,
  body: composeMessageBody(applicant.name, recruiter, paragraphs),
});

/** `parties` is `{ applicant, recruiter, webOrigin }`. */
export const interviewMessage = (parties, interview) =>
  letter(parties, 'Video interview', [
    `Thank you for applying. We would like to hear more from you in a video interview of ${countOf(interview.questions.length, 'question')}. Record it whenever suits you, by ${formatMoment(interview.due_at)}.`,
    `You will find it under Invitations in Foothold:\n${parties.webOrigin}/${accountPaths.CandidateDashboard}`,
  ]);

export const assessmentMessage = (parties, invite) =>
  letter(parties, 'Skills assessment', [
    `We would like you to take “${invite.title}”. You have ${invite.time_limit_min} minutes once you start, and can start until ${formatMoment(invite.expires_at)}.`,
    invite.mode === 'verified' && 'It begins with a face check, so have a photo ID at hand.',
    `You will find it under Invitations in Foothold, or open your personal link:\n${guestLinkFor(parties.webOrigin, invite.token)}`,
  ]);
