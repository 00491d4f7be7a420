import { MAX_KEY_POINT_CHARS } from './documents.js';
import { JOB_LIMITS, TITLE_LENGTH_MESSAGE } from './jobLimits.js';

const { minTitleChars, maxTitleChars } = JOB_LIMITS;

/** AI Draft's input, for the form and the function alike. Each passes its own copy of yup. */
export const jobDraftRules = ({ object, string }) =>
  object({
    title: string()
      .trim()
      .required(TITLE_LENGTH_MESSAGE)
      .min(minTitleChars, TITLE_LENGTH_MESSAGE)
      .max(maxTitleChars, TITLE_LENGTH_MESSAGE),
    keyPoints: string()
      .trim()
      .required('Give at least one key point.')
      .max(MAX_KEY_POINT_CHARS, `Keep the key points within ${MAX_KEY_POINT_CHARS} characters.`),
  });
