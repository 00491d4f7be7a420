import { useEffect, useRef, useState } from 'react';

const EVENTS = ['play', 'pause', 'timeupdate', 'durationchange', 'error', 'emptied'];

const statusOf = ({ paused = true, error, currentTime = 0, duration }) => ({
  isPlaying: !paused && !error,
  hasFailed: Boolean(error),
  playedSec: currentTime,
  lengthSec: Number.isFinite(duration) ? duration : 0,
});

// expo-audio's web player leaves play()'s rejection unhandled, and downloads before it is asked to.
export function usePlayback(uri) {
  const ref = useRef(null);
  const [status, setStatus] = useState({});
  useEffect(() => {
    const audio = Object.assign(new Audio(), { preload: 'none' }, uri && { src: uri });
    for (const event of EVENTS) audio.addEventListener(event, () => setStatus({ uri, ...statusOf(audio) }));
    ref.current = audio;
    return () => audio.pause();
  }, [uri]);
  return {
    ...(uri && status.uri === uri ? status : statusOf({})),
    pause: () => ref.current.pause(),
    play() {
      if (ref.current.error) ref.current.load();
      // A failure also arrives as the error event.
      ref.current.play().catch(() => {});
    },
  };
}
