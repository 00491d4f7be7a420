import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useState } from 'react';

const UPDATE_MS = 250;

export function usePlayback(uri) {
  const player = useAudioPlayer(uri ?? null, { updateInterval: UPDATE_MS });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  // Android reports an error in one status update and clears it in the next.
  const [failedPlayer, setFailedPlayer] = useState(null);
  useEventListener(player, 'playbackStatusUpdate', ({ error }) => error && setFailedPlayer(player));
  const hasFailed = failedPlayer === player;
  return {
    isPlaying: playing,
    hasFailed,
    playedSec: currentTime,
    lengthSec: duration,
    pause: () => player.pause(),
    async play() {
      await setAudioModeAsync({ playsInSilentMode: true });
      setFailedPlayer(null);
      if (hasFailed) player.replace(uri);
      else if (duration && duration - currentTime < UPDATE_MS / 1000) await player.seekTo(0);
      player.play();
    },
  };
}
