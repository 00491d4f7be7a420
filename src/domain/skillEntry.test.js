import { addSkills } from './skillEntry';

test.each([
  ['html/css', ['HTML', 'CSS']],
  ['CI/CD', ['CI/CD']],
  ['Day/night cover', ['Day/night cover']],
])('%j is added as %j', (text, expectedSkills) => {
  expect(addSkills([], text, 30).skills).toEqual(expectedSkills);
});
