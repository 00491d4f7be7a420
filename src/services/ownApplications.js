import { callSql } from './client';

export const applyToJob = (jobId) => callSql('apply_to_job', { p_job_id: jobId });

export const readCandidateDashboard = () => callSql('candidate_dashboard');

export const listOwnApplications = (stage, after) =>
  callSql('own_applications', { p_stage: stage, p_after: after });

export const readTimeline = (applicationId) =>
  callSql('application_timeline', { p_application_id: applicationId });
