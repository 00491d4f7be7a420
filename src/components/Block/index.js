import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Touch } from '../Touch';

export function Block({ style, ...rest }) {
  const Frame = rest.onPress ? Touch : View;
  return <Frame style={[styles.block, style]} {...rest} />;
}

const styles = StyleSheet.create({
  block: {
    gap: space.gap,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderRadius: radius.block,
    backgroundColor: colors.card,
  },
});
