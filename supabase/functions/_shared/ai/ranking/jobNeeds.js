import { fold } from '../../rules/fold.js';
import { findSkills, skillKey, uniqueSkills } from '../../rules/skills/index.js';

const MAX_TOPICS = 80;
const STEM_CHARS = 6;
const MAX_YEARS_ASKED = 15;
const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const NUMBER = `\\d{1,2}|${NUMBER_WORDS.join('|')}`;
const YEARS = new RegExp(
  `\\b(${NUMBER})(?: \\(\\d+\\))?(?: ?(?:-|–|to) ?(?:${NUMBER}))? ?(\\+|or more|plus)? ?(?:years?|yrs?)\\b(?! (?:old|of age|contract|fixed|term|ago))`,
);
const ABOUT_EXPERIENCE = /experience|at least|minimum|years?'? (?:of|in|as|with|\p{L}+ing)\b/u;
const ABOUT_THE_EMPLOYER = /\b(?:we have|we've|our \p{L}+ (?:has|have))\b/u;

// Words that any posting or resume has, so that sharing them says nothing.
const COMMON_WORDS = new Set(
  `ability able about above across after also applicant applicants application apply around based been before
  being benefits best between both bring candidate candidates company could daily days degree does each
  either else employee employees employer employment equal essential every excellent experience experienced
  first from full good great have help high highest hire hiring hours http https ideal including into join
  just keep knowledge least like looking made make many minimum month more most much must need needs nice
  offer only opportunity other others over paid part please plus position preferred qualifications rank
  required requirements responsibilities role salary score should skills some strong such take team teams
  than that their them then there these they this those through time under used using very want week well
  were what when where which while will with within work working works would year years your`.split(/\s+/),
);

// From equal-opportunity statements: a resume that has one of these must not gain by it.
const PERSONAL_TRAIT =
  /^(?:(?:fe)?male|wom[ae]n|race|racial|colou?r|creed|origin|orientation|identity|marital|married)$|^(?:gender|sexual|religio|ethnic|disab|veteran|pregnan|citizen|national|ancestr|minorit|discriminat)/;

export const wordsOf = (text) => fold(text).match(/[\p{L}\p{N}+#]+/gu) ?? [];

/** The years of experience that a description first asks for, or null. */
export function yearsAsked(description) {
  for (const sentence of description.split(/\n|[.;!?]\s/).map(fold)) {
    const [, amount, orMore] = YEARS.exec(sentence) ?? [];
    if (!amount || ABOUT_THE_EMPLOYER.test(sentence) || !(orMore || ABOUT_EXPERIENCE.test(sentence)))
      continue;
    const years = NUMBER_WORDS.includes(amount) ? NUMBER_WORDS.indexOf(amount) : Number(amount);
    if (years <= MAX_YEARS_ASKED) return years;
  }
  return null;
}

const stemOf = (word) => word.replace(/(?<=.{4})(?:ing|e[ds]?|s|y)$/, '').slice(0, STEM_CHARS);

// Skills are scored as skills, so their words are left out: writing one again can add nothing.
function topicsOf(text, skills) {
  const skillWords = skills.flatMap(wordsOf);
  const counts = new Map();
  for (const word of wordsOf(text)) {
    if (/^\p{L}{4,}$/u.test(word) && !COMMON_WORDS.has(word) && !PERSONAL_TRAIT.test(word)) {
      counts.set(stemOf(word), (counts.get(stemOf(word)) ?? 0) + 1);
    }
  }
  return [...counts.keys()]
    .filter((stem) => !skillWords.some((word) => word.startsWith(stem)))
    .sort((a, b) => counts.get(b) - counts.get(a))
    .slice(0, MAX_TOPICS);
}

/** What a job asks for, read once for all of its applicants. `topics` are the stems of its own words. */
export function needsOf({ title, description, skills, educationLevel }) {
  const text = `${title}\n${description}`;
  const required = uniqueSkills(skills);
  const requiredKeys = new Set(required.map(skillKey));
  const mentioned = findSkills(text).filter((skill) => !requiredKeys.has(skillKey(skill)));
  return {
    required,
    mentioned,
    topics: topicsOf(text, [...required, ...mentioned]),
    years: yearsAsked(description),
    educationLevel,
  };
}
