import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { settings } from '../config/settings';
import { fileStore } from '../lib/fileStore';
import { currentSeat, runOf, standUp } from '../services/seats';

async function resumeAttempt(token) {
  const seat = await currentSeat();
  if (seat?.token !== token) return null;
  const run = await runOf(seat);
  await run.restoreRecordingCheckpoint();
  run.resume();
  return run;
}

// Once the runner is left, reopening it must go through Guest Entry's e-mail check.
function releaseAttemptUnlessPrevented(beforeRemoveEvent) {
  // Deferred, because a later listener may still prevent the removal.
  queueMicrotask(() => {
    if (!beforeRemoveEvent.defaultPrevented) standUp();
  });
}

/** The autosave of this window's attempt on a link: undefined while it is found, and null if there is none. */
export function useRunningAttempt(token) {
  const navigation = useNavigation();
  const [run, setRun] = useState();
  useEffect(() => navigation.addListener('beforeRemove', releaseAttemptUnlessPrevented), [navigation]);
  useFocusEffect(
    useCallback(() => {
      resumeAttempt(token).then(setRun);
      return () => setRun(undefined);
    }, [token]),
  );
  return run;
}

/** One value of the attempt's state, so that a key press redraws only what depends on it. */
export const useAttempt = (run, select) =>
  useSyncExternalStore(run.subscribe, () => select(run.getSnapshot()));

export function useSecondsLeft(run) {
  const [seconds, setSeconds] = useState(() => Math.ceil(run.msLeft() / 1000));
  useEffect(() => {
    let timer;
    function tick() {
      const msLeft = run.msLeft();
      setSeconds(Math.ceil(msLeft / 1000));
      clearTimeout(timer);
      if (msLeft) timer = setTimeout(tick, (msLeft % 1000) + 1);
    }
    timer = setTimeout(tick);
    const unsubscribe = run.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [run]);
  return seconds;
}

/** A spoken answer as `{ uri, durationSec, wasInterrupted }`: the device's file, or else the server's. */
export function useRecording(run, questionId) {
  const answer = useAttempt(run, ({ answers }) => answers[questionId]?.audioHash && answers[questionId]);
  const isReachable = useAttempt(run, ({ fault }) => !fault);
  const { audioHash, fileName, durationSec, wasInterrupted } = answer ?? {};
  const [found, setFound] = useState({});
  useEffect(() => {
    const findUri = async () =>
      (fileName && (await fileStore.uriOf(fileName))) ||
      settings.supabaseUrl + (await run.audioPath(questionId));
    if (!audioHash) return;
    findUri().then(
      (uri) => setFound((known) => ({ ...known, [audioHash]: uri })),
      // With no address the player stays switched off.
      () => {},
    );
  }, [run, questionId, audioHash, fileName, isReachable]);
  return audioHash ? { uri: found[audioHash], durationSec, wasInterrupted } : undefined;
}
