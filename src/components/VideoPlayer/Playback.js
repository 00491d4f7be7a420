import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

const FULLSCREEN = { enable: true };

/** Plays one address, from `resumeAtSec` if that is past the start. `onFailed` gets the second it had reached. */
export function Playback({ url, resumeAtSec, onFailed }) {
  const player = useVideoPlayer(url);
  const secondsToSkip = useRef(resumeAtSec);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFailed(player.currentTime || secondsToSkip.current);
    if (status === 'readyToPlay' && secondsToSkip.current) {
      player.seekBy(secondsToSkip.current);
      player.play();
      secondsToSkip.current = 0;
    }
  });

  // A covered screen stays mounted, and would go on talking.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      playsInline
      fullscreenOptions={FULLSCREEN}
      // Android does not round the corners of its default surface.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
