import { callSql } from './client';

export const listResults = (assessmentId, { filter, search }, offset) =>
  callSql('list_results', {
    p_assessment_id: assessmentId,
    p_filter: filter,
    p_search: search,
    p_offset: offset,
  });

/** Every attempt, with the questions that any of them was given. */
export async function exportResults(assessmentId) {
  const rows = [];
  let page = { next: null };
  do {
    page = await callSql('export_results', { p_assessment_id: assessmentId, p_after: page.next });
    rows.push(...page.rows);
  } while (page.next);
  return { questions: page.questions, rows };
}

export const readAttempt = (attemptId) => callSql('read_attempt', { p_id: attemptId });

export const addAttemptTime = ({ attempt, minutes }) =>
  callSql('add_attempt_time', {
    p_attempt_id: attempt.id,
    p_minutes: minutes,
    p_seen_deadline: attempt.deadline,
  });

export const scoreByHand = ({ attemptId, questionId, score }) =>
  callSql('score_by_hand', { p_attempt_id: attemptId, p_question_id: questionId, p_score: score });

export const decideLateAnswer = ({ id, accepted }) =>
  callSql('decide_late_answer', { p_id: id, p_accepted: accepted });

export const correctAnswerKey = ({ attemptId, questionId, correct }) =>
  callSql('correct_answer_key', { p_attempt_id: attemptId, p_question_id: questionId, p_correct: correct });
