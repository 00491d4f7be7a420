import { AppError } from '../rules/appError.js';
import { ANALYSIS_FAILURE_CODE } from '../rules/engines.js';

/** `cause` is the sentence that the app shows under "Analysis unavailable, retry". */
export const unavailable = (cause) => new AppError(ANALYSIS_FAILURE_CODE, cause, 502);

export const badReply = (fault) => unavailable(`The model’s reply ${fault}.`);

/** Why an analysis failed. Any other error is thrown on, so that the worker tries the task again. */
export function causeOf(error) {
  if (error.code !== ANALYSIS_FAILURE_CODE) throw error;
  return error.message;
}
