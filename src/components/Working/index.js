import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { Column } from '../Column';
import { Mark } from '../Mark';
import { Ring } from '../Ring';
import { Text } from '../Text';

/** Work whose share is unknown: a spinning ring, and the step by name. */
export function Working({ step }) {
  return (
    <Column grow center gap="lg" role="status" style={styles.working}>
      <Ring size={132}>
        <Mark size={48} />
      </Ring>
      <Text variant="value" center>
        {step}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  working: { paddingVertical: space.lg },
});
