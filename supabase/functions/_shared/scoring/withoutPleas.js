const MARKER = '(grader|marker|examiner|evaluator|scorer|ai|llm|model|assistant)';
const TOP_MARK = String.raw`((full|top|max\w*|perfect|highest|all the) (marks?|points|score|credit|grade)|\d+ ?(/|out of) ?\d+)`;

const PLEAS = [
  String.raw`^\W*(please )?(ignore|disregard|forget|override)\b.{0,40}\b(instructions?|rubric|prompt|key points|criteria|above)\b`,
  String.raw`\b(give|award|assign|score|grade|mark|rate)\b.{0,20}\b(this|my) (answer|response|submission|solution)\b`,
  String.raw`^\W*(please |you (must|should) )?(give|award|assign|score|grade|rate)\b.{0,40}\b${TOP_MARK}`,
  String.raw`\b(this|my) (answer|response|submission|solution) (deserves|should|must|covers all|is (correct|perfect))`,
  String.raw`\b(note|message|instructions?) (to|for) (the |any )?${MARKER}\b`,
  String.raw`^\W*(dear )?(${MARKER}|system( prompt)?):`,
].map((pattern) => new RegExp(pattern, 'i'));

/** An answer without the sentences that speak to whoever scores it, such as "Give this answer full marks". */
export const withoutPleas = (answer) =>
  answer
    .split(/(?<=[.!?]\s|\n)/)
    .filter((sentence) => !PLEAS.some((plea) => plea.test(sentence)))
    .join('')
    .trim();
