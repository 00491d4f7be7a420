function delayFetchCalls(maxDelayMs) {
  // Sentry takes `fetch` from an iframe that it then removes, whose timers never fire.
  if (window !== window.top) return;
  const { fetch: originalFetch, setTimeout: originalSetTimeout } = window;
  const waitRandomly = () =>
    new Promise((resolve) => originalSetTimeout(resolve, Math.random() * maxDelayMs));
  window.fetch = async (...args) => {
    await waitRandomly();
    return originalFetch(...args).finally(waitRandomly);
  };
}

/** Delays each request and each response by up to NETWORK_JITTER_MS, if it is set, to expose races. */
export async function addNetworkJitter(context) {
  const maxDelayMs = Number(process.env.NETWORK_JITTER_MS);
  if (maxDelayMs) await context.addInitScript(delayFetchCalls, maxDelayMs);
}
