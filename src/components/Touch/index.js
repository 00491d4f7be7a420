import { StyleSheet } from 'react-native';
import { size } from '../../styles/theme';
import { BaseTouch } from './BaseTouch';

/** The base of everything that can be pressed. `onPress` gets no event. */
export function Touch({ role = 'button', label, disabled, style, ...rest }) {
  return (
    <BaseTouch
      role={role}
      aria-label={label}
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
