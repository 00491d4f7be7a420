import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../styles/theme';
import { Block } from '../Block';
import { Text } from '../Text';

/** A glowing block with a tag across its top edge. */
export function ResultCard({ tag, children }) {
  return (
    <View>
      <View style={styles.tag}>
        <Text variant="button" tone="deep" center>
          {tag}
        </Text>
      </View>
      <Block style={styles.card}>{children}</Block>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    zIndex: 1,
    maxWidth: '90%',
    alignSelf: 'center',
    marginBottom: -space.edge,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.key,
    backgroundColor: colors.amber,
  },
  card: { paddingTop: 36, boxShadow: shadows.halo },
});
