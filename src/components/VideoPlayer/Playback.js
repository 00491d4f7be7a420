import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

const FULLSCREEN = { enable: true };

/** Plays one address, from `resumeAtSec` if that is past the start. `onFailed` gets the second it had reached. */
export function Playback({ url, resumeAtSec, autoPlay, onFailed }) {
  const player = useVideoPlayer(url);
  const isDueToPlay = useRef(autoPlay || resumeAtSec > 0);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFailed(player.currentTime || resumeAtSec);
    if (status === 'readyToPlay' && isDueToPlay.current) {
      isDueToPlay.current = false;
      if (resumeAtSec) player.seekBy(resumeAtSec);
      player.play();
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
