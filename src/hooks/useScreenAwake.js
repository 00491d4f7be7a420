import { useEffect, useId, useState } from 'react';
import { watchForeground } from '../lib/foreground';
import { keepAwake } from '../lib/keepAwake';

/** Keeps the screen on. A browser lets go whenever the page is hidden, so each return asks again. */
export function useScreenAwake() {
  const tag = useId();
  const [isInFront, setInFront] = useState(true);
  useEffect(() => watchForeground(setInFront), []);
  useEffect(() => (isInFront ? keepAwake(tag) : undefined), [isInFront, tag]);
}
