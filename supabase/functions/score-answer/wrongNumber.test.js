import { hasWrongNumber } from './wrongNumber.js';

test.each([
  ['2.5 ml', '5.2 ml', true],
  ['freezer -18 degree', 'freezer 18 degree', true],
  ['2.5 ml', '5 mg 2.5 ml', false],
  ['call 999', 'call ambulance give 30 compressions', false],
])('for the key %j, the answer %j has a wrong number: %s', (key, answer, expected) => {
  expect(hasWrongNumber(key.split(' '), answer.split(' '))).toBe(expected);
});
