import { fourQuestions } from '../../../dev/testing/assessments.js';

const DAY_MS = 86_400_000;
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
const names = (list) => list.trim().split(/\s+/);

/** Only the secret key may call these. */
export const serverOnlyFunctions = names(`
  account_files_to_purge answers_to_score applicants_to_refine applicants_to_score attach_identity_photo
  close_overdue_attempts connect_worker fail_video_analysis finish_task guest_announce_audio
  guest_announce_photo guest_attach_audio guest_audio_key guest_files_to_purge guest_open guest_resume
  guest_save guest_set_deletion guest_start guest_take_over identity_photo_keys lease_tasks move_stage
  postpone_task purge_account purge_guest queue_open_answers record_face_finding save_answer_score
  save_resume_reading save_video_analysis send_assessment spend_allowance store_analysis store_fits
  stored_analysis sweep unread_resume video_to_analyse worker_health
`);

/** These act on the caller's own data, whoever in these roles calls them: `[roles, arguments]`. */
export const selfServiceFunctions = (round) => ({
  ping: ['candidate recruiter'],
  open_account: ['candidate recruiter', { p_role: 'candidate', p_name: 'Anyone' }],
  request_account_deletion: ['candidate recruiter'],
  cancel_account_deletion: ['candidate recruiter'],

  candidate_dashboard: ['candidate'],
  own_applications: ['candidate'],
  search_jobs: ['candidate'],
  job_detail: ['candidate', { p_job_id: round.job.id }],
  apply_to_job: ['candidate', { p_job_id: round.job.id }],

  assessments_to_send: ['recruiter', { p_job_id: round.job.id }],
  calendar_busy_days: ['recruiter', { p_midnights: [inDays(0), inDays(2)] }],
  calendar_day: ['recruiter', { p_from: inDays(0.5), p_to: inDays(1.5) }],
  candidate_pool: ['recruiter', { p_filters: { jobId: round.job.id } }],
  invite_referral: ['recruiter', { p_email: 'someone@example.test' }],
  job_choices: ['recruiter'],
  job_postings: ['recruiter', { p_status: 'open' }],
  list_assessments: ['recruiter'],
  read_referrals: ['recruiter'],
  recruiter_dashboard: ['recruiter', { p_day_start: inDays(0.5), p_day_end: inDays(1.5) }],
  slot_clashes: ['recruiter', { p_id: round.job.id, p_starts_at: inDays(1), p_duration_min: 60 }],
});

/** These name a row or a file, and only its owner gets past: `[the owner's role, arguments]`. */
export function ownerOnlyFunctions(round) {
  const application = { p_application_id: round.application.id };
  const assessment = { p_assessment_id: round.assessment.id };
  const attempt = { p_attempt_id: round.guest.attemptId };
  const interview = { p_request_id: round.interview.id };
  const video = { p_key: round.candidate.introVideoKey, p_duration_sec: 4 };
  const slot = { p_type: 'live', p_starts_at: inDays(3), p_duration_min: 30, p_place: 'Room 2' };
  const edited = {
    p_title: 'Edited',
    p_time_limit_min: 5,
    p_mode: 'open',
    p_expires_at: inDays(3),
    p_job_id: round.job.id,
  };
  return {
    application_timeline: ['candidate', application],
    own_interview: ['candidate', interview],
    count_interview_takes: ['candidate', { ...interview, p_question_index: 0, p_started: 1, p_finished: 1 }],
    save_interview_answer: ['candidate', { ...interview, ...video, p_question_index: 0 }],
    submit_interview: ['candidate', interview],
    save_intro_video: ['candidate', video],
    save_resume: ['candidate', { p_key: round.candidate.resumeKey, p_name: 'resume.pdf' }],

    read_applicant: ['recruiter', application],
    retry_video_analysis: ['recruiter', { p_video_id: round.videoId }],
    delete_draft_job: ['recruiter', { p_id: round.draftJob.id }],
    slot_applicant: ['recruiter', application],
    read_slot: ['recruiter', { p_id: round.slotId }],
    save_slot: ['recruiter', { p_id: round.slotId, ...application, ...slot }],
    end_slot: ['recruiter', { p_id: round.slotId, p_status: 'cancelled' }],

    read_attempt: ['recruiter', { p_id: round.guest.attemptId }],
    add_attempt_time: ['recruiter', { ...attempt, p_minutes: 5 }],
    correct_answer_key: ['recruiter', { ...attempt, p_question_id: 'choice', p_correct: [0] }],
    score_by_hand: ['recruiter', { ...attempt, p_question_id: 'written', p_score: 1 }],
    retry_answer_scoring: ['recruiter', { ...attempt, p_question_id: 'spoken' }],
    decide_late_answer: ['recruiter', { p_id: round.lateAnswerId, p_accepted: false }],
    read_identity_check: ['recruiter', attempt],
    decide_identity: ['recruiter', { ...attempt, p_is_same_person: true }],

    read_assessment: ['recruiter', { p_id: round.assessment.id }],
    list_results: ['recruiter', assessment],
    export_results: ['recruiter', assessment],
    list_invites: ['recruiter', assessment],
    export_invites: ['recruiter', assessment],
    invite_guests: ['recruiter', { ...assessment, p_people: [{ email: 'someone@example.test' }] }],
    invite_again: ['recruiter', { p_id: round.guestInvite.id }],
    set_extra_time: ['recruiter', { p_id: round.guestInvite.id, p_minutes: 5 }],
    revoke_invite: ['recruiter', { p_id: round.guestInvite.id }],
    save_assessment: ['recruiter', { p_id: round.assessment.id, ...edited, p_questions: fourQuestions }],
    revoke_shared_link: ['recruiter', { p_id: round.assessment.id }],
    close_assessment: ['recruiter', { p_id: round.assessment.id }],
  };
}
