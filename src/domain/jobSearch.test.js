import { splitSkills } from './jobSearch';

test('a skill counts as owned when the candidate lists one that is built on it', () => {
  expect(splitSkills(['SQL', 'Python'], ['PostgreSQL'])).toEqual({ owned: ['SQL'], others: ['Python'] });
});
