import { selectionAsync } from 'expo-haptics';
import { TouchableRipple } from 'react-native-paper';

const SELECTION_ROLES = new Set(['radio', 'checkbox', 'tab']);

export function BaseTouch({ onPress, children, ...props }) {
  function handlePress() {
    if (SELECTION_ROLES.has(props.role)) selectionAsync();
    onPress();
  }

  return (
    <TouchableRipple borderless onPress={handlePress} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
