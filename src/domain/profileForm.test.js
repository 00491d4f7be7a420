import { profileSchema } from './profileForm';

const yearsOf = (typed) => profileSchema.validateSyncAt('experience_years', { experience_years: typed });

test.each([
  ['', 0],
  [' 4 ', 4],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['10+ Years', 10],
  ['3yrs', 3],
  ['18 months', 1.5],
])('experience typed as "%s" is %d years', (typed, years) => expect(yearsOf(typed)).toBe(years));

test.each(['lots', '-1', '61', '2019', '3-5', '1e1'])('experience typed as "%s" is refused', (typed) => {
  expect(() => yearsOf(typed)).toThrow('Enter a number from 0 to 60');
});
