import { canRefer } from '../domain/referrals';

const SHARED = ['Settings', 'Privacy'];
const CANDIDATE = ['JobDetail', 'ApplicationTimeline', 'ProfileEditor', 'IntroRecorder', 'InterviewRecorder'];
const RECRUITER = [
  'RecruiterJobs',
  'JobEditor',
  'CandidateDetail',
  'AssessmentWizard',
  'AssessmentPreview',
  'AssessmentInvites',
  'AttemptDetail',
  'SlotEditor',
  'ResumeInsights',
];

/**
 * The screens that exist in a state, the opening one first; null until the account has been read.
 * Guest screens sit above this stack, so they exist in every state.
 */
export function stackFor({ userId, isRecovery, account }) {
  if (!userId) return ['Welcome', 'SignIn', 'SignUp', 'CodeSignIn', 'OpenLink', 'Privacy'];
  if (isRecovery) return ['NewPassword'];
  if (account === undefined) return null;
  if (account === null) return ['FirstUse'];
  if (account.deletion_requested_at) return ['DeletionPending'];
  if (account.role === 'candidate') return ['Tabs', ...CANDIDATE, ...SHARED];
  return ['Tabs', ...RECRUITER, ...(canRefer(account) ? ['ReferEarn'] : []), ...SHARED];
}
