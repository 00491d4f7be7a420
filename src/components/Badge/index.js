import { StyleSheet, View } from 'react-native';
import { radius, space, tints } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** `tone` is a key of the theme's tints. */
export function Badge({ label, tone = 'text', icon, endIcon, style }) {
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }, style]}>
      {icon ? <Icon path={icon} size={16} tone={tone} /> : null}
      <Text variant="chip" tone={tone}>
        {label}
      </Text>
      {endIcon ? <Icon path={endIcon} size={16} tone={tone} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    borderRadius: radius.area,
  },
});
