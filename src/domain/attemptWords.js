import { countOf } from '../utils/words';

export const minutesTaken = ({ started_at, submitted_at }) =>
  Math.max(1, Math.round((new Date(submitted_at) - new Date(started_at)) / 60_000));

export const timeLeftInWords = ({ seconds_left }) =>
  seconds_left > 0 ? `${Math.ceil(seconds_left / 60)} min left` : 'Time is up';

/** What the recruiter still has to do with an attempt's answers. */
export const waitingOn = ({ to_score_count, late_count }) =>
  [
    to_score_count > 0 && `${countOf(to_score_count, 'answer')} to score`,
    late_count > 0 && countOf(late_count, 'late answer'),
  ].filter(Boolean);

/** Where an attempt stands, in a few words: what it waits for, or else how it ended. */
export function attemptInWords(attempt) {
  if (!attempt.submitted_at)
    return `${attempt.answered_count} of ${attempt.question_count} · ${timeLeftInWords(attempt)}`;
  const notes = waitingOn(attempt);
  if (notes.length) return notes.join(' · ');
  return attempt.timed_out ? 'Submitted at time limit' : `Submitted · ${minutesTaken(attempt)} min`;
}
