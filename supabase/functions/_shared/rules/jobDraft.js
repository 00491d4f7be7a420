import { MAX_KEY_POINT_CHARS } from './documents.js';
import { JOB_LIMITS } from './jobLimits.js';

const { minTitleChars, maxTitleChars } = JOB_LIMITS;
const TITLE_RULE = `The title needs ${minTitleChars}–${maxTitleChars} characters.`;

/** AI Draft's input, for the form and the function alike. Each passes its own copy of yup. */
export const jobDraftRules = ({ object, string }) =>
  object({
    title: string().trim().required(TITLE_RULE).min(minTitleChars, TITLE_RULE).max(maxTitleChars, TITLE_RULE),
    keyPoints: string()
      .trim()
      .required('Give at least one key point.')
      .max(MAX_KEY_POINT_CHARS, `Keep the key points within ${MAX_KEY_POINT_CHARS} characters.`),
  });
