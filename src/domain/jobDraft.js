import { object, string } from 'yup';
import { MAX_KEY_POINT_CHARS } from './documents';

const TITLE_RULE = 'The title needs 3–120 characters.';

export const jobDraftSchema = object({
  title: string().trim().required(TITLE_RULE).min(3, TITLE_RULE).max(120, TITLE_RULE),
  keyPoints: string()
    .trim()
    .required('Give at least one key point.')
    .max(MAX_KEY_POINT_CHARS, `Keep the key points within ${MAX_KEY_POINT_CHARS} characters.`),
});
