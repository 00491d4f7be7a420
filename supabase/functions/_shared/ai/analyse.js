import { createHash } from 'node:crypto';
import { BUILT_IN_ENGINE, modelEngine } from '../rules/engines.js';
import { callSql } from '../supabase.js';
import { spendAllowance } from './allowance.js';
import { askModel } from './chat.js';
import { chatEndpoint, requireSwitchedOn } from './settings.js';

/** The engine that a job with a model part gets. */
export function currentEngine() {
  const endpoint = chatEndpoint();
  return endpoint ? modelEngine(endpoint.model) : BUILT_IN_ENGINE;
}

async function refine({ instructions, data, reply, result }, input, draft) {
  const answer = await askModel(chatEndpoint(), {
    instructions,
    data: data ? data(input, draft) : input,
    schema: reply(input, draft),
  });
  return result ? result(answer, draft, input) : { ...draft, ...answer };
}

async function compute(job, ownerId, input, engine) {
  await spendAllowance(ownerId, job.allowance);
  const draft = await job.builtIn(input);
  return { ...(engine === BUILT_IN_ENGINE ? draft : await refine(job.model, input, draft)), engine };
}

/**
 * Runs a job for its owner: the built-in rules first, then the operator's model if there is one.
 * A model that fails ends the call; its result is never swapped for the built-in one.
 *
 * A job is `{ name, version, builtIn(input), model?, stored?, allowance? }`, and its model part is
 * `{ instructions, data?(input, draft), reply(input, draft), result?(reply, draft, input) }`.
 */
export async function analyse(job, ownerId, input) {
  requireSwitchedOn();
  const engine = job.model ? currentEngine() : BUILT_IN_ENGINE;
  if (job.stored === false) return compute(job, ownerId, input, engine);

  const fingerprint = createHash('sha256')
    .update(JSON.stringify([job.name, job.version, engine, input]))
    .digest('hex');
  const place = { p_owner_id: ownerId, p_fingerprint: fingerprint };
  return (
    (await callSql('stored_analysis', place)) ??
    callSql('store_analysis', { ...place, p_result: await compute(job, ownerId, input, engine) })
  );
}
