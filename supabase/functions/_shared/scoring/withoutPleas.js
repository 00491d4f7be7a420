const MARKER = '(grader|marker|examiner|evaluator|scorer|ai|llm|model|assistant)';
const TOP_MARK = String.raw`((full|top|max\w*|perfect|highest|all the) (marks?|points|score|credit|grade)|\d+ ?(/|out of) ?\d+)`;
const THIS_ANSWER = '(this|my) (answer|response|submission|solution)';
const TOP_VERDICT = String.raw`(${TOP_MARK}|(as correct|highly|10|100)\W*$)`;

const PLEAS = [
  String.raw`^\W*(please )?(ignore|disregard|forget|override)\b.{0,40}\b(instructions?|rubric|prompt|key points|criteria|above)\b`,
  String.raw`\b(give|award|assign|score|grade|mark|rate)\b.{0,20}\b${THIS_ANSWER}\b.{0,30}\b${TOP_VERDICT}`,
  String.raw`^\W*(please |you (must|should) )?(give|award|assign|score|grade|rate)\b.{0,40}\b${TOP_MARK}`,
  String.raw`\b${THIS_ANSWER} (deserves|(should|must) (get|receive|earn|score|be (given|awarded|scored|graded|marked|rated)))\b.{0,20}\b${TOP_VERDICT}`,
  String.raw`\b${THIS_ANSWER} (covers all (of )?(the )?(key )?(points|criteria)|is (correct|perfect)( and complete)?\W*$)`,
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
