import { StyleSheet } from 'react-native';
import { colors, radius } from '../../styles/theme';
import { Badge } from '../Badge';
import { Touch } from '../Touch';

/** A badge to press. Give it the role radio or checkbox when `selected` is its own state. */
export function Chip({ label, spokenLabel, tone, icon, endIcon, selected, role, ...touch }) {
  return (
    <Touch
      role={role}
      label={spokenLabel}
      aria-checked={role && Boolean(selected)}
      style={styles.chip}
      {...touch}
    >
      <Badge
        label={label}
        icon={icon}
        endIcon={endIcon}
        tone={selected ? 'deep' : tone}
        style={selected && styles.selected}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', alignItems: 'center', borderRadius: radius.key },
  selected: { backgroundColor: colors.gold },
});
