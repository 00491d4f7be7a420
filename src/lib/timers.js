/** The real timers, for code that takes its timers as an input. `steadyNow` ignores the wall clock. */
export const systemTimers = {
  setTimeout: (work, ms) => setTimeout(work, ms),
  clearTimeout: (timer) => clearTimeout(timer),
  steadyNow: () => performance.now(),
  wallNow: () => Date.now(),
};
