import { StyleSheet, View } from 'react-native';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touch } from '../Touch';

/** Big numbers side by side. Each item is `{ value, label, onPress? }`. */
export function Figures({ items }) {
  return (
    <Row wrap gap="xs" style={styles.row}>
      {items.map(({ value, label, onPress }) => {
        const Frame = onPress ? Touch : View;
        return (
          <Frame
            key={label}
            accessible
            style={styles.figure}
            {...(onPress && { onPress, label: `${value} ${label}` })}
          >
            <Text variant="figure" center>
              {value}
            </Text>
            <Text variant="small" center>
              {label}
            </Text>
          </Frame>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexShrink: 1 },
});
