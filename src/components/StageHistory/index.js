import { mdiCheckBold, mdiClose, mdiEyeOutline, mdiSend, mdiTimerOutline, mdiVideoOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme';
import { formatMoment } from '../../utils/time';
import { Block } from '../Block';
import { Disc } from '../Disc';
import { Text } from '../Text';

const STAGE_ICONS = {
  Pending: mdiSend,
  Reviewed: mdiEyeOutline,
  Interviewing: mdiVideoOutline,
  Assessment: mdiTimerOutline,
  Hired: mdiCheckBold,
  Rejected: mdiClose,
};

/**
 * A timeline, newest first; of two entries at one moment, the later in `entries` is the newer.
 * An entry is `{ stage, at, by? }`, or `{ title, icon, at, detail? }` for any other event.
 */
export function StageHistory({ entries }) {
  const newestFirst = entries
    .map((entry, place) => ({ ...entry, place }))
    .sort((a, b) => new Date(b.at) - new Date(a.at) || b.place - a.place);
  return (
    <Block role="list" style={styles.block}>
      {newestFirst.map(
        ({ stage, title = stage, icon = STAGE_ICONS[stage], at, by, detail, place }, index) => {
          const hasEarlier = index < entries.length - 1;
          return (
            <View key={place} accessible role="listitem" style={styles.entry}>
              <View style={styles.rail}>
                <Disc icon={icon} size={40} plain={index > 0} />
                {hasEarlier && <View style={styles.line} />}
              </View>
              <View style={[styles.words, hasEarlier && styles.aboveEarlier]}>
                <Text variant="value">{title}</Text>
                <Text variant="caption">{by ? `${formatMoment(at)} · ${by}` : formatMoment(at)}</Text>
                {detail ? <Text variant="caption">{detail}</Text> : null}
              </View>
            </View>
          );
        },
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: 0 },
  entry: { flexDirection: 'row', gap: space.gap },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  words: { flex: 1 },
  aboveEarlier: { paddingBottom: space.md },
});
