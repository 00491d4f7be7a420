import { StyleSheet } from 'react-native';
import { colors } from '../../styles/theme';
import { Path, Svg } from '../Svg';

/** `path` is an import from @mdi/js. */
export function Icon({ path, size = 24, tone = 'text' }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path d={path} fill={colors[tone]} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
