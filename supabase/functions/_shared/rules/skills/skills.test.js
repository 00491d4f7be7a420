import { canonicalSkill, findSkills, skillField, skillKey, suggestSkills, uniqueSkills } from './index.js';
import { allSpellings } from './vocabulary.js';

test('the vocabulary has over 1,000 skills, and no spelling belongs to two', () => {
  expect(new Set(allSpellings().map(({ name }) => name)).size).toBeGreaterThan(1000);
  expect(allSpellings().filter(({ text, name }) => canonicalSkill(text) !== name)).toEqual([]);
  expect(['CPR', 'welding', 'payroll', 'cold calls', 'data entry'].map(skillField)).toEqual([
    'care',
    'trades',
    'finance',
    'sales',
    'office',
  ]);
});

test.each([
  ['reactjs', 'React'],
  [' NODE JS ', 'Node.js'],
  ['k8s', 'Kubernetes'],
  ['data visualization', 'Data visualisation'],
  ['Health & Safety', 'Health and safety'],
  ['c++', 'C++'],
  ['c#', 'C#'],
  ['c', 'C'],
  ['Dry  stone walling', 'Dry stone walling'],
  ['C言語', 'C言語'],
])('%s is called %s', (typed, name) => expect(canonicalSkill(typed)).toBe(name));

test('a list keeps one of each skill, in order', () => {
  expect(uniqueSkills(['JS', 'Crêpes', ' ', 'javascript', 'crepes'])).toEqual(['JavaScript', 'Crêpes']);
  expect(skillKey('Postgres')).toBe(skillKey('postgresql'));
});

test('suggestions put names before aliases and leave out what is chosen', () => {
  expect(suggestSkills('reac', { limit: 2 })).toEqual(['React', 'React Native']);
  expect(suggestSkills('reac', { except: ['react.js'] })).toEqual(['React Native']);
  expect(suggestSkills('k8')).toEqual(['Kubernetes']);
  expect(suggestSkills(' ')).toEqual([]);
});

test.each([
  ['Go, Rust and Python', ['Go', 'Rust', 'Python']],
  ['Built React dashboards from Excel exports', ['React', 'Excel']],
  ['skills: python, go, react', ['Python', 'Go', 'React']],
  ['C/C++, C# and .NET', ['C', 'C++', 'C#', '.NET']],
  ['Shipped two React Native apps', ['React Native']],
  ['Fluent in French and German', ['French', 'German']],
  ['Gave wound care and IV therapy. Wound care again.', ['Wound care', 'IV therapy']],
])('finds the skills in "%s"', (text, skills) => expect(findSkills(text)).toEqual(skills));

test.each([
  'I go the extra mile, react quickly and excel at my job',
  'Excel at everything. React to change. Go further.',
  'Led a sales force, and have a word in design choices',
  'Met Taylor Swift in Spring 2021 for R&D with C-level guests',
  'Training is provided by the Marketing department',
  'See github.com/ada or write to python@example.net',
])('finds none in "%s"', (text) => expect(findSkills(text)).toEqual([]));

test.each(['accessibility', 'Web accessibility', 'WCAG'])('%j is the skill Accessibility', (spelling) => {
  expect(canonicalSkill(spelling)).toBe('Accessibility');
});
