import { View } from 'react-native';

const ACTIVATION_KEYS = new Set(['Enter', ' ']);
const DATA_SET = { pressable: true };

/**
 * Replaces Paper's ripple, which re-renders and forces a layout on every hover, focus and press.
 * public/index.html styles those states through `data-pressable`.
 */
export function BaseTouch({ onPress, disabled, ...props }) {
  function handleClick(event) {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  // Only the button role renders a <button>, which the browser activates from the keyboard.
  function handleKeyDown(event) {
    if (props.role === 'button' || !ACTIVATION_KEYS.has(event.key)) return;
    event.preventDefault();
    handleClick(event);
  }

  return (
    <View
      dataSet={DATA_SET}
      aria-disabled={Boolean(disabled)}
      tabIndex={disabled ? -1 : 0}
      onClick={handleClick}
      onKeyDown={handleKeyDown}
      {...props}
    />
  );
}
