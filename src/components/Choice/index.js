import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { colors, shadows, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

const MARKS = {
  radio: { on: mdiRadioboxMarked, off: mdiRadioboxBlank },
  checkbox: { on: mdiCheckboxMarked, off: mdiCheckboxBlankOutline },
};

export function Choice({ role = 'radio', leading, title, subtitle, selected, ...touch }) {
  return (
    <Touch
      role={role}
      aria-checked={Boolean(selected)}
      style={[styles.choice, selected && styles.selected]}
      {...touch}
    >
      {leading}
      <View style={styles.words}>
        <Text variant="value">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <Icon path={MARKS[role][selected ? 'on' : 'off']} tone={selected ? 'gold' : 'muted'} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderRadius: 34,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.gold, backgroundColor: colors.chosen, boxShadow: shadows.gold },
  words: { flex: 1 },
});
