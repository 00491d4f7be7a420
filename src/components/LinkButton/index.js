import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Text } from '../Text';
import { Touch } from '../Touch';

export function LinkButton({ label, tone = 'muted', variant = 'caption', busy, ...touch }) {
  return (
    <Touch disabled={busy} aria-busy={busy} style={styles.link} {...touch}>
      {busy && <ActivityIndicator color={colors[tone]} aria-hidden />}
      <Text variant={variant} tone={tone} center style={styles.text}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.key,
  },
  text: { textDecorationLine: 'underline' },
});
