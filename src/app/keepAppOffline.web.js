/** Lets a reload with no connection open the app, from the files that this page has already loaded. */
export async function keepAppOffline() {
  // A development server's files change under the same names.
  if (__DEV__) return;
  try {
    await navigator.serviceWorker.register('/offline.js');
    const { active } = await navigator.serviceWorker.ready;
    const handOver = (loaded) => active.postMessage(loaded.getEntries().map(({ name }) => name));
    new PerformanceObserver(handOver).observe({ type: 'resource', buffered: true });
  } catch {
    // Private windows and in-app browsers may refuse. The app then needs a connection to open, as any page does.
  }
}
