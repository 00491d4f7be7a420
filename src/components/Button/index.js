import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, shadows, size, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

const INKS = {
  main: 'deep',
  second: 'deep',
  quiet: 'text',
  raised: 'text',
  danger: 'deep',
  dark: 'text',
  outline: 'deep',
};

/** `kind` is a key of INKS: quiet sits on the canvas, raised in a block, dark and outline on the gradient. */
export function Button({ label, spokenLabel, kind = 'main', icon, busy, disabled, compact, grow, onPress }) {
  const ink = INKS[kind];
  return (
    <Touch
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], compact && styles.compact, grow && styles.grow]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-label="Working" />}
      {icon && !busy ? <Icon path={icon} size={20} tone={ink} /> : null}
      <Text variant="button" tone={ink} center>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.target },
  grow: { flexGrow: 1, flexShrink: 1 },
  main: { backgroundColor: colors.ember, boxShadow: shadows.ember },
  second: { backgroundColor: colors.sky },
  quiet: { backgroundColor: colors.card },
  raised: { backgroundColor: colors.raised },
  danger: { backgroundColor: colors.bad },
  dark: { backgroundColor: colors.deep },
  outline: { borderWidth: 2, borderColor: colors.deep },
});
