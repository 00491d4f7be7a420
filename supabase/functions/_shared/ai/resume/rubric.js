import { counted, listed, quoted, wordsOf } from '../prose.js';
import { roleInWords } from './roles.js';
import { isShownIn, isTemplateText, resultsAmong } from './statements.js';

const WANTED_SHARE_WITH_FIGURES = 0.55;
const WANTED_RESULTS = 6;
// A figure that only gives scale counts for less than one that shows a change.
const WORTH_OF_SCALE = 0.7;
const WANTED_SHARE_WITH_VERBS = 0.9;
const WANTED_STATEMENTS = 6;
const WANTED_SKILLS = 6;
const FEWEST_DIFFERENT_WORDS = 110;
const MOST_WORDS = 1100;
const LONGEST_EASY_LINE_WORDS = 34;
// No list of verbs is complete, so a line is quoted as verbless only when its first word cannot be a verb.
const NOUN_OPENER =
  /^(\P{L}|(an?|the|my|our|this|all|various|daily|weekly|monthly|first)\s|\p{L}+(tion|sion|ment|ance|ence|ity|ory|ical|ship)s?\b|\S+ of )/iu;
const CLICHE =
  /\b(hard[- ]?work(er|ing)|team player|go-getter|self[- ](starter|motivated)|results[- ](driven|oriented)|synerg\w+|various|etc)\b/i;

/** A suggestion is text of two or three lines: a title, perhaps a line quoted from the resume, and advice. */
const suggestion = (title, line, advice) => [title, line && quoted(line), advice].filter(Boolean).join('\n');

// Each part gives `earned` from 0 to 1 (or null where it cannot judge), and perhaps a strength and suggestions.

function contact({ hasEmail, hasPhone }) {
  const missing = listed([!hasEmail && 'an e-mail address', !hasPhone && 'a phone number'].filter(Boolean));
  return {
    earned: 0.65 * hasEmail + 0.35 * hasPhone,
    strength: !missing && 'Both an e-mail address and a phone number',
    suggestions: [missing && suggestion('Be easy to reach', null, `Add ${missing} at the top.`)],
  };
}

function sections({ sections: headed, roles, education }) {
  const hasEducation = headed.has('education') || Boolean(education);
  const present = ['summary', 'experience', 'education', 'skills'].filter((kind) => headed.has(kind));
  const aboutExperience = roles.length
    ? 'Your roles have no heading of their own. Readers and screening software both look for one.'
    : 'No roles were found. Placements, volunteering and your own projects count too.';
  return {
    earned: 0.45 * headed.has('experience') + 0.3 * hasEducation + 0.25 * headed.has('summary'),
    strength: present.length >= 3 && `Clear sections for ${listed(present)}`,
    suggestions: [
      !headed.has('experience') && suggestion('Add an Experience section', null, aboutExperience),
      !hasEducation &&
        suggestion('Add an Education section', null, 'Name your highest qualification or training.'),
      !headed.has('summary') &&
        suggestion(
          'Open with a summary',
          null,
          'In two lines, say what you do, for how long, and your best result.',
        ),
    ],
  };
}

function skills({ listedSkills, skills: all, statements }) {
  const count = listedSkills.length;
  const backed = listedSkills.filter((skill) => isShownIn(statements, skill)).length;
  const unlisted = listed(all.slice(count, count + 3));
  const advice = `Name the tools and methods that you use, since recruiters search for them.${unlisted && ` Your own text already points to ${unlisted}.`}`;
  return {
    earned: count / WANTED_SKILLS,
    strength:
      count >= WANTED_SKILLS &&
      `${count} skills${backed > 1 ? `, ${backed} backed by your roles` : ' that recruiters can search for'}`,
    suggestions: [
      count < WANTED_SKILLS &&
        suggestion(
          count ? `List more than ${counted(count, 'skill')}` : 'Add a Skills section',
          null,
          advice,
        ),
    ],
  };
}

function dates({ roles }) {
  const [first, ...others] = roles.filter((role) => !role.dates);
  const alike = others.length ? ` and ${counted(others.length, 'other')}` : '';
  return {
    earned: roles.length && roles.filter((role) => role.dates).length / roles.length,
    strength: roles.length > 1 && !first && 'Every role has its dates',
    suggestions: [
      first &&
        suggestion(
          'Date every role',
          roleInWords(first),
          `Give the month and year that you started and left this role${alike}.`,
        ),
    ],
  };
}

function figures({ statements, roles }) {
  const results = resultsAmong(statements);
  const plain = statements.filter(({ hasFigure }) => !hasFigure);
  const example = plain.find(({ opensWithAction }) => opensWithAction) ?? plain.at(-1);
  const worth = results.reduce((sum, { showsChange }) => sum + (showsChange ? 1 : WORTH_OF_SCALE), 0);
  const earned = worth / Math.max(statements.length * WANTED_SHARE_WITH_FIGURES, WANTED_RESULTS);
  const tally = results.length
    ? `So far ${results.length} of your ${statements.length} lines ${results.length > 1 ? 'have' : 'has'} a figure.`
    : 'No line has a figure yet.';
  const advice = example
    ? suggestion('Say what changed', example.text, `Add how many, how much or how fast. ${tally}`)
    : suggestion(
        'Add results',
        roles[0] && roleInWords(roles[0]),
        'List what you achieved, each with a figure: how many, how much or how fast.',
      );
  return {
    earned,
    strength:
      results.length > 1 && `${results.length} lines with figures, such as ${quoted(results[0].text)}`,
    suggestions: [earned < 1 && advice],
  };
}

