import { mdiCheckCircle, mdiCircleOutline, mdiCircleSmall, mdiCloseCircle } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { formatArguments } from '../../domain/testCases';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

const Line = ({ icon, tone, text, note }) => (
  <Row accessible style={styles.line}>
    <Icon path={icon} size={20} tone={tone} />
    <Text variant="caption" tone={note ? 'text' : 'muted'} grow>
      {text}
      {note ? <Text variant="chip" tone={tone}>{`  ${note}`}</Text> : null}
    </Text>
  </Row>
);

function markOf(isCorrect, isChosen) {
  if (isCorrect)
    return { icon: mdiCheckCircle, tone: 'good', note: isChosen ? 'Chosen, correct' : 'Correct' };
  return isChosen
    ? { icon: mdiCloseCircle, tone: 'bad', note: 'Chosen' }
    : { icon: mdiCircleOutline, tone: 'muted' };
}

/** What a question is marked against. For multiple choice, `chosen` holds the indexes that a taker picked. */
export function AnswerKey({ question, chosen = [] }) {
  const { options = [], correct, functionName, testCases = [], keyPoints = [] } = question;
  return (
    <Column gap="sm">
      {options.map((text, index) => (
        <Line key={index} text={text} {...markOf(correct.includes(index), chosen.includes(index))} />
      ))}
      {testCases.length > 0 && <Text variant="label">Test cases</Text>}
      {testCases.length > 0 && (
        <Text variant="code" tone="muted">
          {testCases
            .map(({ args, expected }) => `${functionName}(${formatArguments(args)}) → ${expected}`)
            .join('\n')}
        </Text>
      )}
      {keyPoints.length > 0 && <Text variant="label">Key points</Text>}
      {keyPoints.map((text, index) => (
        <Line key={index} text={text} icon={mdiCircleSmall} tone="gold" />
      ))}
      {options.length + testCases.length + keyPoints.length === 0 && (
        <Text variant="caption">No key points, so expect to score this one yourself.</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
});
