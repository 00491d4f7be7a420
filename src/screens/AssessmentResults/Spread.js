import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { WarmFill } from '../../components/WarmFill';
import { colors } from '../../styles/theme';

const TALLEST_PX = 56;
const SHORTEST_PX = 4;

const spoken = (counts) =>
  counts
    .flatMap((count, tenth) =>
      count ? [`${count} from ${tenth * 10} to ${tenth === 9 ? 100 : tenth * 10 + 9}%`] : [],
    )
    .join(', ');

/** `counts` holds how many scored in each tenth of the scale. */
export function Spread({ counts }) {
  const most = Math.max(...counts);
  if (!most) {
    return (
      <Text variant="caption" center>
        The spread appears once an attempt is fully scored.
      </Text>
    );
  }
  return (
    <Column gap="xs" accessible role="img" aria-label={`Spread of scores: ${spoken(counts)}`}>
      <Row gap="xs" style={styles.bars}>
        {counts.map((count, tenth) =>
          count ? (
            <WarmFill
              key={tenth}
              direction="up"
              style={[styles.bar, { height: SHORTEST_PX + (count / most) * (TALLEST_PX - SHORTEST_PX) }]}
            />
          ) : (
            <View key={tenth} style={[styles.bar, styles.nobody]} />
          ),
        )}
      </Row>
      <Row spread>
        <Text variant="label">0%</Text>
        <Text variant="label">100%</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 2, borderTopLeftRadius: 7, borderTopRightRadius: 7 },
  nobody: { height: SHORTEST_PX, backgroundColor: colors.line },
});
