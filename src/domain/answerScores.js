export const chosenOptions = (value) => (value ? value.split(',').map(Number) : []);

/** "3.5 / 5" */
export const outOf = (score, points) => `${Number(Number(score).toFixed(2))} / ${points}`;

/** The points that an answer counts for, or null while it is still to score. */
export const countedScore = (answer) =>
  answer?.is_scorable ? (answer.override_score ?? answer.suggested_score) : 0;

export const isBeingScored = (answer) =>
  Boolean(answer?.is_answered) && (answer.score_status ?? 'pending') === 'pending';

/** Whether a recording was announced and has not arrived. */
export const isAudioAwaited = (answer) =>
  Boolean(answer?.audio_hash) && !answer.audio_key?.endsWith(answer.audio_hash);

export const isChanging = ({ submitted_at, items }) =>
  !submitted_at || items.some(({ answer }) => isBeingScored(answer) || isAudioAwaited(answer));

export function scoreBadge({ question, answer }) {
  const score = countedScore(answer);
  if (score === null) return { label: 'To score', tone: 'gold' };
  const tone = { 0: 'bad', [question.points]: 'good' }[score];
  return { label: outOf(score, question.points), tone };
}
