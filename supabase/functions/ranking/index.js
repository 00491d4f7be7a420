import { analyse, currentEngine } from '../_shared/ai/analyse.js';
import { poolRefining, poolScoring, RANKING_VERSION } from '../_shared/ai/ranking/rankingJobs.js';
import { requireSwitchedOn } from '../_shared/ai/settings.js';
import { BUILT_IN_ENGINE } from '../_shared/rules/engines.js';
import { STAGES } from '../_shared/rules/stages.js';
import { serveActions } from '../_shared/serveActions.js';
import { callSql } from '../_shared/supabase.js';
import { uuidField } from '../_shared/uuidField.js';
import { array, number, object, string } from '../_shared/yup.js';

// As many of the longest resumes as fit well inside one call's CPU and memory.
const SCORED_PER_CALL = 1000;
const REFINED_BY_MODEL = 20;

/** Scores what is out of date in the filtered pool. While it replies with a `next`, call again with that as `after`. */
async function rankPool({ input, user }) {
  requireSwitchedOn();
  const engine = currentEngine();
  const pool = { p_recruiter_id: user.id, p_filters: input.filters };

  async function analyseAndStore(job, batch) {
    if (batch.applicants.length === 0) return;
    await callSql('store_fits', { p_recruiter_id: user.id, p_result: await analyse(job, user.id, batch) });
  }

  const batch = await callSql('applicants_to_score', {
    ...pool,
    p_method: `${RANKING_VERSION} ${engine}`,
    p_limit: SCORED_PER_CALL,
    p_after_id: input.after,
  });
  await analyseAndStore(poolScoring, batch);
  if (batch.applicants.length === SCORED_PER_CALL) return { next: batch.applicants.at(-1).id };

  if (engine !== BUILT_IN_ENGINE) {
    const best = await callSql('applicants_to_refine', {
      ...pool,
      p_engine: engine,
      p_limit: REFINED_BY_MODEL,
    });
    await analyseAndStore(poolRefining, best);
  }
  return { next: null };
}

const filters = object({
  jobId: uuidField.required('Choose a job to rank for.'),
  stage: string().oneOf(STAGES),
  search: string(),
  searchedSkill: string(),
  skills: array(string().required()),
  minYears: number().min(0),
});

serveActions({
  rank: {
    caller: 'recruiter',
    input: object({ filters: filters.required(), after: uuidField.nullable() }),
    run: rankPool,
  },
});
