import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { FORWARD_STAGES } from '../../supabase/functions/_shared/rules/stages.js';
import { invoke, must } from './calls.js';
import { applyTo, newApplicant } from './candidates.js';
import { sql } from './database.js';

export const stageOf = async (applicationId) =>
  (await sql('select stage from applications where id = $1', [applicationId]))[0].stage;

export async function moveStage(recruiter, applicationId, to, { from, ...choices } = {}) {
  const move = { applicationId, from: from ?? (await stageOf(applicationId)), to, ...choices };
  return invoke(recruiter.client, 'pipeline', { action: 'move', ...move });
}

/** Walks an application forward to `stage`, or rejects it. Returns the `interview` and `invite` made on the way. */
export async function advanceTo(recruiter, applicationId, stage, { questions, dueAt, assessmentId } = {}) {
  const after = (reached) => FORWARD_STAGES.indexOf(reached) + 1;
  const steps =
    stage === 'Rejected' ? [stage] : FORWARD_STAGES.slice(after(await stageOf(applicationId)), after(stage));
  const choices = { interview: { questions, dueAt }, assessmentId };
  const made = { interview: null, invite: null };
  for (const step of steps) {
    const { interview, invite } = await moveStage(recruiter, applicationId, step, choices);
    made.interview ??= interview;
    made.invite ??= invite;
  }
  return made;
}

export const sendAssessment = async (recruiter, applicationId, assessmentId) =>
  (await invoke(recruiter.client, 'pipeline', { action: 'sendAssessment', applicationId, assessmentId }))
    .invite;

/** A new candidate who has applied to `job`, with their `applicationId`. `fields` are newApplicant's. */
export async function applicantFor(job, fields) {
  const candidate = await newApplicant({ resume: false, ...fields });
  return { ...candidate, applicationId: (await applyTo(candidate, job.id)).id };
}

export const readDashboard = (recruiter, dayStart = startOfToday(), dayEnd = startOfTomorrow()) =>
  must(recruiter.client.rpc('recruiter_dashboard', { p_day_start: dayStart, p_day_end: dayEnd }));

export const readPool = (recruiter, filters = {}, after = null) =>
  must(recruiter.client.rpc('candidate_pool', { p_filters: filters, p_after: after }));

export const readApplicant = (recruiter, applicationId) =>
  must(recruiter.client.rpc('read_applicant', { p_application_id: applicationId }));

export async function rankPool(recruiter, filters, after = null) {
  const { next } = await invoke(recruiter.client, 'ranking', { action: 'rank', filters, after });
  if (next) await rankPool(recruiter, filters, next);
}
