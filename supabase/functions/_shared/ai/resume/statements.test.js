import { findStatements, isShownIn } from './statements.js';

const parseBullet = (text) => findStatements([{ text, isBullet: true, section: 'experience' }], [])[0];

test.each([
  ['Built weekly pipeline reports in Salesforce', false],
  ['Built dashboards for the sales team', false],
  ['Managed five direct reports', true],
])('%j is about leading people: %s', (text, expected) =>
  expect(parseBullet(text).leadsPeople).toBe(expected),
);

test.each([
  ['Migrated the dashboard to React 18 and Node 20', false],
  ['Upgraded services to Angular 12 and .NET 6', false],
  ['Moved to Python 3.12', false],
  ['Made the build in React 40% faster', true],
  ['Shipped 18 React apps', true],
])('%j has a figure: %s', (text, expected) => expect(parseBullet(text).hasFigure).toBe(expected));

test.each([
  ['Titrate vasoactive drips', true],
  ['Give personal care', true],
  ['Preparing monthly reports', true],
  ['Design of a new ward', false],
])('%j starts with an action: %s', (text, expected) =>
  expect(parseBullet(text).opensWithAction).toBe(expected),
);

test.each([
  ['Manage patients; chart in Epic', 'Epic', true],
  ['Led the R&D group', 'R', false],
  ['Go to client sites', 'Go', false],
])('%j shows the skill %s: %s', (text, skill, expected) => {
  expect(isShownIn([parseBullet(text)], skill)).toBe(expected);
});
