import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { microphoneProblems } from '../config/speech';
import { AppError } from '../domain/errors';
import { MAX_AUDIO_SEC } from '../domain/guestLimits';
import { watchBackground } from '../lib/foreground';
import { useDeviceSettings } from './useDeviceSettings';
import { useMicrophone } from './useMicrophone';

const STATUS_POLL_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 1000;

const createSaveError = () => new AppError('not_recorded', 'The recording could not be kept. Try again.');

async function finishTake(microphone, onRecorded, wasInterrupted) {
  const take = await microphone.stop();
  if (!take.durationSec) throw createSaveError();
  const durationSec = Math.min(take.durationSec, MAX_AUDIO_SEC);
  await onRecorded({ ...take, wasInterrupted, durationSec });
  return durationSec;
}

/**
 * Records one take at a time. However a take ends (Stop, the limit, a call, leaving), it goes to the
 * `onRecorded` that was given when it began. `recording` is the take to show: `{ uri, durationSec }`.
 * While recording, `onCheckpoint` receives the partial take every CHECKPOINT_INTERVAL_MS.
 */
export function useSpeech({ questionId, recording, onRecorded, onCheckpoint }) {
  const microphone = useMicrophone();
  const settings = useDeviceSettings();
  const [state, setState] = useState({});
  const [takeQuestionId, setTakeQuestionId] = useState();
  const takeCallback = useRef(null);
  const isStartRequested = useRef(false);

  const stopRecording = useCallback(
    async ({ wasInterrupted } = {}) => {
      const onTakeFinished = takeCallback.current;
      takeCallback.current = null;
      isStartRequested.current = false;
      if (!onTakeFinished) return;
      setState({ isBusy: true });
      await finishTake(microphone, onTakeFinished, wasInterrupted).then(
        (lastTakeSec) => setState({ lastTakeSec }),
        (error) => setState({ error: error instanceof AppError ? error : createSaveError() }),
      );
    },
    [microphone],
  );

  const interruptRecording = useCallback(() => stopRecording({ wasInterrupted: true }), [stopRecording]);

  async function openMicrophone() {
    const problem = await microphone.requestAccess();
    if (problem || !isStartRequested.current) return { problem: microphoneProblems[problem] };
    await microphone.start();
    if (!isStartRequested.current) return microphone.stop().then(() => ({}));
    takeCallback.current = onRecorded;
    return { isRecording: true };
  }

  async function startRecording() {
    isStartRequested.current = true;
    setTakeQuestionId(questionId);
    setState({ isBusy: true });
    setState(await openMicrophone().catch(() => ({ problem: microphoneProblems.missing })));
  }

  useEffect(() => {
    if (!state.isRecording) return undefined;
    const unsubscribe = watchBackground(interruptRecording);
    const timer = setInterval(() => {
      const { isRecording, durationSec } = microphone.readStatus();
      if (durationSec >= MAX_AUDIO_SEC - STATUS_POLL_INTERVAL_MS / 1000) stopRecording();
      else if (!isRecording) interruptRecording();
    }, STATUS_POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [state.isRecording, microphone, stopRecording, interruptRecording]);

  const emitCheckpoint = useEffectEvent(() => {
    const partialTake = takeCallback.current && microphone.getPartialTake();
    if (partialTake?.durationSec) onCheckpoint?.(partialTake);
  });

  useEffect(() => {
    if (!state.isRecording) return undefined;
    const timer = setInterval(() => emitCheckpoint(), CHECKPOINT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state.isRecording]);

  // Before other effects are undone, because one of them releases the phone's recorder.
  useLayoutEffect(() => () => void interruptRecording(), [interruptRecording]);

  return {
    ...state,
    wasTakeDiscarded: takeQuestionId === questionId && state.lastTakeSec < recording?.durationSec,
    recording,
    settings,
    start: startRecording,
    stop: stopRecording,
    interrupt: interruptRecording,
    readStatus: microphone.readStatus,
  };
}
