import { countOf } from '../utils/words';

const WARNINGS = [
  { seconds: 60, tone: 'bad', message: 'Less than 1 minute left' },
  { seconds: 300, tone: 'gold', message: 'Less than 5 minutes left' },
];

/** The most urgent warning that holds with this much time left, if any. */
export const warningAt = (secondsLeft) => WARNINGS.find(({ seconds }) => secondsLeft <= seconds);

/** What to say when the clock goes from one reading to the next, if anything. */
export function warningBetween(secondsBefore, secondsLeft) {
  const warning = warningAt(secondsLeft);
  return secondsLeft > 0 && secondsBefore > warning?.seconds ? warning.message : undefined;
}

/** "12 minutes 5 seconds left" */
export function timeLeftInWords(secondsLeft) {
  const minutes = Math.floor(secondsLeft / 60);
  const seconds = `${countOf(secondsLeft % 60, 'second')} left`;
  return minutes ? `${countOf(minutes, 'minute')} ${seconds}` : seconds;
}
