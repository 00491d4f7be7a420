import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_AUDIO_SEC } from '../../domain/guestLimits';
import { space } from '../../styles/theme';
import { countOf } from '../../utils/words';
import { PageStart } from '../PageStart';
import { Text } from '../Text';
import { CodeExample } from './CodeExample';

// A longer prompt in large type would push the answer input off a phone's screen.
const MAX_SHORT_PROMPT_LENGTH = 160;

const HINTS_BY_TYPE = {
  mcq: ({ multiple }) => [multiple ? 'Choose all that apply' : 'Choose one'],
  coding: ({ language }) => ['Coding', language],
  written: () => ['Written'],
  spoken: () => ['Spoken', `Up to ${MAX_AUDIO_SEC / 60} min`],
};

/** Memoised, so that a key press re-renders only the answer input. */
export const QuestionPrompt = memo(function QuestionPrompt({ question, hasTextInput }) {
  const hints = HINTS_BY_TYPE[question.type](question);
  const isShort = question.prompt.length <= MAX_SHORT_PROMPT_LENGTH && !question.prompt.includes('\n');
  const isCentered = isShort && !hasTextInput;
  const leftAlignedVariant = isShort ? 'heading' : 'value';
  return (
    <>
      <PageStart style={[styles.prompt, isCentered && styles.centered]}>
        <Text variant="label" center={isCentered}>
          {[...hints, countOf(question.points, 'point')].filter(Boolean).join(' · ')}
        </Text>
        <Text
          variant={isCentered ? 'question' : leftAlignedVariant}
          center={isCentered}
          role="heading"
          aria-level={2}
        >
          {question.prompt}
        </Text>
      </PageStart>
      {question.example ? <CodeExample question={question} /> : null}
    </>
  );
});

const styles = StyleSheet.create({
  prompt: { gap: 10 },
  centered: { paddingTop: space.md, paddingBottom: space.gap },
});
