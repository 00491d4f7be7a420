import { useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that the surrounding screen or sheet paints first. */
export function DeferredContent({ children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
