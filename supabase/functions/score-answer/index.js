import { waitPastAllowance } from '../_shared/ai/allowance.js';
import { causeOf } from '../_shared/ai/failures.js';
import { serveActions } from '../_shared/serveActions.js';
import { callSql, isRateLimitError, RATE_LIMIT_DELAY_SEC } from '../_shared/supabase.js';
import { uuidField } from '../_shared/uuidField.js';
import { object } from '../_shared/yup.js';
import { scoreAnswer } from './scoreAnswer.js';

// One call stays inside a function's CPU allowance and the task's lease. The task comes round for the rest.
const ANSWERS_PER_CALL = 20;
const CHARS_PER_CALL = 50_000;
const START_ANSWERS_FOR_MS = 8000;

async function scoreAttempt(attemptId) {
  const stopAt = Date.now() + START_ANSWERS_FOR_MS;
  const batch = await callSql('answers_to_score', { p_attempt_id: attemptId, p_limit: ANSWERS_PER_CALL });
  let left = batch.pendingCount;
  let charsRead = 0;
  for (const answer of batch.answers) {
    const outcome = await scoreAnswer(batch.recruiterId, answer).then(
      (result) => ({ status: 'done', ...result }),
      (error) => ({ status: 'failed', reason: causeOf(error) }),
    );
    await callSql('save_answer_score', {
      p_attempt_id: attemptId,
      p_fingerprint: answer.fingerprint,
      p_outcome: outcome,
    });
    left -= 1;
    charsRead += answer.value?.length ?? 0;
    if (charsRead >= CHARS_PER_CALL || Date.now() > stopAt) break;
  }
  return left ? { waitSec: 1 } : {};
}

function postponeOnLimit(error) {
  return isRateLimitError(error) ? { waitSec: RATE_LIMIT_DELAY_SEC } : waitPastAllowance(error);
}

serveActions({
  score: {
    caller: 'worker',
    input: object({ attemptId: uuidField.required() }),
    run: ({ input }) => scoreAttempt(input.attemptId).catch(postponeOnLimit),
  },
});
