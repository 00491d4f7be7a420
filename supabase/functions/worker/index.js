import { serveActions } from '../_shared/serveActions.js';
import { callSql } from '../_shared/supabase.js';
import { object } from '../_shared/yup.js';
import { drainTasks } from './drainTasks.js';

async function tick() {
  const closed = await callSql('sweep');
  // The reply does not wait for tasks, so a slow one never delays the next sweep.
  const draining = drainTasks().catch((error) => console.error(`Tasks stopped: ${error.message}`));
  globalThis.EdgeRuntime?.waitUntil(draining);
  return { closed };
}

serveActions({ tick: { caller: 'worker', input: object(), run: tick } });
