import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';

const UPDATE_MS = 250;

export function usePlayback(uri) {
  const player = useAudioPlayer(uri ?? null, { updateInterval: UPDATE_MS });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  return {
    isPlaying: playing,
    hasFailed: Boolean(error),
    playedSec: currentTime,
    lengthSec: duration,
    pause: () => player.pause(),
    async play() {
      await setAudioModeAsync({ playsInSilentMode: true });
      if (error) player.replace(uri);
      else if (duration && duration - currentTime < UPDATE_MS / 1000) await player.seekTo(0);
      player.play();
    },
  };
}
