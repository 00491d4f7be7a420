import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { Block } from '../Block';
import { Button } from '../Button';
import { Mark } from '../Mark';
import { Text } from '../Text';

/** Artwork, one sentence and one action, given as a Button's props. */
export function Empty({ message, action }) {
  return (
    <Block style={styles.empty}>
      <Mark size={60} />
      <Text variant="heading" center>
        {message}
      </Text>
      {action && <Button compact {...action} />}
    </Block>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.lg },
});
