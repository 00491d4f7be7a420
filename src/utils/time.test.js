import { formatSeconds } from './time';

test.each([
  [0, '0:00'],
  [47, '0:47'],
  [59.6, '1:00'],
  [600, '10:00'],
  [7500, '2:05:00'],
])('%d seconds read %s', (seconds, text) => {
  expect(formatSeconds(seconds)).toBe(text);
});
