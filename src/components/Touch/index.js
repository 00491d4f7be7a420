import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../styles/theme';
import { BaseTouch } from './BaseTouch';

/**
 * The base of everything that can be pressed. `onPress` gets no event.
 * Both halves of a double tap count only if they hit the same `controlKey`, which defaults to the label.
 */
export function Touch({ role = 'button', label, disabled, style, ...rest }) {
  const id = useId();
  return (
    <BaseTouch
      role={role}
      aria-label={label}
      controlKey={label ?? id}
      disabled={disabled}
      style={[styles.target, style, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  disabled: { opacity: 0.55 },
});
