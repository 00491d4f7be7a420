import { StyleSheet } from 'react-native';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { useOptimisticSelection } from '../Touch/useOptimisticSelection';

/** One choice among `options`, each `{ value, label }`. */
export function ChipGroup({ label, options, value, onChange }) {
  const [selectedValue, select] = useOptimisticSelection(value, onChange);
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === selectedValue}
          onPress={() => select(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 0, flexShrink: 1 },
});
