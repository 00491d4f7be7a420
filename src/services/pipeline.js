import { callFunction, callSql } from './client';

export const readRecruiterDashboard = (dayStart, dayEnd) =>
  callSql('recruiter_dashboard', { p_day_start: dayStart, p_day_end: dayEnd });

export const readApplicant = (applicationId) =>
  callSql('read_applicant', { p_application_id: applicationId });

export const readAssessmentsToSend = (jobId) => callSql('assessments_to_send', { p_job_id: jobId });

export const moveStage = (move) => callFunction('pipeline', { action: 'move', ...move });

export const sendAssessment = (invite) => callFunction('pipeline', { action: 'sendAssessment', ...invite });
