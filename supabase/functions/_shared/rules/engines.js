export const BUILT_IN_ENGINE = 'built-in';
export const ANALYSIS_FAILURE_CODE = 'analysis_unavailable';
export const NO_SPEECH = 'No speech detected';

const MODEL_PREFIX = 'model:';

/** How a result records that the operator's model made it. */
export const modelEngine = (model) => `${MODEL_PREFIX}${model}`;

/** The model that an engine names, or null for any other engine. */
export const modelOf = (engine) =>
  engine.startsWith(MODEL_PREFIX) ? engine.slice(MODEL_PREFIX.length) : null;
