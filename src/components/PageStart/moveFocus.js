import { AccessibilityInfo } from 'react-native';

export const receivesFocus = { accessible: true };

export function moveFocusTo(view) {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
