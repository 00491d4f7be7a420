import { pool, sql } from './database.js';
import { workUntil } from './worker.js';

const THE_TASK = 'from private.tasks where function_name = $1 and input = $2';

/**
 * Keeps a task from the shared worker while `work` runs, so that a process with other secrets can run it.
 * The worker skips locked rows, and the lock is the weakest kind, so the app can still queue the task.
 */
export async function withHeldTask(functionName, input, work) {
  const key = [functionName, input];
  const park = () => sql(`select private.enqueue_task($1, $2, null, null, now() + interval '1 hour')`, key);
  const isDue = async () => (await sql(`select ${THE_TASK} and run_after <= now()`, key)).length > 0;
  const queued = () => workUntil(isDue).then(park);

  await park();
  const connection = await pool.connect();
  try {
    await connection.query('begin');
    await connection.query(`select ${THE_TASK} for key share`, key);
    return await work({ input, queued, runIn: (server) => queued().then(() => server.call(input)) });
  } finally {
    await connection.query(`delete ${THE_TASK}`, key);
    await connection.query('commit');
    connection.release();
  }
}
