import { analyse } from '../_shared/ai/analyse.js';
import { describeEngines } from '../_shared/ai/settings.js';
import { JOB_LIMITS } from '../_shared/rules/jobLimits.js';
import { QUESTION_LIMITS, QUESTION_TYPES } from '../_shared/rules/questions.js';
import { serveActions } from '../_shared/serveActions.js';
import { array, number, object, string } from '../_shared/yup.js';
import { writeQuestions } from './writeQuestions.js';

const NEEDS_ROLE = 'Name the role first.';
const COUNT_RULE = `Ask for 1 to ${QUESTION_LIMITS.count} questions in all.`;

function totalIsAllowed(counts = {}) {
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return total >= 1 && total <= QUESTION_LIMITS.count;
}

const request = object({
  roleTitle: string()
    .required(NEEDS_ROLE)
    .matches(/\S/, NEEDS_ROLE)
    .max(JOB_LIMITS.maxTitleChars, `A role can have at most ${JOB_LIMITS.maxTitleChars} characters.`),
  skills: array(
    string()
      .defined()
      .max(JOB_LIMITS.maxSkillChars, `A skill can have at most ${JOB_LIMITS.maxSkillChars} characters.`),
  ).max(JOB_LIMITS.maxSkills, `Give at most ${JOB_LIMITS.maxSkills} skills.`),
  counts: object(
    Object.fromEntries(QUESTION_TYPES.map((type) => [type, number().integer(COUNT_RULE).min(0, COUNT_RULE)])),
  )
    .required(COUNT_RULE)
    .noUnknown('A question is multiple choice, coding, written or spoken.')
    .test('total', COUNT_RULE, totalIsAllowed),
  exclude: array(string().defined()).max(QUESTION_LIMITS.count),
});

async function generate({ input: { roleTitle, skills = [], counts, exclude = [] }, user }) {
  const wanted = Object.fromEntries(
    QUESTION_TYPES.filter((type) => counts[type]).map((type) => [type, counts[type]]),
  );
  const result = await analyse(writeQuestions, user.id, { roleTitle, skills, counts: wanted, exclude });
  return {
    ...result,
    questions: result.questions.map((question) => ({ id: crypto.randomUUID(), ...question })),
  };
}

serveActions({
  generate: { caller: 'recruiter', input: request, run: generate },
  engines: { caller: 'worker', input: object(), run: describeEngines },
});
