/** The tables that a client reaches directly: `[the owner's role, their row, a change that they may make]`. */
export const ownedTables = ({ candidate, draftJob }) => ({
  'public.users': ['candidate', { id: candidate.id }, { name: candidate.name }],
  'public.candidate_profiles': ['candidate', { user_id: candidate.id }, { headline: 'Changed' }],
  'public.jobs': ['recruiter', { id: draftJob.id }, { title: 'Changed' }],
});

/** No client has any right on these. They are reached through SQL functions. */
export const closedTables = `
  public.application_history public.applications public.assessment_attempts public.assessment_invites
  public.assessments public.attempt_answers public.interview_requests public.interview_slots
  public.interview_takes public.late_answers public.question_sets public.referrals public.video_responses
  private.allowance_use private.attempt_takeovers private.fit_drafts private.identity_checks
  private.job_listings private.pool_entries private.resume_readings private.stage_counts
  private.stored_analyses private.tasks private.worker_heartbeat
`
  .trim()
  .split(/\s+/);

/** Each bucket's `[roles that read it, a folder with a file in it]`. Nobody may replace or remove that file. */
export const bucketRules = ({ candidate, guest }) => ({
  resumes: ['candidate recruiter', candidate.id],
  videos: ['candidate recruiter', candidate.id],
  'answer-audio': ['recruiter', guest.attemptId],
  'identity-photos': ['recruiter', guest.attemptId],
  'face-weights': ['', ''],
});
