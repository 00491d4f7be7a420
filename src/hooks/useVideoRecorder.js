import { useEffect, useId, useRef, useState } from 'react';
import { AppError } from '../domain/errors';
import { MIN_TAKE_SEC } from '../domain/recordings';
import { watchForeground } from '../lib/foreground';
import { keepAwake } from '../lib/keepAwake';
import { useDeviceSettings } from './useDeviceSettings';
import { useVideoCamera } from './useVideoCamera';

const TICK_MS = 200;

const notRecorded = () =>
  new AppError('not_recorded', 'Nothing was recorded. Check that there is free space, and try again.');

/** Starts a take. It `wasCut` when something other than `stop` or the limit ended it, such as a call. */
function roll(camera, maxSec, onSecond) {
  const startedAt = performance.now();
  const elapsedSec = () => Math.min((performance.now() - startedAt) / 1000, maxSec);
  let ending;
  function end(wasCut) {
    if (ending) return;
    ending = { wasCut, durationSec: Math.max(Math.round(elapsedSec() * 10) / 10, MIN_TAKE_SEC) };
    camera.stop();
  }
  const stopWatching = watchForeground((isInFront) => isInFront || end(true));
  const timer = setInterval(
    () => (elapsedSec() < maxSec ? onSecond(Math.floor(elapsedSec())) : end(false)),
    TICK_MS,
  );
  const take = camera
    .record(maxSec)
    .then((file) => {
      end(elapsedSec() < maxSec - MIN_TAKE_SEC);
      return { ...file, ...ending };
    })
    .finally(() => {
      stopWatching();
      clearInterval(timer);
    });
  return { take, stop: () => end(false) };
}

/**
 * The camera, on while this is mounted. `start()` waits for `onStart`, then records. The take goes
 * to `onRecorded` as `{ uri, extension, durationSec, wasCut }`; if there is none to keep, `onFailed` is called.
 */
export function useVideoRecorder({ maxSec, onStart, onRecorded, onFailed }) {
  const camera = useVideoCamera();
  const settings = useDeviceSettings();
  const [seconds, setSeconds] = useState(null);
  const [error, setError] = useState(null);
  const [isInFront, setInFront] = useState(true);
  const rolling = useRef(null);
  const id = useId();
  useEffect(() => keepAwake(id), [id]);
  useEffect(() => watchForeground(setInFront), []);

  async function start() {
    if (rolling.current) return;
    rolling.current = {};
    setError(null);
    setSeconds(0);
    try {
      await onStart?.();
      rolling.current = roll(camera, maxSec, setSeconds);
      await onRecorded(await rolling.current.take);
    } catch {
      setError(notRecorded());
      onFailed?.();
    }
    rolling.current = null;
    setSeconds(null);
  }

  return {
    camera,
    settings,
    maxSec,
    seconds,
    error,
    isReady: camera.status === 'ready' && isInFront,
    isRecording: seconds !== null,
    canStop: seconds >= MIN_TAKE_SEC,
    start,
    stop: () => rolling.current?.stop(),
  };
}
