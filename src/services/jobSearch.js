import { callFunction, callSql } from './client';

export const searchJobs = (filters, after) => callSql('search_jobs', { p_filters: filters, p_after: after });

export const readJobDetail = (jobId) => callSql('job_detail', { p_job_id: jobId });

export const findCity = async (position) =>
  (await callFunction('places', { action: 'cityAt', ...position })).city;
