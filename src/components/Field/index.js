import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { inputFrame, Labelled } from '../Labelled';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
const KINDS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  verbatim: VERBATIM,
};

/** A text input for the canvas or a sheet. `kind` picks its keyboard; `hideLabel` leaves the label to screen readers. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  kind,
  icon,
  trailing,
  grow,
  style,
  onBlur,
  ...input
}) {
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <Labelled label={hideLabel ? null : label} error={error} hint={hint} grow={grow}>
      <View style={[inputFrame({ isFocused, error }), input.multiline && styles.area]}>
        {icon ? <Icon path={icon} size={22} tone="muted" /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          cursorColor={colors.gold}
          // iOS scrolls a multiline input above the keyboard only if the input does not scroll itself.
          scrollEnabled={!input.multiline}
          secureTextEntry={kind === 'password' && !isRevealed}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline ? styles.lines : styles.line, style]}
          {...KINDS[kind]}
          {...input}
        />
        {kind === 'password' && (
          <IconButton
            icon={isRevealed ? mdiEyeOffOutline : mdiEyeOutline}
            label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
            tone="muted"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  area: { borderRadius: radius.area },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingVertical: space.gap, color: colors.text },
  line: { fontFamily: type.value.fontFamily, fontSize: type.value.fontSize },
  lines: { ...type.body, minHeight: 112, verticalAlign: 'top' },
});
