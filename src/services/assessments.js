import { callFunction, callSql } from './client';

const GENERATE_TIMEOUT_MS = 90_000;

export const listAssessments = (offset) => callSql('list_assessments', { p_offset: offset });

export const readAssessment = (id) => callSql('read_assessment', { p_id: id });

export const saveAssessment = (assessment) =>
  callSql('save_assessment', {
    p_id: assessment.id,
    p_job_id: assessment.jobId,
    p_role_title: assessment.roleTitle,
    p_title: assessment.title,
    p_time_limit_min: assessment.timeLimitMin,
    p_mode: assessment.mode,
    p_expires_at: assessment.expiresAt,
    p_questions: assessment.questions,
  });

export const closeAssessment = (id) => callSql('close_assessment', { p_id: id });

export const revokeSharedLink = (id) => callSql('revoke_shared_link', { p_id: id });

export const generateQuestions = (request) =>
  callFunction('questions', { action: 'generate', ...request }, { timeoutMs: GENERATE_TIMEOUT_MS });
