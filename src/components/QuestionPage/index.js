import { StyleSheet } from 'react-native';
import { MAX_AUDIO_SEC } from '../../domain/guestLimits';
import { space } from '../../styles/theme';
import { countOf } from '../../utils/words';
import { Column } from '../Column';
import { PageStart } from '../PageStart';
import { SpokenAnswer } from '../SpokenAnswer';
import { Text } from '../Text';
import { ChoiceAnswer } from './ChoiceAnswer';
import { CodeExample } from './CodeExample';
import { TypedAnswer } from './TypedAnswer';

// Past this, large centred letters would push the answer off a phone's screen.
const SHORT_PROMPT_CHARS = 160;

const KINDS = {
  mcq: { Answer: ChoiceAnswer, hints: ({ multiple }) => [multiple ? 'Choose all that apply' : 'Choose one'] },
  coding: { Answer: TypedAnswer, hints: ({ language }) => ['Coding', language] },
  written: { Answer: TypedAnswer, hints: () => ['Written'] },
  spoken: { Answer: SpokenAnswer, hints: () => ['Spoken', `Up to ${MAX_AUDIO_SEC / 60} min`] },
};

/** One question and its input. `value` is the text so far, and `speech` is what useSpeech returns. */
export function QuestionPage({ question, ...input }) {
  const { Answer, hints } = KINDS[question.type];
  const isShort = question.prompt.length <= SHORT_PROMPT_CHARS && !question.prompt.includes('\n');
  const center = isShort && Answer !== TypedAnswer;
  const sideVariant = isShort ? 'heading' : 'value';
  return (
    <Column grow>
      <PageStart style={[styles.asking, center && styles.centered]}>
        <Text variant="label" center={center}>
          {[...hints(question), countOf(question.points, 'point')].filter(Boolean).join(' · ')}
        </Text>
        <Text variant={center ? 'question' : sideVariant} center={center} role="heading" aria-level={2}>
          {question.prompt}
        </Text>
      </PageStart>
      {question.example ? <CodeExample question={question} /> : null}
      <Answer question={question} {...input} />
    </Column>
  );
}

const styles = StyleSheet.create({
  asking: { gap: 10 },
  centered: { paddingTop: space.md, paddingBottom: space.gap },
});
