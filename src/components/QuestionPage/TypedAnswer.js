import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_ANSWER_CHARS } from '../../domain/guestLimits';
import { colors, radius, space, type } from '../../styles/theme';
import { countOf } from '../../utils/words';
import { Announcement } from '../Announcement';
import { Text } from '../Text';
import { SymbolRow } from './SymbolRow';
import { useEditor } from './useEditor';

const COUNT_SHOWN_WITHIN_CHARS = 2000;
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false, smartInsertDelete: false };

function RoomLeft({ chars }) {
  const room = MAX_ANSWER_CHARS - chars;
  if (room > COUNT_SHOWN_WITHIN_CHARS) return null;
  if (room >= 0) return <Text variant="caption">{`${countOf(room, 'character')} left`}</Text>;
  return (
    <Text variant="caption" tone="bad" role="alert">
      {`${countOf(-room, 'character')} too many. Only the first ${countOf(MAX_ANSWER_CHARS, 'character')} are sent.`}
    </Text>
  );
}

/** A text area, or for code a monospace editor with a row of symbols. */
export function TypedAnswer({ question, value, onChange, locked }) {
  const isCode = question.type === 'coding';
  const text = value ?? question.starterCode ?? '';
  const [isFocused, setFocused] = useState(false);
  const { inputProps, insert } = useEditor({ text, onChange, isCode });
  return (
    <>
      <TextInput
        multiline
        aria-label="Your answer"
        placeholder={isCode ? 'Write your code here' : 'Type your answer here'}
        placeholderTextColor={colors.muted}
        keyboardAppearance="dark"
        cursorColor={colors.gold}
        autoComplete="off"
        readOnly={locked}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.box, isCode ? styles.code : styles.prose, isFocused && styles.focused]}
        {...(isCode && AS_TYPED)}
        {...inputProps}
      />
      <RoomLeft chars={text.length} />
      {text.length > MAX_ANSWER_CHARS && <Announcement message="Your answer is too long to be sent whole." />}
      {isCode && <SymbolRow disabled={locked} onInsert={insert} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    // Yoga ignores flexBasis inside a ScrollView, so only a height stops the input growing with its text.
    height: 140,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.area,
    color: colors.text,
    verticalAlign: 'top',
  },
  prose: { ...type.body, borderColor: colors.card, backgroundColor: colors.card },
  code: { ...type.code, borderColor: colors.raised, backgroundColor: colors.deep },
  focused: { borderColor: colors.gold },
});
