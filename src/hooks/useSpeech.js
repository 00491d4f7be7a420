import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { microphoneProblems } from '../config/speech';
import { AppError } from '../domain/errors';
import { MAX_AUDIO_SEC } from '../domain/guestLimits';
import { watchBackground } from '../lib/foreground';
import { useDeviceSettings } from './useDeviceSettings';
import { useMicrophone } from './useMicrophone';

const STATUS_POLL_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 1000;

const notKept = () => new AppError('not_recorded', 'The recording could not be kept. Try again.');

async function finishTake(microphone, onRecorded) {
  const take = await microphone.stop();
  if (!take.durationSec) throw notKept();
  await onRecorded({ ...take, durationSec: Math.min(take.durationSec, MAX_AUDIO_SEC) });
}

/**
 * Records one take at a time. However a take ends (Stop, the limit, a call, leaving), it goes to the
 * `onRecorded` that was given when it began. `recording` is the take to show: `{ uri, durationSec }`.
 * While recording, `onCheckpoint` receives the partial take every CHECKPOINT_INTERVAL_MS.
 */
export function useSpeech({ recording, onRecorded, onCheckpoint }) {
  const microphone = useMicrophone();
  const settings = useDeviceSettings();
  const [state, setState] = useState({});
  const receiver = useRef(null);
  const isWanted = useRef(false);

  const stop = useCallback(
    async (outcome) => {
      const receive = receiver.current;
      receiver.current = null;
      isWanted.current = false;
      if (!receive) return;
      setState({ isBusy: true });
      await finishTake(microphone, receive).then(
        () => setState({ ...outcome }),
        (error) => setState({ error: error instanceof AppError ? error : notKept() }),
      );
    },
    [microphone],
  );

  async function begin() {
    const problem = await microphone.requestAccess();
    if (problem || !isWanted.current) return { problem: microphoneProblems[problem] };
    await microphone.start();
    if (!isWanted.current) return microphone.stop().then(() => ({}));
    receiver.current = onRecorded;
    return { isRecording: true };
  }

  async function start() {
    isWanted.current = true;
    setState({ isBusy: true });
    setState(await begin().catch(() => ({ problem: microphoneProblems.missing })));
  }

  useEffect(() => {
    if (!state.isRecording) return undefined;
    const interrupt = () => stop({ wasInterrupted: true });
    const stopWatching = watchBackground(interrupt);
    const timer = setInterval(() => {
      const { isRecording, durationSec } = microphone.readStatus();
      if (durationSec >= MAX_AUDIO_SEC - STATUS_POLL_INTERVAL_MS / 1000) stop();
      else if (!isRecording) interrupt();
    }, STATUS_POLL_INTERVAL_MS);
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  }, [state.isRecording, microphone, stop]);

  const emitCheckpoint = useEffectEvent(() => {
    const partialTake = receiver.current && microphone.getPartialTake();
    if (partialTake?.durationSec) onCheckpoint?.(partialTake);
  });

  useEffect(() => {
    if (!state.isRecording) return undefined;
    const timer = setInterval(() => emitCheckpoint(), CHECKPOINT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state.isRecording]);

  // Before other effects are undone, because one of them releases the phone's recorder.
  useLayoutEffect(() => () => void stop(), [stop]);

  return { ...state, recording, settings, start, stop, readStatus: microphone.readStatus };
}
