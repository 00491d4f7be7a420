export const isSubmitted = ({ status }) => status === 'submitted';

export const isOpenInterview = (interview) => !isSubmitted(interview) && !interview.cancelled_at;

/** An invite that a rejection or the recruiter has not taken back. */
export const isStandingInvite = (invite) => !invite.revoked_at;

export const hasIdentityCheck = (invite) => (invite.identity_check ?? 'none') !== 'none';
