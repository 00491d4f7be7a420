import { selectionAsync } from 'expo-haptics';

/** What a control that is chosen, rather than pressed, does on this platform. */
export const choosingProps = (onPress) => ({
  onPress() {
    selectionAsync();
    onPress();
  },
});
