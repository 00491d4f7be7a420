import { StyleSheet, Text } from 'react-native';
import { type } from '../../styles/theme';

const variantStyles = StyleSheet.create(type);

/** Replaces Paper's Text, which adds Animated to the guest bundle and compiles inline styles on every render. */
export function BaseText({ variant, style, ...props }) {
  return <Text style={[variantStyles[variant], style]} {...props} />;
}
