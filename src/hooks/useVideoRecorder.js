import { useEffect, useRef, useState } from 'react';
import { AppError } from '../domain/errors';
import { MIN_TAKE_SEC } from '../domain/recordings';
import { watchBackground, watchForeground } from '../lib/foreground';
import { useDeviceSettings } from './useDeviceSettings';
import { useScreenAwake } from './useScreenAwake';
import { useVideoCamera } from './useVideoCamera';

const TICK_MS = 200;

const createRecordingError = () =>
  new AppError('not_recorded', 'Nothing was recorded. Check that there is free space, and try again.');

/** Starts recording. The take has `wasCut` set if anything other than `stop` or `maxSec` ended it. */
function startTake(camera, maxSec, onSecond) {
  const startedAt = performance.now();
  const getElapsedSec = () => Math.min((performance.now() - startedAt) / 1000, maxSec);
  let endState;
  function endTake(wasCut) {
    if (endState) return;
    endState = { wasCut, durationSec: Math.max(Math.round(getElapsedSec() * 10) / 10, MIN_TAKE_SEC) };
    camera.stop();
  }
  const unsubscribe = watchBackground(() => endTake(true));
  const timer = setInterval(
    () => (getElapsedSec() < maxSec ? onSecond(Math.floor(getElapsedSec())) : endTake(false)),
    TICK_MS,
  );
  const take = camera
    .record(maxSec)
    .then((file) => {
      endTake(getElapsedSec() < maxSec - MIN_TAKE_SEC);
      return { ...file, ...endState };
    })
    .finally(() => {
      unsubscribe();
      clearInterval(timer);
    });
  return { take, stop: () => endTake(false) };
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
  const [isForeground, setForeground] = useState(true);
  const activeTake = useRef(null);
  useScreenAwake();
  useEffect(() => watchForeground(setForeground), []);

  async function startRecording() {
    if (activeTake.current) return;
    activeTake.current = {};
    setError(null);
    setSeconds(0);
    try {
      await onStart?.();
      activeTake.current = startTake(camera, maxSec, setSeconds);
      await onRecorded(await activeTake.current.take);
    } catch {
      setError(createRecordingError());
      onFailed?.();
    }
    activeTake.current = null;
    setSeconds(null);
  }

  return {
    camera,
    settings,
    maxSec,
    seconds,
    error,
    isReady: camera.status === 'ready' && isForeground,
    isRecording: seconds !== null,
    canStop: seconds >= MIN_TAKE_SEC,
    start: startRecording,
    stop: () => activeTake.current?.stop(),
  };
}
