const POINTS = { mcq: 2, coding: 10, written: 5, spoken: 5 };

export const shuffled = (items) =>
  items
    .map((item) => ({ item, order: Math.random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);

/** Makes an assessment's question from the bank's or a model's. The right option's place is left to chance. */
export function dealQuestion({ right, wrong, ...question }) {
  const dealt = { ...question, points: POINTS[question.type] };
  if (question.type !== 'mcq') return dealt;
  const options = shuffled([...right, ...wrong]);
  const correct = options.flatMap((option, place) => (right.includes(option) ? place : []));
  return { ...dealt, options, correct, multiple: right.length > 1 };
}
