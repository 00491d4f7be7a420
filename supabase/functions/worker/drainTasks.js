import { callInternal, callSql } from '../_shared/supabase.js';

const LEASE_NEW_TASKS_FOR_MS = 5000;

async function performTask({ id, lease, function_name: functionName, input }) {
  const held = { p_id: id, p_lease: lease };
  try {
    const { waitSec } = await callInternal(functionName, input);
    await (waitSec
      ? callSql('postpone_task', { ...held, p_wait_sec: waitSec })
      : callSql('finish_task', held));
  } catch (error) {
    console.error(`Task ${id} for ${functionName} failed: ${error.context?.status ?? error.message}`);
    await callSql('postpone_task', held);
  }
}

/** Runs the tasks that are due. Each one that ends makes room for the next. */
export async function drainTasks(stopAt = Date.now() + LEASE_NEW_TASKS_FOR_MS) {
  if (Date.now() > stopAt) return;
  const { tasks } = await callSql('lease_tasks');
  await Promise.all(tasks.map((task) => performTask(task).then(() => drainTasks(stopAt))));
}
