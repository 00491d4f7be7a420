import { createObservable } from '../../lib/observable.js';

const BEFORE_OPENING = {
  attempt: null,
  receipt: null,
  deadline: null,
  answers: {},
  // Rises when the server's answers replace those on screen.
  edition: 0,
  place: { index: 0, flagged: [] },
  unsent: [],
  uploads: [],
  isSubmitting: false,
  // A cancelled Submit may have reached the server. The next reply shows whether it did.
  isSubmitUnconfirmed: false,
  isWriter: true,
  isTimeUp: false,
  isGuess: false,
  hasLocalCopy: true,
  fault: null,
  isSlow: false,
  isClosed: false,
};

/** All that a screen can know about an attempt. */
export function createAttemptState() {
  const { getSnapshot: state, subscribe, publish } = createObservable(BEFORE_OPENING);
  function update(change) {
    const isNews = Object.entries(change).some(([name, value]) => state()[name] !== value);
    if (isNews) publish({ ...state(), ...change });
  }
  return { state, subscribe, update };
}
