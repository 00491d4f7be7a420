import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { size } from '../../styles/theme';
import { choosingProps } from './choosing';

const CHOSEN_ROLES = new Set(['radio', 'checkbox', 'tab']);

/** The base of everything that can be pressed. `onPress` gets no event. */
export function Touch({ role = 'button', label, onPress, disabled, style, children, ...rest }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...(CHOSEN_ROLES.has(role) && !disabled && choosingProps(onPress))}
      style={[styles.target, style, disabled && styles.disabled]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  disabled: { opacity: 0.55 },
});
