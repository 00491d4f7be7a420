import { splitIntoTokens } from './tokens.js';

test.each([
  ['2.50 mL', ['2.5', 'ml']],
  ['.5', ['0.5']],
  ['1,000', ['1000']],
  ['at -18', ['at', '-18']],
  ['minus 18', ['-18']],
])('the number in %j is one normalised token', (text, expected) => {
  expect(splitIntoTokens(text)).toEqual(expected);
});

test('a name keeps its trailing + or #', () => {
  expect(splitIntoTokens('C, C++ or C#.')).toEqual(['c', 'c++', 'or', 'c#']);
});

test.each([
  ['5-10', ['5', '10']],
  ['n-1', ['n', '1']],
  ['x+y', ['x', 'y']],
])('the operator in %j is not part of a token', (text, expected) => {
  expect(splitIntoTokens(text)).toEqual(expected);
});
