import { mdiVideoOffOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Button } from '../Button';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Ring } from '../Ring';
import { Text } from '../Text';
import { Playback } from './Playback';

// A link this young has not expired, so another new one would fail too.
const FRESH_LINK_MS = 30_000;

/** `source` comes from useSignedUrl, or is just `{ url }`. With `grow` the player fills the free height. */
export function VideoPlayer({ label, source: { url, error, isRenewing, renew }, grow, autoPlay }) {
  const [run, setRun] = useState({ renewedAt: 0, resumeAtSec: 0 });

  async function restart(resumeAtSec) {
    await renew?.();
    setRun({ renewedAt: Date.now(), resumeAtSec });
  }

  function recover(resumeAtSec) {
    if (Date.now() - run.renewedAt > FRESH_LINK_MS) restart(resumeAtSec);
    else setRun({ ...run, resumeAtSec, hasFailed: true });
  }

  const isLoading = isRenewing || !(url || error);
  const problem = error?.message ?? (run.hasFailed && 'This video could not be played.');
  return (
    <View role="group" aria-label={label} style={[styles.frame, grow && styles.grow]}>
      {isLoading ? (
        <View accessible role="progressbar" aria-label="Loading the video">
          <Ring />
        </View>
      ) : problem ? (
        <Column center gap="sm" role="alert" style={styles.problem}>
          <Icon path={mdiVideoOffOutline} size={32} tone="muted" />
          <Text variant="value" center>
            {problem}
          </Text>
          <Button compact kind="raised" label="Try again" onPress={() => restart(run.resumeAtSec)} />
        </Column>
      ) : (
        <Playback
          key={run.renewedAt}
          url={url}
          resumeAtSec={run.resumeAtSec}
          autoPlay={autoPlay}
          onFailed={recover}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 232,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.area,
    backgroundColor: colors.deep,
  },
  grow: { flexGrow: 1, borderRadius: radius.block },
  problem: { padding: space.md },
});
