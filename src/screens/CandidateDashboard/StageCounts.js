import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Block } from '../../components/Block';
import { Figures } from '../../components/Figures';
import { FORWARD_STAGES, STAGES } from '../../domain/stages';
import { useGo } from '../../hooks/useGo';
import { space } from '../../styles/theme';

const ONE_ROW_MIN_WIDTH = 360;

/** Rejected is there only once it has happened. What does not fit one row goes in three columns. */
export function StageCounts({ counts }) {
  const go = useGo();
  const hasRejected = counts.Rejected > 0;
  const needsTwoRows = useWindowDimensions().width < ONE_ROW_MIN_WIDTH || hasRejected;
  return (
    <Block style={styles.block}>
      {(hasRejected ? STAGES : FORWARD_STAGES).map((stage) => (
        <View key={stage} style={[styles.cell, needsTwoRows && styles.third]}>
          <Figures
            items={[
              { value: counts[stage] ?? 0, label: stage, onPress: () => go.to('Applications', { stage }) },
            ]}
          />
        </View>
      ))}
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.gap },
  cell: { flexGrow: 1, paddingHorizontal: 2 },
  third: { minWidth: '33%' },
});
