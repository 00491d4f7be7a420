import { StyleSheet } from 'react-native';
import { splitAtFillers } from '../../domain/speech';
import { tints } from '../../styles/theme';
import { Text } from '../Text';

/** What someone said, with the filler words marked. */
export function Transcript({ text, ...rest }) {
  return (
    <Text selectable {...rest}>
      {splitAtFillers(text).map((run, place) =>
        run.isFiller ? (
          <Text key={place} tone="gold" style={styles.filler} testID="filler">
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  filler: { backgroundColor: tints.gold, textDecorationLine: 'underline' },
});
