import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { KeyboardCollapsible } from '.';

const showKeyboard = (screenY) =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY } }));

beforeEach(() => {
  render(<KeyboardCollapsible />);
});

test('it stays expanded above a portrait keyboard', () => {
  showKeyboard(407);

  expect(screen.root).not.toHaveStyle({ height: 0 });
});

test('it collapses above a landscape keyboard', () => {
  showKeyboard(188);

  expect(screen.root).toHaveStyle({ height: 0 });
});

test('it expands when the keyboard hides', () => {
  showKeyboard(188);

  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(screen.root).not.toHaveStyle({ height: 0 });
});
