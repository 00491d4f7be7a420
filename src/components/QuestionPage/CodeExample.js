import { StyleSheet } from 'react-native';
import { formatArguments } from '../../domain/testCases';
import { radius, space } from '../../styles/theme';
import { Block } from '../Block';
import { Text } from '../Text';

export function CodeExample({ question: { functionName, example } }) {
  const call = `${functionName ?? ''}(${formatArguments(example.args)})`;
  return (
    <Block accessible style={styles.example}>
      <Text variant="label">Example</Text>
      <Text variant="code" selectable>
        {call}
        <Text variant="code" tone="muted">
          {' returns '}
        </Text>
        <Text variant="code" tone="gold">
          {example.expected}
        </Text>
      </Text>
    </Block>
  );
}

const styles = StyleSheet.create({
  example: { gap: 2, paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.area },
});
