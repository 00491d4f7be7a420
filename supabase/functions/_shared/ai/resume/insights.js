import { skillField } from '../../rules/skills/index.js';
import { counted, listed, quoted } from '../prose.js';
import { list, shape, text } from '../replySchema.js';
import { mergedSpans, monthInWords } from './dateRanges.js';
import { interviewQuestionsFor, QUESTION_COUNT } from './interviewQuestions.js';
import { factsOf, parseResume, textForModel } from './parseResume.js';
import { roleInWords } from './roles.js';
import { isShownIn, isTemplateText, resultsAmong } from './statements.js';

const MOST_POINTS = 5;
const NOTABLE_BREAK_MONTHS = 13;
const QUALIFICATIONS = {
  secondary: 'Finished secondary school',
  diploma: 'Holds a diploma or associate degree',
  bachelor: 'Holds a bachelor’s degree',
  master: 'Holds a master’s degree',
  doctorate: 'Holds a doctorate',
};

function summaryOf({ headline, experienceYears, roles, skills, education }) {
  const [latest] = roles;
  const knownFirst = skills.toSorted((a, b) => !skillField(a) - !skillField(b));
  const years =
    experienceYears < 1 ? 'under a year' : `about ${counted(Math.round(experienceYears), 'year')}`;
  const across = roles.length > 1 ? ` across ${roles.length} roles` : '';
  const career =
    experienceYears === null
      ? across && ` with experience${across}`
      : ` with ${years} of experience${across}`;
  return [
    (headline || career) && `${headline || 'A candidate'}${career}`,
    latest &&
      `${latest.dates?.isOngoing ? 'Currently' : 'Most recently'} ${latest.employer && [headline, ''].includes(latest.title) ? `at ${latest.employer}` : roleInWords(latest)}`,
    skills.length > 0 && `Skills include ${listed(knownFirst.slice(0, 5))}`,
    education && QUALIFICATIONS[education.level],
  ]
    .filter(Boolean)
    .map((sentence) => sentence.replace(/\.?$/, '.'))
    .join(' ');
}

function strengthsOf({ statements, roles, education, certifications }) {
  const leading = statements.find(({ leadsPeople }) => leadsPeople);
  const result = resultsAmong(statements).find((line) => line !== leading);
  const used = [...new Set(statements.flatMap(({ skills }) => skills))];
  const [latest, earlier] = roles;
  const hasMovedWithin =
    latest?.title &&
    earlier?.title &&
    earlier.title !== latest.title &&
    latest.employer &&
    earlier.employer === latest.employer;
  const tenureYears = latest?.dates && Math.floor((latest.dates.end - latest.dates.start) / 12);
  return [
    result &&
      `${result.showsChange ? 'Shows measured results' : 'Gives the scale of the work'}: ${quoted(result.text)}.`,
    leading && `Has led or developed people: ${quoted(leading.text)}.`,
    used.length > 1 && `The work described shows ${listed(used.slice(0, 4))}.`,
    hasMovedWithin && `Moved from ${earlier.title} to ${latest.title} with the same employer.`,
    tenureYears >= 3 && `Has spent ${tenureYears} years in the latest role (${roleInWords(latest)}).`,
    certifications.length > 0 && `Lists a certification or course: ${quoted(certifications[0])}.`,
    education && `${QUALIFICATIONS[education.level]}: ${quoted(education.text)}.`,
  ];
}

/** Describes the latest long period that neither `roles` nor `breakDates` cover, or returns null. */
function describeUnexplainedGap({ roles, breakDates, now }) {
  if (roles.some(({ dates }) => !dates)) return null;
  const spans = mergedSpans([...roles.map(({ dates }) => dates), ...breakDates]);
  const gapIndex = spans.findLastIndex(
    ({ end }, index) => (spans[index + 1]?.start ?? now) - end >= NOTABLE_BREAK_MONTHS,
  );
  if (gapIndex < 0) return null;
  const from = monthInWords(spans[gapIndex].end - 1);
  const next = spans[gapIndex + 1];
  return `No role is listed ${next ? `between ${from} and ${monthInWords(next.start)}` : `after ${from}`}.`;
}

function gapsOf(resume) {
  const { statements, roles, listedSkills, education, lines } = resume;
  const undated = roles.filter(({ dates }) => !dates);
  const weak = statements.filter(({ weakOpener }) => weakOpener);
  const results = resultsAmong(statements);
  const unshown = listedSkills.filter(
    (skill) => ![null, 'general', 'languages'].includes(skillField(skill)) && !isShownIn(statements, skill),
  );
  const template = lines.find((line) => isTemplateText(line.text));
  const isAboveRoles =
    /\b(senior|lead|principal)\b/i.test(resume.headline) &&
    /\b(junior|intern|trainee)\b/i.test(roles[0]?.title);
  return [
    template && `Template text is still in place: ${quoted(template.text)}.`,
    !roles.length && 'No work history could be found.',
    isAboveRoles &&
      `The headline says ${quoted(resume.headline)}, but the latest role is ${quoted(roles[0].title)}.`,
    undated.length > 0 &&
      `No dates are given for ${listed(undated.slice(0, 3).map((role) => quoted(roleInWords(role))))}.`,
    describeUnexplainedGap(resume),
    roles.length > 0 &&
      statements.length < 4 &&
      `The work itself is ${statements.length ? `described in only ${counted(statements.length, 'line')}` : 'not described'}.`,
    statements.length >= 4 &&
      results.length < statements.length / 3 &&
      `${results.length ? `Only ${results.length}` : 'None'} of the ${statements.length} lines about the work ${results.length > 1 ? 'give' : 'gives'} a figure, so its impact is hard to judge.`,
    weak.length > 1 && `Their own part is unclear in ${weak.length} lines, such as ${quoted(weak[0].text)}.`,
    unshown.length > 0 &&
      `${listed(unshown.slice(0, 4))} ${unshown.length > 1 ? 'are' : 'is'} listed, with no example of use.`,
    !listedSkills.length && 'There is no skills section.',
    !education && 'No finished qualification is named.',
  ];
}

function builtIn(input) {
  const resume = parseResume(input);
  const firstFew = (points) => points.filter(Boolean).slice(0, MOST_POINTS);
  return {
    ...factsOf(resume),
    headline: resume.headline,
    summary: summaryOf(resume),
    strengths: firstFew(strengthsOf(resume)),
    gaps: firstFew(gapsOf(resume)),
    questions: interviewQuestionsFor(resume),
  };
}

export const resumeInsights = {
  name: 'resume-insights',
  version: 2,
  builtIn,
  model: {
    instructions: [
      'You brief a recruiter on a resume before an interview. Write plain English.',
      `Give a summary of two to four sentences, up to ${MOST_POINTS} strengths, up to ${MOST_POINTS} gaps and exactly ${QUESTION_COUNT} different open questions.`,
      'Tie every point and question to a role, result or skill in this resume. A gap is something that the resume leaves unclear or unproven.',
      'State only what the resume supports. Say and ask nothing about age, health, family, origin, religion or gender, and do not advise for or against hiring.',
    ].join('\n'),
    data: (input) => ({ thisMonth: input.today, resume: textForModel(input) }),
    reply: () =>
      shape({
        summary: text(700),
        strengths: list(text(300), 0, MOST_POINTS),
        gaps: list(text(300), 0, MOST_POINTS),
        questions: list(text(350), QUESTION_COUNT, QUESTION_COUNT),
      }),
  },
};
