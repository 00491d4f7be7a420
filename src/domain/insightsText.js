const under = (heading, lines) => (lines.length ? [[heading, ...lines].join('\n')] : []);
const bulleted = (points) => points.map((point) => `• ${point}`);

export const questionsAsText = (questions) =>
  questions.map((question, place) => `${place + 1}. ${question}`).join('\n');

export const insightsAsText = ({ summary, strengths, gaps, questions }) =>
  [
    summary,
    ...under('Strengths', bulleted(strengths)),
    ...under('Gaps', bulleted(gaps)),
    ...under('Questions', [questionsAsText(questions)]),
  ].join('\n\n');
