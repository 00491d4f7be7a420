import { fold } from '../../rules/fold.js';
import { keysShowing } from '../../rules/impliedSkills.js';
import { skillField, skillKey } from '../../rules/skills/index.js';
import { EDUCATION_LEVELS } from '../degrees.js';
import { wordsOf } from './jobNeeds.js';

const WORD_START = '(?<![\\p{L}\\p{N}])';

// The resume's reader has already told "React" from "react". A skill that it does not know is looked for as a phrase.
function phraseOf(skill) {
  const words = wordsOf(skill).map((word) => word.replaceAll('+', '\\+'));
  if (skillField(skill) || words.length === 0) return null;
  return new RegExp(`${WORD_START}${words.join('[^\\p{L}\\p{N}]{1,3}')}(?![\\p{L}\\p{N}])`, 'u');
}

/** A function that holds an applicant against a job's `needs`. Each thing is found or not, however often it is written. */
export function findingsFor(needs) {
  const sought = (names) =>
    names.map((name) => ({ name, shownBy: keysShowing(name), phrase: phraseOf(name) }));
  const [required, mentioned] = [sought(needs.required), sought(needs.mentioned)];
  const topicPattern = new RegExp(`${WORD_START}(?:${needs.topics.join('|')})`, 'gu');
  const keys = new Map();
  const keyOf = (skill) => keys.get(skill) ?? keys.set(skill, skillKey(skill)).get(skill);

  return ({ skills, experienceYears, educationLevel, resumeText }) => {
    const text = fold(resumeText ?? '');
    const held = new Set(skills.map(keyOf));
    const namesHeld = (wanted) =>
      wanted
        .filter(({ shownBy, phrase }) => shownBy.some((key) => held.has(key)) || phrase?.test(text))
        .map(({ name }) => name);
    const matched = namesHeld(required);
    return {
      matched,
      missing: needs.required.filter((name) => !matched.includes(name)),
      extra: namesHeld(mentioned),
      topicCount: needs.topics.length && new Set(text.match(topicPattern)).size,
      years: experienceYears,
      levelsShort: Math.max(
        0,
        EDUCATION_LEVELS.indexOf(needs.educationLevel) - EDUCATION_LEVELS.indexOf(educationLevel),
      ),
      hasResume: text !== '',
    };
  };
}
