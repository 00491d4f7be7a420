import { AppError } from '../rules/appError.js';
import { callSql } from '../supabase.js';
import { numberSetting } from './settings.js';

const LIMIT_SETTINGS = { general: 'AI_DAILY_ALLOWANCE', answers: 'AI_DAILY_ANSWER_ALLOWANCE' };

const ALLOWANCE_SPENT = 'allowance_spent';
const LOOK_AGAIN_SEC = 900;

/** Counts one use against the owner's day, or refuses. */
export async function spendAllowance(ownerId, kind = 'general') {
  const limit = numberSetting(LIMIT_SETTINGS[kind]);
  if (await callSql('spend_allowance', { p_owner_id: ownerId, p_kind: kind, p_limit: limit })) return;
  throw new AppError(
    ALLOWANCE_SPENT,
    `You have reached today’s limit of ${limit} for AI help. It renews at midnight UTC.`,
    429,
  );
}

/** For queued work: past the allowance a task waits, where a person would be refused. */
export function waitPastAllowance(error) {
  if (error.code !== ALLOWANCE_SPENT) throw error;
  return { waitSec: LOOK_AGAIN_SEC };
}
