import { useState } from 'react';

/** Runs `work` for a button: `busy` while it lasts, and `error` if it fails. For guest screens, which have no query client. */
export function useTask(work) {
  const [{ busy, error }, setProgress] = useState({});
  async function run(...input) {
    setProgress({ busy: true });
    await work(...input).then(
      () => setProgress({}),
      (failure) => setProgress({ error: failure }),
    );
  }
  return { run, busy, error };
}
