import { StyleSheet } from 'react-native';
import { Block } from '../../components/Block';
import { Figures } from '../../components/Figures';
import { FORWARD_STAGES, STAGES } from '../../domain/stages';
import { useGo } from '../../hooks/useGo';
import { space } from '../../styles/theme';

/** Rejected is there only once it has happened, and six figures need two rows. */
export function StageCounts({ counts }) {
  const go = useGo();
  const rows = counts.Rejected ? [STAGES.slice(0, 3), STAGES.slice(3)] : [FORWARD_STAGES];
  const figureOf = (stage) => ({
    value: counts[stage] ?? 0,
    label: stage,
    onPress: () => go.to('Applications', { stage }),
  });
  return (
    <Block style={styles.block}>
      {rows.map((stages) => (
        <Figures key={stages[0]} items={stages.map(figureOf)} />
      ))}
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.gap },
});
