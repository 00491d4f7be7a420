import { cleanText, MAX_ANSWER_CHARS } from './guestLimits.js';

const byAge = (a, b) => a.writer - b.writer || a.revision - b.revision;

/** The newest of `drafts` for each question, by question id. Of two alike, the later in the list. */
export const newestByQuestion = (drafts) =>
  Object.fromEntries([...drafts].sort(byAge).map((draft) => [draft.questionId, draft]));

/** A draft as the server takes it. Text past the limit stays on the device, and the screen says so. */
export const draftToSend = ({ questionId, revision, value, audioHash, durationSec }) =>
  audioHash
    ? { questionId, revision, audioHash, durationSec }
    : { questionId, revision, value: cleanText(value.slice(0, MAX_ANSWER_CHARS)) };

/**
 * Joins the server's answers with this device's. Those written under `sinceWriter` or later count,
 * because nobody else wrote in between. `unsent` are the ones that the server lacks.
 */
export function mergeAnswers(own, { answers: held, writer }, sinceWriter) {
  const relabel = (answer) => ({ ...answer, writer });
  const counted = Object.values(own).filter((answer) => answer.writer >= sinceWriter);
  const onServer = newestByQuestion(held.map(relabel));
  return {
    answers: newestByQuestion([...held, ...counted].map(relabel)),
    unsent: counted
      .filter(({ questionId, revision }) => revision > (onServer[questionId]?.revision ?? 0))
      .map(relabel),
  };
}
