import { StyleSheet, View } from 'react-native';
import { gaps } from '../../styles/theme';

export function Row({ gap = 'sm', wrap, spread, center, style, ...rest }) {
  const layout = [wrap && styles.wrap, spread && styles.spread, center && styles.center];
  return <View style={[styles.row, gaps[gap], layout, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  center: { justifyContent: 'center' },
});
