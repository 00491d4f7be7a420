import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { MAX_TITLE_CHARS, stepForms, timeLimitIn } from './assessmentForm';
import { createFormDraft } from './formDraft';

const CLOSING_HOUR = 17;
const USUAL_DAYS_OPEN = 7;

export const closingAfter = (days) =>
  set(addDays(new Date(), days), {
    hours: CLOSING_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();

const withEnding = (title, ending) => ((title + ending).length > MAX_TITLE_CHARS ? title : title + ending);
const titleFor = (roleTitle) => roleTitle.trim() && withEnding(roleTitle.trim(), ' skills check');

/** The values with another role. The title follows the role until the recruiter writes their own. */
export const withRole = (values, { id = null, title, skills = values.jobId ? [] : values.skills }) => ({
  ...values,
  jobId: id,
  roleTitle: title,
  skills,
  title: ['', titleFor(values.roleTitle)].includes(values.title) ? titleFor(title) : values.title,
});

export const newValues = (id) => ({
  id,
  step: 0,
  jobId: null,
  roleTitle: '',
  title: '',
  skills: [],
  questions: [],
  // The question open in the editor, and the last generated batch.
  editing: null,
  generated: null,
  timeLimitMin: '30',
  mode: 'open',
  expiresAt: closingAfter(USUAL_DAYS_OPEN),
  savedExpiresAt: null,
});

export const valuesToEdit = (assessment) => ({
  ...newValues(assessment.id),
  jobId: assessment.job_id,
  roleTitle: assessment.job_title,
  title: assessment.title,
  skills: assessment.job_skills,
  questions: assessment.questions,
  timeLimitMin: String(assessment.time_limit_min),
  mode: assessment.mode,
  expiresAt: assessment.expires_at,
  savedExpiresAt: assessment.expires_at,
});

export const valuesToReopen = (assessment) => ({
  ...valuesToEdit(assessment),
  step: stepForms.length - 1,
  expiresAt: closingAfter(USUAL_DAYS_OPEN),
});

export const valuesToCopy = (assessment, id) => ({
  ...valuesToEdit(assessment),
  id,
  title: withEnding(assessment.title, ' (copy)'),
  expiresAt: closingAfter(USUAL_DAYS_OPEN),
  savedExpiresAt: null,
});

/** Each way into the wizard has a draft of its own. */
export const draftNameFor = ({ assessmentId, copyOf, jobId }) =>
  ['assessment', assessmentId, copyOf, jobId].join('/');

/** createFormDraft, with each unedited question reduced to its id. Changing only the step makes no draft. */
export function createDraft(values, start) {
  const changes = createFormDraft({ ...values, step: start.step }, start);
  if (!changes) return null;
  const draft = { ...changes, ...(values.step !== start.step && { step: values.step }) };
  const untouched = new Set(start.questions.map((question) => JSON.stringify(question)));
  const idOrEdited = (question) => (untouched.has(JSON.stringify(question)) ? question.id : question);
  return { ...draft, ...(draft.questions && { questions: draft.questions.map(idOrEdited) }) };
}

export const valuesFrom = (draft, start) => ({
  ...start,
  ...draft,
  questions: (draft?.questions ?? start.questions).flatMap((entry) =>
    typeof entry === 'string' ? start.questions.filter(({ id }) => id === entry) : [entry],
  ),
});

export function withQuestion(questions, question) {
  const index = questions.findIndex(({ id }) => id === question.id);
  return index < 0 ? [...questions, question] : questions.map((each, at) => (at === index ? question : each));
}

export function withQuestionMoved(questions, from, to) {
  const moved = [...questions];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/** What a taker would be given for a saved assessment, a draft, or a draft of edits; or null with no questions. */
export function previewOf(assessment, draft) {
  const values = valuesFrom(draft, assessment ? valuesToEdit(assessment) : newValues());
  const timeLimitMin = timeLimitIn(values);
  if (!values.questions.length || !timeLimitMin) return null;
  return {
    timeLimitMin,
    questions: values.questions.map(({ correct, keyPoints, testCases, ...asked }) => ({
      ...asked,
      example: testCases?.[0],
    })),
  };
}