function scoreOpeners({ statements, text }) {
  const timesUsed = (words) => text.match(words)?.length ?? 0;
  const isEnglish =
    timesUsed(/\b(and|the|of|for|to)\b/g) >= timesUsed(/\b(und|von|der|et|des|pour|y|para|los|het|voor)\b/g);
  if (!isEnglish) return { earned: null };
  const strong = statements.filter(({ opensWithAction }) => opensWithAction);
  const verbs = [...new Set(strong.map((line) => quoted(wordsOf(line.text.replace(/^I /, ''))[0])))].slice(
    0,
    3,
  );
  const [weak, ...otherWeak] = statements.filter(({ weakOpener }) => weakOpener);
  const verbless = statements.find((line) => !line.opensWithAction && NOUN_OPENER.test(line.text));
  const earned = statements.length && strong.length / statements.length / WANTED_SHARE_WITH_VERBS;
  const others = otherWeak.length ? `, here and in ${counted(otherWeak.length, 'other line')}` : '';
  return {
    earned,
    strength: earned >= 0.9 && verbs.length === 3 && `Lines that open with what you did: ${listed(verbs)}`,
    suggestions: [
      weak
        ? suggestion(
            'Claim your own part',
            weak.text,
            `${quoted(weak.weakOpener)} hides what you did yourself. Open with that instead${others}.`,
          )
        : earned < 1 &&
          verbless &&
          suggestion('Start with a verb', verbless.text, 'Say first what you did, then what came of it.'),
    ],
  };
}

function length({ text, statements, roles }) {
  const words = wordsOf([...new Set(text.toLowerCase().split('\n'))].join(' '));
  const isThin = new Set(words).size < FEWEST_DIFFERENT_WORDS;
  const isLong = words.length > MOST_WORDS;
  const barest = roles.slice(0, 3).find((role) => statements.filter((line) => line.role === role).length < 3);
  return {
    earned: Math.min(statements.length / WANTED_STATEMENTS, 1) * (isThin || isLong ? 0.5 : 1),
    flaw: isLong ? 'too long' : 'short on detail',
    suggestions: [
      isLong
        ? suggestion(
            'Cut it to two pages',
            null,
            `It has ${words.length.toLocaleString('en')} words. Give older roles a line or two each.`,
          )
        : (isThin || statements.length < WANTED_STATEMENTS) &&
          suggestion(
            'Give more detail',
            barest && roleInWords(barest),
            'Write three to five full lines for each recent role, on what you did and what came of it.',
          ),
    ],
  };
}

function readability({ statements, lines }) {
  const template = lines.find(({ text }) => isTemplateText(text));
  const long = statements.find(({ text }) => wordsOf(text).length > LONGEST_EASY_LINE_WORDS);
  const repeated = statements.find(({ isRepeated }) => isRepeated);
  const vague = statements.find(({ text }) => CLICHE.test(text));
  const suggestions = [
    template &&
      suggestion('Finish the template', template.text, 'This is sample text. Put your own in its place.'),
    long &&
      suggestion(
        'Split long lines',
        long.text,
        `At ${wordsOf(long.text).length} words, this is hard to skim.`,
      ),
    repeated &&
      suggestion(
        'Say it once',
        repeated.text,
        'This appears under more than one role. Say what was different each time.',
      ),
    vague &&
      suggestion(
        'Be specific',
        vague.text,
        `${quoted(CLICHE.exec(vague.text)[0])} tells a reader little. Name an example.`,
      ),
  ].filter(Boolean);
  return { earned: template ? 0 : 1 - suggestions.length / 3, suggestions };
}

/** Advice for a resume that no part finds fault with. */
export const finishingTouch = ({ statements }) =>
  suggestion(
    'Tailor it to each job',
    resultsAmong(statements)[0].text,
    'Move the results that matter most to that job, such as this one, into your summary.',
  );

/** Each part of the score, its points out of 100, and what a resume is called when this part costs it most. */
export const RUBRIC = [
  { judge: figures, points: 25, flaw: 'light on results' },
  { judge: dates, points: 14, flaw: 'hard to place in time' },
  { judge: sections, points: 14, flaw: 'a section short' },
  { judge: scoreOpeners, points: 13, flaw: 'too modest' },
  { judge: length, points: 12 },
  { judge: skills, points: 8, flaw: 'light on skills' },
  { judge: readability, points: 8, flaw: 'in need of an edit' },
  { judge: contact, points: 6, flaw: 'missing contact details' },
];
