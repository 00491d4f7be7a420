import { StyleSheet } from 'react-native';
import { colors, warmGradient } from '../../styles/theme';
import { Text } from '../Text';

export function WarmText({ variant = 'value', center, children }) {
  return (
    <Text variant={variant} tone="amber" center={center} style={[styles.warm, center && styles.center]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  warm: {
    alignSelf: 'flex-start',
    backgroundImage: `linear-gradient(90deg, ${warmGradient.join()})`,
    backgroundClip: 'text',
    WebkitTextFillColor: colors.clear,
  },
  center: { alignSelf: 'center' },
});
