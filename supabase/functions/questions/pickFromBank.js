import { fold } from '../_shared/rules/fold.js';
import { findAreas } from './areasFor.js';
import { GENERAL_AREA } from './bank/index.js';
import { dealQuestion, shuffled } from './dealQuestion.js';

const inWords = (items) => new Intl.ListFormat('en-GB').format(items);

/** Areas take turns in proportion to their weights: an area's nth question has the claim weight ÷ n. */
const pickOfKind = (areas, count, isWanted) =>
  areas
    .flatMap(({ questions, weight }) =>
      shuffled(questions.filter(isWanted)).map((question, place) => ({
        question,
        claim: weight / (place + 1),
      })),
    )
    .sort((a, b) => b.claim - a.claim)
    .slice(0, count)
    .map(({ question }) => dealQuestion(question));

function shortfall(counts, questions) {
  const gaps = Object.entries(counts).flatMap(([kind, count]) => {
    const found = questions.filter(({ type }) => type === kind).length;
    return found < count ? `${found} of ${count} ${kind === 'mcq' ? 'multiple choice' : kind}` : [];
  });
  return (
    gaps.length > 0 &&
    `The built-in bank ran short for this role: ${inWords(gaps)}. Add skills or write the rest yourself.`
  );
}

/** Returns the notice for a role that none of `areas` matches directly, or null. */
function describeCoverage(areas) {
  if (areas.some(({ isDirectMatch }) => isDirectMatch)) return null;
  const substitute = areas.length
    ? `questions from related work: ${inWords(areas.map(({ name }) => name))}`
    : 'only general questions about work';
  return `The built-in bank does not cover this role, so it offers ${substitute}.`;
}

/** Never fills a gap with another field's questions. `notice` says what is missing. */
export function pickFromBank({ counts, exclude, ...role }) {
  const suited = findAreas(role);
  const areas = suited.length ? suited : [{ ...GENERAL_AREA, weight: 1 }];
  const used = new Set(exclude.map(fold));
  const questions = Object.entries(counts).flatMap(([kind, count]) =>
    pickOfKind(areas, count, ({ type, prompt }) => type === kind && !used.has(fold(prompt))),
  );
  const notes = [describeCoverage(suited), shortfall(counts, questions)];
  return { questions, notice: notes.filter(Boolean).join(' ') || null };
}
