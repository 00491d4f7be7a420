import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { useOptimisticSelection } from '../Touch/useOptimisticSelection';

/** Switches between views of one screen. Each option is `{ value, label }`. */
export function Segments({ label, options, value, onChange }) {
  const [selectedValue, select] = useOptimisticSelection(value, onChange);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => select(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="chip" tone={isSelected ? 'gold' : 'text'} center>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.block,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.pill },
  selected: { backgroundColor: colors.raised },
});
