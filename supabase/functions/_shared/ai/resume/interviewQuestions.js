import { isCredential, skillField } from '../../rules/skills/index.js';
import { quoted } from '../prose.js';
import { roleInWords } from './roles.js';
import { isShownIn, resultsAmong } from './statements.js';

export const QUESTION_COUNT = 8;

const SKILL_PROBES = [
  [
    /software|data|infrastructure/,
    'What have you built with it, and what went wrong that you had to track down?',
  ],
  [/care/, 'Describe a time when someone in your care depended on it. What did you watch for?'],
  [
    /trades|engineering|operations|science/,
    'Describe the hardest job that needed it. How did you check that the work was right?',
  ],
  [/finance|legal/, 'Describe a time when it helped you catch an error or a risk. What did you do next?'],
  [/sales|marketing/, 'Which deal, customer or campaign shows it best, and what were the numbers?'],
  [/design/, 'Which piece of your work shows it best, and what did you change after feedback?'],
  [/languages/, 'When did you last use it at work, and for what?'],
];

const ABOUT_A_RESULT = [
  (line) => `You write ${line}. What was your own part in that, and how was the result measured?`,
  (line) => `Take us through ${line}. What was the hardest decision along the way?`,
  (line) => `Looking back at ${line}, what nearly went wrong, and what would you do differently now?`,
];
const ABOUT_A_TASK = [
  (line) => `Your resume says ${line}. How did you go about it, and what came of it?`,
  (line) => `You write ${line}. How did you know that you were doing it well?`,
  (line) => `What was the most difficult part of ${line}, and how did you handle it?`,
];
// Any resume has at least one subject, so these alone are enough for a full set.
const ABOUT_ANY_SUBJECT = [
  (subject) => `What are you proudest of from ${subject}, and why?`,
  (subject) => `Tell us about a mistake that you made in ${subject}. How did you put it right?`,
  (subject) => `What did you have to learn fastest in ${subject}, and how did you go about it?`,
  (subject) => `Describe a disagreement that came up in ${subject}. How was it settled?`,
  (subject) => `When there was too much to do in ${subject}, how did you choose what came first?`,
  (subject) => `What is the most useful feedback that you had on ${subject}, and what did you change?`,
  (subject) => `What would you teach a newcomer first, from ${subject}?`,
  (subject) => `Which part of ${subject} do you want more of in your next job, and which part less?`,
];

const askEach = (subjects, templates) =>
  subjects.slice(0, templates.length).map((subject, place) => templates[place](subject));
const quotes = (statements) => statements.map(({ text }) => quoted(text));
const timeIn = (role) => `your time ${role.title ? 'as' : 'at'} ${roleInWords(role)}`;

function aboutMove([latest, earlier]) {
  if (
    !earlier?.dates ||
    earlier.dates.end > latest.dates.start + 6 ||
    roleInWords(latest) === roleInWords(earlier)
  )
    return [];
  return [
    latest.employer === earlier.employer
      ? `You went from ${earlier.title || 'an earlier role'} to ${roleInWords(latest)}. What did you take on that was new to you?`
      : `What led you from ${roleInWords(earlier)} to ${roleInWords(latest)}, and how did your responsibilities change?`,
  ];
}

function askAboutSkills({ skills, listedSkills, statements }) {
  const isBare = (skill) => listedSkills.includes(skill) && !isShownIn(statements, skill);
  const weight = (skill) => 2 * [null, 'general', 'languages'].includes(skillField(skill)) - isBare(skill);
  const probe = (skill) =>
    SKILL_PROBES.find(([fields]) => fields.test(skillField(skill)))?.[1] ??
    'When did it last make a difference to your work, and how?';
  return askEach(
    skills.filter((skill) => !isCredential(skill)).sort((a, b) => weight(a) - weight(b)),
    [
      (skill) => `Your resume names ${skill}${isBare(skill) ? ' without an example' : ''}. ${probe(skill)}`,
      (skill) => `What is the most demanding work that has called on ${skill}, and what did it teach you?`,
    ],
  );
}

function aboutTraining({ certifications, education }) {
  const training = certifications[0] ?? education?.text;
  return training
    ? [`What did you learn for ${quoted(training)} that you still use, and when did you last use it?`]
    : [];
}

function aboutAnySubject({ roles, education, skills }) {
  const studies = education ? [`your studies (${quoted(education.text)})`] : [];
  const subjects = roles.length
    ? roles.slice(0, 3).map(timeIn)
    : [...studies, ...skills.map((skill) => `your ${skill} work`)];
  return ABOUT_ANY_SUBJECT.map((ask, place) => ask(subjects[place % subjects.length]));
}

/** Eight different questions, each about something in this resume, over as many sides of it as it shows. */
export function interviewQuestionsFor(resume) {
  const unasked = new Set(resume.statements);
  const take = (statements, count) =>
    statements
      .filter((line) => unasked.has(line))
      .slice(0, count)
      .filter((line) => unasked.delete(line));
  const takeOne = (test) => quotes(take(resume.statements.filter(test), 1));
  const leading = takeOne(({ leadsPeople }) => leadsPeople);
  const project = takeOne(({ section }) => section === 'projects');
  const results = quotes(take(resultsAmong(resume.statements), ABOUT_A_RESULT.length));
  const shared = takeOne(({ weakOpener }) => weakOpener);
  const sides = [
    askEach(results, ABOUT_A_RESULT),
    aboutMove(resume.roles),
    leading.map(
      (line) => `You write ${line}. Tell us about one of those people who was struggling, and what you did.`,
    ),
    askAboutSkills(resume),
    shared.map((line) => `In ${line}, which part was yours alone, and which decisions did you make?`),
    askEach(quotes(take(resume.statements, ABOUT_A_TASK.length)), ABOUT_A_TASK),
    project.map((line) => `You mention ${line}. What problem were you solving, and for whom?`),
    // Work comes first, so this waits for the second round.
    [undefined, ...aboutTraining(resume)],
  ];
  const inTurn = [0, 1, 2].flatMap((round) => sides.flatMap((side) => side[round] ?? []));
  return [...new Set([...inTurn, ...aboutAnySubject(resume)])].slice(0, QUESTION_COUNT);
}
