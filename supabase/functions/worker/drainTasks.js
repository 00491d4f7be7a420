import { callInternal, callSql, isRateLimitError, RATE_LIMIT_DELAY_SEC } from '../_shared/supabase.js';

const LEASE_NEW_TASKS_FOR_MS = 5000;

/** Resolves to `{ isDone, waitSec, isRateLimited }`. A task that is not done and has no `waitSec` has failed. */
async function invokeTask({ id, function_name: functionName, input }) {
  try {
    const { waitSec } = await callInternal(functionName, input);
    return { isDone: !waitSec, waitSec };
  } catch (error) {
    if (isRateLimitError(error)) return { waitSec: RATE_LIMIT_DELAY_SEC, isRateLimited: true };
    console.error(`Task ${id} for ${functionName} failed: ${error.context?.status ?? error.message}`);
    return {};
  }
}

async function processTask(task, stopAt) {
  const { isDone, waitSec, isRateLimited } = await invokeTask(task);
  const lease = { p_id: task.id, p_lease: task.lease };
  if (isDone) await callSql('finish_task', lease);
  else await callSql('postpone_task', { ...lease, p_wait_sec: waitSec });
  if (!isRateLimited) await drainTasks(stopAt);
}

/** Runs the tasks that are due. Each one that ends makes room for the next. */
export async function drainTasks(stopAt = Date.now() + LEASE_NEW_TASKS_FOR_MS) {
  if (Date.now() > stopAt) return;
  const { tasks } = await callSql('lease_tasks');
  await Promise.all(tasks.map((task) => processTask(task, stopAt)));
}
