import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touch } from '.';
import { ThemeWrapper } from '../../../dev/testing/ThemeWrapper';

let timestamp = 0;

/** Renders a control named `label`, and taps it `delayMs` after the last tap. Returns its press handler. */
function tapNewControl(label, delayMs) {
  const onPress = jest.fn();
  render(<Touch label={label} onPress={onPress} />, { wrapper: ThemeWrapper });
  timestamp += delayMs;
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 100, pageY: 700, timestamp } });
  return onPress;
}

beforeEach(() => {
  tapNewControl('Next', 1000);
});

test('a double tap does not press the control that replaced the first', () => {
  expect(tapNewControl('Create link', 200)).not.toHaveBeenCalled();
});

test('a double tap presses the same control twice', () => {
  expect(tapNewControl('Next', 200)).toHaveBeenCalled();
});

test('a later tap presses the control that replaced the first', () => {
  expect(tapNewControl('Create link', 400)).toHaveBeenCalled();
});
