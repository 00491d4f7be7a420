import { mdiPlay } from '@mdi/js';
import { createContext, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Disc } from '../../components/Disc';
import { Touch } from '../../components/Touch';
import { VideoPlayer } from '../../components/VideoPlayer';
import { useSignedUrl } from '../../hooks/useSignedUrl';
import { colors, radius, shadows, space } from '../../styles/theme';
import { formatSeconds } from '../../utils/time';

const PlayingContext = createContext(null);

/** A cheap phone has only a few video decoders, so only the video pressed last has a player. */
export const OneVideoAtATime = ({ children }) => (
  <PlayingContext value={useState(null)}>{children}</PlayingContext>
);

export function VideoOnDemand({ label, video }) {
  const [playingKey, play] = use(PlayingContext);
  const isPlaying = playingKey === video.media_key;
  const source = useSignedUrl('videos', isPlaying ? playingKey : null);
  if (isPlaying) return <VideoPlayer autoPlay label={label} source={source} />;
  return (
    <Touch label={`Play: ${label}`} onPress={() => play(video.media_key)} style={styles.poster}>
      <Disc icon={mdiPlay} size={56} />
      {video.duration_sec ? <Badge label={formatSeconds(video.duration_sec)} style={styles.length} /> : null}
    </Touch>
  );
}

const styles = StyleSheet.create({
  poster: {
    minHeight: 168,
    alignItems: 'center',
    borderRadius: radius.area,
    backgroundColor: colors.raised,
    boxShadow: shadows.vignette,
  },
  length: { position: 'absolute', right: space.sm, bottom: space.sm },
});
