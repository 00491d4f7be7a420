import { StyleSheet, View } from 'react-native';
import { gaps } from '../../styles/theme';

export function Column({ gap = 'gap', grow, center, style, ...rest }) {
  return <View style={[gaps[gap], grow && styles.grow, center && styles.center, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
});
