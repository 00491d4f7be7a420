import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { skillMentionsOn } from '../../supabase/functions/_shared/rules/skills/findSkills.js';
import { outOf } from './samples.js';

/** A tokenised sentence as text again, with the places of the spans that each set of BIO tags marks. */
function sentenceOf({ tokens, tags_knowledge: knowledgeTags, tags_skill: skillTags }) {
  let text = '';
  const places = tokens.map((token) => {
    text += /^[,.;:)!?]/.test(token) && token.length === 1 ? '' : /(^|\()$/.test(text) ? '' : ' ';
    return { start: text.length, end: (text += token).length };
  });
  const spansOf = (tags) =>
    tags.flatMap((tag, first) => {
      const length = [...tags.slice(first + 1), 'O'].findIndex((next) => next !== 'I');
      return tag === 'B' ? { start: places[first].start, end: places[first + length].end } : [];
    });
  return { found: skillMentionsOn(text), knowledge: spansOf(knowledgeTags), skill: spansOf(skillTags) };
}

const overlapping = (spans, others) =>
  spans.filter((span) => others.some(({ start, end }) => span.start < end && start < span.end));

export function evaluateSkillSpans(folder) {
  const sentences = readFileSync(join(folder, 'skill-spans.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => sentenceOf(JSON.parse(line)));
  const count = (spansIn) => sentences.flatMap(spansIn).length;
  const mentions = count(({ found }) => found);
  return [
    {
      name: 'Precision: mentions that overlap a knowledge span',
      figure: outOf(
        count(({ found, knowledge }) => overlapping(found, knowledge)),
        mentions,
      ),
    },
    {
      name: 'Precision, counting spans tagged as skills too',
      figure: outOf(
        count(({ found, knowledge, skill }) => overlapping(found, [...knowledge, ...skill])),
        mentions,
      ),
    },
    {
      name: 'Recall: knowledge spans that overlap a mention',
      figure: outOf(
        count(({ found, knowledge }) => overlapping(knowledge, found)),
        count(({ knowledge }) => knowledge),
      ),
    },
  ];
}
