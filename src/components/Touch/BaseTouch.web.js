import { View } from 'react-native';
import { acceptTap } from './doubleTap';

const ACTIVATION_KEYS = new Set(['Enter', ' ']);
const TOUCH_SCREEN = window.matchMedia('(pointer: coarse)');
const DATA_SET = { pressable: true };

/**
 * Replaces Paper's ripple, which re-renders and forces a layout on every hover, focus and press.
 * public/index.html styles those states through `data-pressable`.
 */
export function BaseTouch({ controlKey, onPress, disabled, ...props }) {
  function handleClick(event) {
    event.stopPropagation();
    if (disabled) return;
    const isTap = event.detail > 0 && TOUCH_SCREEN.matches;
    const tap = { x: event.pageX, y: event.pageY, timestamp: event.timeStamp, controlKey };
    if (!isTap || acceptTap(tap)) onPress();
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
