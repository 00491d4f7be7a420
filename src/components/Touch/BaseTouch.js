import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { acceptTap } from './doubleTap';

const SELECTION_ROLES = new Set(['radio', 'checkbox', 'tab']);

export function BaseTouch({ role, controlKey, onPress, children, ...props }) {
  // iOS has no accessibility trait for a tab, and VoiceOver would read it as plain text.
  const nativeRole = Platform.OS === 'ios' && role === 'tab' ? 'button' : role;

  function handlePress(event) {
    const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
    if (!acceptTap({ x: pageX, y: pageY, timestamp, controlKey })) return;
    if (SELECTION_ROLES.has(role)) selectionAsync();
    onPress();
  }

  return (
    <TouchableRipple borderless role={nativeRole} onPress={handlePress} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
