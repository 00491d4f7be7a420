import { skillField } from '../../_shared/rules/skills/index.js';
import { AREAS } from './index.js';

const questions = AREAS.flatMap((area) => area.questions);
const choices = questions.filter(({ type }) => type === 'mcq');
const lengthsOf = (options) => options.map((option) => option.length);

test('the bank has at least 150 different questions over at least 15 areas', () => {
  expect(new Set(questions.map(({ prompt }) => prompt)).size).toBe(questions.length);
  expect(questions.length).toBeGreaterThanOrEqual(150);
  expect(AREAS.length).toBeGreaterThanOrEqual(15);
});

test.each(AREAS)('$name has each kind of question, and names skills that the vocabulary knows', (area) => {
  expect(area.questions.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['mcq', 'written', 'spoken']),
  );
  expect(area.skills.filter((skill) => !skillField(skill))).toEqual([]);
});

test('each written and spoken question has at least three key points', () => {
  const open = questions.filter(({ type }) => type === 'written' || type === 'spoken');
  expect(open.filter(({ keyPoints }) => keyPoints.length < 3)).toEqual([]);
});

test('each multiple-choice question has four different options', () => {
  expect(choices.filter(({ right, wrong }) => new Set([...right, ...wrong]).size !== 4)).toEqual([]);
});

test('no right option stands out by its length', () => {
  const standsOut = ({ right, wrong }) => Math.max(...lengthsOf(right)) > Math.max(...lengthsOf(wrong)) + 4;
  expect(choices.filter(standsOut)).toEqual([]);
});

test.each([
  ['longest', Math.max],
  ['shortest', Math.min],
])('always picking the %s option does about as well as guessing', (_, extreme) => {
  const single = choices.filter(({ right }) => right.length === 1);
  const chances = single.map(({ right, wrong }) => {
    const lengths = lengthsOf([...right, ...wrong]);
    return lengths[0] === extreme(...lengths)
      ? 1 / lengths.filter((length) => length === lengths[0]).length
      : 0;
  });
  expect(chances.reduce((sum, chance) => sum + chance) / single.length).toBeCloseTo(0.25, 1);
});
