/**
 * Time left until a server's deadline, counted on the steady clock. That clock stops while a phone
 * sleeps and starts again with the app, so with no server the wall clock may fill those gaps as a guess.
 * `onChange({ isTimeUp, isGuess })` is called at zero and after every correction.
 */
export function createCountdown(timers, onChange) {
  let [deadlineMs, offsetMs, isGuess] = [Infinity, 0, true];
  let [alarm, driftAtSleep] = [null, null];

  const drift = () => timers.wallNow() - timers.steadyNow();
  const msLeft = () => Math.max(0, deadlineMs - offsetMs - timers.steadyNow());
  const stop = () => timers.clearTimeout(alarm);

  function report() {
    stop();
    const left = msLeft();
    if (left > 0 && left < Infinity) alarm = timers.setTimeout(report, Math.ceil(left));
    onChange({ isTimeUp: left === 0, isGuess });
  }

  // A wrong wall clock must never be what ends the time.
  function guessGap(gapMs) {
    if (gapMs > 0 && gapMs < msLeft()) offsetMs += gapMs;
    isGuess = true;
    report();
  }

  return {
    msLeft,
    stop,

    /** The server read its clock between `askedAt` and now, so a slow reply cannot spoil a good offset. */
    correct({ serverTime, deadline }, askedAt) {
      const [least, most] = [timers.steadyNow(), askedAt].map((steady) => Date.parse(serverTime) - steady);
      offsetMs = isGuess || offsetMs > most ? least : Math.max(offsetMs, least);
      [deadlineMs, isGuess] = [Date.parse(deadline), false];
      if (driftAtSleep !== null) driftAtSleep = drift();
      report();
    },

    sleep() {
      driftAtSleep ??= drift();
    },

    /** Counts the time asleep that no reply has accounted for. */
    wake() {
      const gapMs = drift() - (driftAtSleep ?? drift());
      driftAtSleep = null;
      if (gapMs > 1000) guessGap(gapMs);
    },

    reading: () => ({ leftMs: msLeft(), wallMs: timers.wallNow() }),

    restore({ leftMs, wallMs }) {
      [deadlineMs, offsetMs] = [timers.steadyNow() + leftMs, 0];
      guessGap(timers.wallNow() - wallMs);
    },
  };
}
