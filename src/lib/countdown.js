// The wall and steady clocks may diverge by this much without counting as a suspension.
const DRIFT_TOLERANCE_MS = 1000;

/**
 * Time left until a server's deadline, counted on the steady clock. That clock stops while a phone
 * sleeps and starts again with the app, so with no server the wall clock may fill those gaps as a guess.
 * `onChange({ isTimeUp, isGuess })` is called at zero and after every correction.
 */
export function createCountdown(timers, onChange) {
  let [deadlineMs, offsetMs, isGuess] = [Infinity, 0, true];
  let alarm = null;
  let isInBackground = false;
  // Server time minus wall time, taken before a suspension that is not yet counted. Otherwise null.
  let baselineWallOffsetMs = null;

  const getDriftMs = () => timers.wallNow() - timers.steadyNow();
  const getWallOffsetMs = () => offsetMs - getDriftMs();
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

    /** Call this when sending a request, and pass the result to `correct` with the reply. */
    readClocks: () => ({ steadyMs: timers.steadyNow(), driftMs: getDriftMs() }),

    /** The server read its clock between `sentAt` and now, so a slow reply cannot spoil a good offset. */
    correct({ serverTime, deadline }, sentAt) {
      // A reply that may predate a suspension must neither replace a guess nor move the baseline.
      const spansSuspension = getDriftMs() - sentAt.driftMs > DRIFT_TOLERANCE_MS;
      if (spansSuspension && isGuess && deadlineMs < Infinity) return;
      const minOffsetMs = Date.parse(serverTime) - timers.steadyNow();
      const maxOffsetMs = Date.parse(serverTime) - sentAt.steadyMs;
      offsetMs = isGuess || offsetMs > maxOffsetMs ? minOffsetMs : Math.max(offsetMs, minOffsetMs);
      [deadlineMs, isGuess] = [Date.parse(deadline), false];
      if (baselineWallOffsetMs !== null && !spansSuspension) baselineWallOffsetMs = getWallOffsetMs();
      report();
    },

    sleep() {
      isInBackground = true;
      baselineWallOffsetMs ??= getWallOffsetMs();
    },

    /** Once `pendingSync` resolves, counts the suspended time that no reply has accounted for. */
    async wake(pendingSync) {
      isInBackground = false;
      await pendingSync;
      if (baselineWallOffsetMs === null) return;
      const gapMs = baselineWallOffsetMs - getWallOffsetMs();
      if (gapMs > DRIFT_TOLERANCE_MS) guessGap(gapMs);
      // The app may have returned to the background while the request was pending.
      baselineWallOffsetMs = isInBackground ? getWallOffsetMs() : null;
    },

    reading: () => ({ leftMs: msLeft(), wallMs: timers.wallNow() }),

    restore({ leftMs, wallMs }) {
      [deadlineMs, offsetMs] = [timers.steadyNow() + leftMs, 0];
      guessGap(timers.wallNow() - wallMs);
    },
  };
}
