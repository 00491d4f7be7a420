import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/theme';
import { Text } from '../Text';
import { Touch } from '../Touch';

export function LinkButton({ label, tone = 'muted', variant = 'caption', ...touch }) {
  return (
    <Touch style={styles.link} {...touch}>
      <Text variant={variant} tone={tone} center style={styles.text}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: space.xs, borderRadius: radius.key },
  text: { textDecorationLine: 'underline' },
});
