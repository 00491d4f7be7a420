import { ANALYSIS_FAILURE_CODE, modelOf } from '../../supabase/functions/_shared/rules/engines';

export { NO_SPEECH } from '../../supabase/functions/_shared/rules/engines';

export const ANALYSIS_UNAVAILABLE = 'Analysis unavailable, retry';

/** Such an error's message is the cause, to show under ANALYSIS_UNAVAILABLE. */
export const isAnalysisFailure = (error) => error?.code === ANALYSIS_FAILURE_CODE;

/** "the built-in engine", "the model llama3" */
export function engineInWords(engine) {
  if (modelOf(engine)) return `the model ${modelOf(engine)}`;
  return engine === 'answer-key' ? 'the answer key' : 'the built-in engine';
}
