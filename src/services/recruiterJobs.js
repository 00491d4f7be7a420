import { callSql, dataOf, supabase } from './client';

const COLUMNS = {
  id: 'id',
  title: 'title',
  description: 'description',
  skills: 'skills',
  location: 'location',
  remote: 'remote',
  educationLevel: 'education_level',
  salaryMin: 'salary_min',
  salaryMax: 'salary_max',
  salaryPeriod: 'salary_period',
  currency: 'currency',
  status: 'status',
  source: 'source',
};
const AS_FIELDS = Object.entries(COLUMNS)
  .map((names) => names.join(':'))
  .join();

const written = (call) => dataOf(call.select('status, currency').single());

export const listJobChoices = () => callSql('job_choices');

export const listPostings = (status, after) => callSql('job_postings', { p_status: status, p_after: after });

export const readOwnJob = (id) => dataOf(supabase.from('jobs').select(AS_FIELDS).eq('id', id).single());

/** A job saved with no status keeps the one that it has. */
export function saveJob(job) {
  const row = Object.entries(COLUMNS).map(([field, column]) => [column, job[field]]);
  return written(supabase.from('jobs').upsert(Object.fromEntries(row)));
}

export const setJobStatus = ({ id, status }) =>
  written(supabase.from('jobs').update({ status }).eq('id', id));

export const deleteDraftJob = (id) => callSql('delete_draft_job', { p_id: id });
