import { randomInt } from 'node:crypto';
import { must } from './calls.js';

const FRONTEND_JOB = {
  title: 'Frontend Developer',
  description: 'Build the booking screens that clinics rely on every day.',
  skills: ['React', 'CSS', 'GraphQL'],
  location: 'Berlin',
  salary_min: 65_000,
  salary_max: 85_000,
  currency: 'EUR',
  status: 'open',
};

/** Posts a job as `recruiter`, open unless `columns` say otherwise, and returns its row. */
export const newJob = (recruiter, columns) =>
  must(
    recruiter.client
      .from('jobs')
      .insert({ ...FRONTEND_JOB, ...columns })
      .select()
      .single(),
  );

/** A word that no other test's jobs have, to search for. */
export const uniqueWord = () => `Z${randomInt(36 ** 7, 36 ** 8).toString(36)}x`;
