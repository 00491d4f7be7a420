import { getFirstName, getInitials } from './words';

test.each([
  ['Mei Tanaka', 'Mei'],
  ['Dr. Mei Tanaka', 'Mei'],
  ['prof dr Mei Tanaka', 'Mei'],
  ['Drew Miller', 'Drew'],
  ['Dr', 'Dr'],
])('getFirstName(%j) is %j', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test('getInitials ignores an honorific', () => {
  expect(getInitials('Dr. Mei Tanaka')).toBe('MT');
});

test.each([
  ['Okafor, Amara', 'Amara'],
  ['De Souza, Anna Maria', 'Anna'],
  ['Ada Obi, RN', 'Ada'],
  ['Luis Ferreira, Jr', 'Luis'],
])('the first name in %j is %s', (name, expectedFirstName) => {
  expect(getFirstName(name)).toBe(expectedFirstName);
});
