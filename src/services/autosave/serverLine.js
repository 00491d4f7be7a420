const SLOW_AFTER_MS = 2500;

/** Makes an attempt's calls, and reads from every reply the time, the receipt and how the connection is. */
export function createServerLine({ token, key, call, timers, countdown, state, update, onReceipt }) {
  let latestMs = 0;

  function hear(reply, sentAt) {
    const isLatest = Date.parse(reply.serverTime) >= latestMs;
    if (isLatest) {
      latestMs = Date.parse(reply.serverTime);
      countdown.correct(reply, sentAt);
      update({ deadline: reply.deadline });
    }
    if (reply.receipt && (isLatest || !state().receipt)) onReceipt(reply.receipt);
    update({ fault: null, isSlow: false, isSubmitUnconfirmed: false });
  }

  return async function ask(action, input, file) {
    const [sentAt, heardBefore] = [countdown.readClocks(), latestMs];
    // A call that a later one has overtaken says nothing about the connection.
    const report = (change) => latestMs === heardBefore && update(change);
    const slow = file ? null : timers.setTimeout(() => report({ isSlow: true }), SLOW_AFTER_MS);
    try {
      const reply = await call({ action, token, key, ...input }, file);
      if (!state().isClosed) hear(reply, sentAt);
      return reply;
    } catch (error) {
      if (error.isRetryable) report({ fault: error });
      throw error;
    } finally {
      timers.clearTimeout(slow);
    }
  };
}
