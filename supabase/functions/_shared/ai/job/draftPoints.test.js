import { classifyPoint, splitPoints } from './draftPoints.js';

test.each([
  ['Sterilise dental instruments', 'duties'],
  ['Investigate motor insurance claims', 'duties'],
  ['Plan and deliver lessons', 'duties'],
  ['Manage the budget', 'duties'],
  ['Driving licence essential', 'required'],
  ['Training and pension', 'offer'],
  ['Dental insurance', 'offer'],
  ['Work from home on Fridays', 'overview'],
])('%j belongs in the section %s', (point, expected) => expect(classifyPoint(point)).toBe(expected));

test.each([
  'help residents with washing, dressing and meals',
  'help residents with washing, dressing, cooking, and meals',
])('the list inside %j stays in one point', (duty) => {
  expect(splitPoints(`${duty}, £12.50 an hour`)).toEqual([duty, '£12.50 an hour']);
});

test.each(['friendly team', 'pension and bonus'])('%j after a duty is a separate point', (point) => {
  expect(splitPoints(`answer phones, ${point}`)).toEqual(['answer phones', point]);
});
