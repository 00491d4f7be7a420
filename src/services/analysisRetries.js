import { callSql } from './client';

export const retryVideoAnalysis = (videoId) => callSql('retry_video_analysis', { p_video_id: videoId });

export const retryAnswerScoring = ({ attemptId, questionId }) =>
  callSql('retry_answer_scoring', { p_attempt_id: attemptId, p_question_id: questionId });
