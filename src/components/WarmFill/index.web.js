import { StyleSheet, View } from 'react-native';
import { warmGradient } from '../../styles/theme';

/** Replaces expo-linear-gradient, which on the web measures itself and renders twice. */
export function WarmFill({ direction = 'across', style, ...rest }) {
  return <View style={[styles[direction], style]} {...rest} />;
}

const createGradientStyle = (side) => ({
  backgroundImage: `linear-gradient(to ${side}, ${warmGradient.join()})`,
});

const styles = StyleSheet.create({
  across: createGradientStyle('right'),
  diagonal: createGradientStyle('bottom right'),
  down: createGradientStyle('bottom'),
  up: createGradientStyle('top'),
});
