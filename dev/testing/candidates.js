import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DOCUMENT_TYPES } from '../../supabase/functions/_shared/rules/documents.js';
import { newCandidate, newRecruiter } from './accounts.js';
import { must } from './calls.js';
import { sql } from './database.js';
import { pdfOf, resumeLines } from './documents.js';
import { newJob } from './jobs.js';

const WEEK_MS = 7 * 24 * 3_600_000;
const QUESTIONS = [
  'What drew you to this role?',
  'Describe a time you disagreed with a design. What did you do?',
];
const PROFILE = {
  headline: 'Frontend developer',
  skills: ['React', 'CSS', 'JavaScript'],
  experience_years: 4,
  education_level: 'bachelor',
  location: 'Berlin',
};

async function upload(candidate, bucket, extension, bytes, contentType) {
  const key = `${candidate.id}/${randomUUID()}.${extension}`;
  await must(candidate.client.storage.from(bucket).upload(key, bytes, { contentType }));
  return key;
}

/** The default is four seconds of a drawn figure with a synthetic voice. */
const uploadVideo = (
  candidate,
  { bytes = readFileSync('dev/media/sample-recording.mp4'), type = 'video/mp4' } = {},
) => upload(candidate, 'videos', type.split('/')[1], bytes, type);

export async function giveResume(candidate, { bytes, name = 'resume.pdf' } = {}) {
  const extension = name.split('.').pop();
  const content = bytes ?? (await pdfOf(resumeLines({ name: candidate.name })));
  const key = await upload(candidate, 'resumes', extension, content, DOCUMENT_TYPES[extension]);
  await must(candidate.client.rpc('save_resume', { p_key: key, p_name: name }));
  return key;
}

export async function giveIntro(candidate, { durationSec = 4, ...video } = {}) {
  const key = await uploadVideo(candidate, video);
  await must(candidate.client.rpc('save_intro_video', { p_key: key, p_duration_sec: durationSec }));
  return key;
}

export const fillProfile = (candidate, profile) =>
  must(
    candidate.client.from('candidate_profiles').update(profile).eq('user_id', candidate.id).select().single(),
  );

/** A candidate who is ready to apply. `resume: false` or `video: false` leaves that file out. */
export async function newApplicant({ profile, resume, video, ...fields } = {}) {
  const candidate = await newCandidate(fields);
  const [resumeKey, introVideoKey] = await Promise.all([
    resume === false ? null : giveResume(candidate, resume),
    video === false ? null : giveIntro(candidate, video),
    fillProfile(candidate, { ...PROFILE, ...profile }),
  ]);
  return { ...candidate, resumeKey, introVideoKey };
}

export const applyTo = (candidate, jobId) => must(candidate.client.rpc('apply_to_job', { p_job_id: jobId }));

/** A request on its own, without the stage move that a recruiter makes. */
export async function requestInterview(
  applicationId,
  { questions = QUESTIONS, dueAt = new Date(Date.now() + WEEK_MS) } = {},
) {
  const [request] = await sql(
    'insert into interview_requests (application_id, questions, due_at) values ($1, $2, $3) returning *',
    [applicationId, questions, dueAt],
  );
  return request;
}

export async function answerQuestion(
  candidate,
  requestId,
  index,
  { durationSec = 4, wasInterrupted = false, ...video } = {},
) {
  const key = await uploadVideo(candidate, video);
  await must(
    candidate.client.rpc('save_interview_answer', {
      p_request_id: requestId,
      p_question_index: index,
      p_key: key,
      p_duration_sec: durationSec,
      p_was_interrupted: wasInterrupted,
    }),
  );
  return key;
}

export async function answerInterview(candidate, requestId, video) {
  const { questions } = await must(candidate.client.rpc('own_interview', { p_request_id: requestId }));
  for (const [index, { hasArrived }] of questions.entries()) {
    if (!hasArrived) await answerQuestion(candidate, requestId, index, video);
  }
  await must(candidate.client.rpc('submit_interview', { p_request_id: requestId }));
}

/** A recruiter's open job, and a candidate who has applied to it. */
export async function newApplication(applicantFields) {
  const [recruiter, candidate] = await Promise.all([newRecruiter(), newApplicant(applicantFields)]);
  const job = await newJob(recruiter);
  return { recruiter, candidate, job, application: await applyTo(candidate, job.id) };
}
