import { mdiPause, mdiPlay } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { formatSeconds } from '../../utils/time';
import { Disc } from '../Disc';
import { Meter } from '../Meter';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { usePlayback } from './usePlayback';

/** After a failure Play calls `onRetry`, if given, so that an address that has expired can be renewed. */
export function AudioPlayer({ uri, durationSec, label = 'the recording', onRetry }) {
  const { isPlaying, hasFailed, playedSec, lengthSec, play, pause } = usePlayback(uri);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPlaying && !isFocused) pause();
  }, [isPlaying, isFocused, pause]);
  // A browser's recording does not state its own length.
  const totalSec = durationSec || lengthSec;
  return (
    <Row gap="gap" style={styles.player}>
      <Touch
        label={`${isPlaying ? 'Pause' : 'Play'} ${label}`}
        controlKey="playback"
        disabled={!uri}
        onPress={isPlaying ? pause : (hasFailed && onRetry) || play}
        style={styles.button}
      >
        <Disc icon={isPlaying ? mdiPause : mdiPlay} />
      </Touch>
      {hasFailed ? (
        <Text variant="caption" tone="bad" role="alert" grow>
          This cannot be played now. Check your connection and try again.
        </Text>
      ) : (
        <>
          <Meter share={totalSec ? Math.min(playedSec / totalSec, 1) : 0} />
          <Text variant="chip">
            {totalSec
              ? `${formatSeconds(Math.min(playedSec, totalSec))} / ${formatSeconds(totalSec)}`
              : formatSeconds(playedSec)}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  player: {
    alignSelf: 'stretch',
    padding: space.sm,
    paddingRight: space.edge,
    borderRadius: radius.block + 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.deep,
  },
  button: { borderRadius: radius.pill },
});
