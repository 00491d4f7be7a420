import { mdiClose, mdiPlus } from '@mdi/js';
import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { JOB_LIMITS } from '../../domain/jobLimits';
import { addSkills, endsASkill } from '../../domain/skillEntry';
import { suggestSkills } from '../../domain/skills';
import { textSize } from '../../styles/lettering';
import { colors, space, type } from '../../styles/theme';
import { Chip } from '../Chip';
import { inputFrame, Labelled } from '../Labelled';
import { Row } from '../Row';

const MAX_PASTED_CHARS = 4000;
const NOTHING_TYPED = { text: '' };

/** A list of skills. One still being typed is already the last of `value`, so that a save cannot lose it. */
export function SkillsInput({ label = 'Skills', value, onChange, error, hint, max = JOB_LIMITS.maxSkills }) {
  const input = useRef(null);
  const [isFocused, setFocused] = useState(false);
  const [lastTyped, setTyped] = useState(NOTHING_TYPED);
  const wasReplaced = lastTyped.unfinished && value.at(-1) !== lastTyped.unfinished;
  const { text, unfinished, problem } = wasReplaced ? NOTHING_TYPED : lastTyped;
  const chosen = unfinished ? value.slice(0, -1) : value;
  const suggestions = [...new Set([...suggestSkills(text, { except: chosen, limit: 4 }), unfinished])];

  function finish(list) {
    const added = addSkills(chosen, list, max);
    setTyped({ text: added.rest, problem: added.problem });
    onChange(added.skills);
  }

  function takeTyping(typed) {
    if (endsASkill(typed)) return finish(typed);
    const added = addSkills(chosen, typed, max);
    setTyped({ text: typed, unfinished: added.skills[chosen.length], problem: added.problem });
    onChange(added.skills);
  }

  function takeSuggestion(skill) {
    finish(skill);
    input.current.focus();
  }

  return (
    <Labelled label={label} error={problem ?? error} hint={hint}>
      <View style={[inputFrame({ isFocused, error: problem ?? error }), styles.frame]}>
        {chosen.map((skill) => (
          <Chip
            key={skill}
            label={skill}
            spokenLabel={`Remove ${skill}`}
            endIcon={mdiClose}
            onPress={() => onChange(value.filter((other) => other !== skill))}
          />
        ))}
        {/* A one-line input would turn a pasted list's line breaks into spaces. */}
        <TextInput
          ref={input}
          multiline
          rows={1}
          scrollEnabled={false}
          aria-label="Add a skill"
          placeholder="Add a skill"
          placeholderTextColor={colors.muted}
          cursorColor={colors.gold}
          keyboardAppearance="dark"
          autoCorrect={false}
          maxLength={MAX_PASTED_CHARS}
          value={text}
          onChangeText={takeTyping}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      {text.trim() && !problem ? (
        <Row wrap style={styles.suggestions}>
          {suggestions.filter(Boolean).map((skill) => (
            <Chip
              key={skill}
              tone="info"
              icon={mdiPlus}
              label={skill}
              spokenLabel={`Add ${skill}`}
              onPress={() => takeSuggestion(skill)}
            />
          ))}
        </Row>
      ) : null}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { flexWrap: 'wrap', rowGap: 2, paddingVertical: space.xs },
  input: {
    ...type.value,
    flexGrow: 1,
    flexBasis: textSize(110),
    minWidth: 0,
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.text,
  },
  suggestions: { rowGap: 2, paddingHorizontal: space.sm },
});
