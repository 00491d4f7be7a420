import { StyleSheet } from 'react-native';
import { colors, radius, size } from '../../styles/theme';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

/** `filled` makes it a pill as tall as a Button, to stand beside one. */
export function IconButton({ icon, tone, filled, ...touch }) {
  return (
    <Touch style={[styles.button, filled && styles.filled]} {...touch}>
      <Icon path={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
  filled: { minWidth: 64, minHeight: size.control, backgroundColor: colors.card },
});
