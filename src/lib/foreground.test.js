import { AppState } from 'react-native';
import { watchBackground } from './foreground';

test.each([
  ['background', 1],
  ['inactive', 0],
  ['active', 0],
])('watchBackground on AppState "%s" calls its listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  watchBackground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
