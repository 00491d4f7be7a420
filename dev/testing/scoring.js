import { newAssessment } from './assessments.js';
import { sql } from './database.js';
import { startGuest } from './guests.js';
import { withHeldTask } from './heldTask.js';
import { workUntil } from './worker.js';

const questionId = (place) => `q${String(place).padStart(2, '0')}`;

/** A guest who has answered, but not submitted. `entries` are `[question, text or audio bytes]` pairs. */
async function giveAnswers(recruiter, entries) {
  const questions = entries.map(([question], place) => ({ ...question, id: questionId(place) }));
  const guest = await startGuest((await newAssessment(recruiter, { questions })).token);
  const drafts = entries.map(([, value], place) => ({ questionId: questionId(place), value }));
  const isTyped = ({ value }) => typeof value === 'string';
  const refused = (await guest.save(drafts.filter(isTyped))).results.find(
    ({ outcome }) => outcome === 'refused',
  );
  if (refused) throw new Error(refused.message);
  for (const draft of drafts) if (!isTyped(draft)) await guest.speak(draft.questionId, draft.value);
  return guest;
}

export async function submitAnswers(recruiter, entries) {
  const guest = await giveAnswers(recruiter, entries);
  await guest.submit();
  return guest;
}

/** Submits answers, and gives `work` the attempt's id and its scoring task to run itself. */
export async function withHeldScoring(recruiter, entries, work) {
  const { attemptId, submit } = await giveAnswers(recruiter, entries);
  return withHeldTask('score-answer', { action: 'score', attemptId }, async (task) => {
    await submit();
    await sql('select public.queue_open_answers()');
    return work(attemptId, task);
  });
}

export const answersOf = (attemptId) =>
  sql(
    'select *, suggested_score::float as score from attempt_answers where attempt_id = $1 order by question_id',
    [attemptId],
  );

/** The attempt's answers, once the worker has scored them all. */
export const scoredAnswers = (attemptId, timeoutMs) =>
  workUntil(async () => {
    const answers = await answersOf(attemptId);
    const isSettled = (answer) => !answer.is_answered || ['done', 'failed'].includes(answer.score_status);
    return answers.every(isSettled) && answers;
  }, timeoutMs);
