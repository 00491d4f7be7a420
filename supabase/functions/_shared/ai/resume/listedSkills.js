import { findSkills, skillField, uniqueSkills } from '../../rules/skills/index.js';
import { capitalised, wordsOf } from '../prose.js';

const LEVEL =
  'beginner|basic|elementary|novice|intermediate|advanced|expert|proficient|experienced|skilled|familiar|fluent|native|bilingual|conversational|excellent|strong|good|mother tongue|(?:full |limited )?(?:professional |working )+proficiency|[abc][12]|\\d+\\+? ?(?:years?|yrs?|%)';
const ONLY_A_LEVEL = new RegExp(
  `^(?:${LEVEL}|etc|others?|more|skills?|level|speaker|and|or|[\\W\\d])+$`,
  'i',
);
const LEAD_IN = new RegExp(
  `^(?:and |or |including |e\\.g\\.? )?(?:(?:${LEVEL}|knowledge|experience|proficiency) (?:in|with|of) |(?:excellent|strong|good) )?`,
  'i',
);
const TRAILING_LEVEL = new RegExp(`(?:\\s*[-–—:]\\s*|\\s+)(?:${LEVEL}|skills)$|[\\s.●○★☆■□]+$`, 'i');
const LABEL = /^([^:,]{2,45}):\s*/;
const SEPARATOR = /[,;|•·▪◦●\t()]|\s[-–—/]\s/;
const SENTENCE_WORDS = /\b(to|of|with|in|that|for|the|an?|is|are|i|my|von|zu|der|und|mit)\b/gi;
const LONGEST_SKILL_WORDS = 5;
const LONGEST_SKILL_CHARS = 50;

const isSentence = (text) =>
  /\p{Ll}\.$/u.test(text) && !SEPARATOR.test(text.replace(/,(?=[^,]*$)/, '')) && wordsOf(text).length > 3;

function skillsInItem(rawItem) {
  const whole = rawItem.trim();
  if (skillField(whole)) return [whole];
  if (whole.length > 2 * LONGEST_SKILL_CHARS) return findSkills(whole);
  const item = whole.replace(LEAD_IN, '').replace(TRAILING_LEVEL, '');
  if (!/\p{L}/u.test(item) || ONLY_A_LEVEL.test(item)) return [];
  if (skillField(item)) return [item];
  const parts = item.split(/\/| (?:and|&) /).map((part) => part.trim());
  const isPair =
    parts.length > 1 &&
    parts.some(skillField) &&
    parts.every((part) => skillField(part) || /^\p{Lu}/u.test(part));
  if (isPair) return parts.flatMap(skillsInItem);
  const known = findSkills(item);
  const isName =
    wordsOf(item).length <= LONGEST_SKILL_WORDS &&
    item.length <= LONGEST_SKILL_CHARS &&
    (item.match(SENTENCE_WORDS) ?? []).length <= (known.length ? 0 : 1) &&
    !/^(ability|able|\p{L}+ed (an?|the|in|with|by|to))\b/iu.test(item);
  return [
    ...(isName ? [/\p{Lu}/u.test(item.split(/[ -]/)[0]) ? item : capitalised(item)] : []),
    ...(isName && known.length === 1 ? [] : known),
  ];
}

/** A line such as "Frameworks" that only names the list below it. */
function namesAGroup(line, following) {
  if (line.text.endsWith(':')) return true;
  if (line.isBullet || SEPARATOR.test(line.text)) return false;
  const list = following.find(({ text }) => !ONLY_A_LEVEL.test(text.slice(0, LONGEST_SKILL_CHARS)));
  return Boolean(list) && (list.isBullet || (list.style !== line.style && SEPARATOR.test(list.text)));
}

function skillsInLine(line, following) {
  const { text } = line;
  if (isSentence(text) || namesAGroup(line, following)) return findSkills(text);
  const cells = text.split('\t');
  const startsWithLabel = cells.length === 2 && !cells[0].includes(',') && cells[1].includes(',');
  return cells.flatMap((cell, place) => {
    const label = startsWithLabel && place === 0 ? cell : (LABEL.exec(cell)?.[0] ?? '');
    const items = cell.slice(label.length).split(SEPARATOR).flatMap(skillsInItem);
    // In "Welsh: fluent" the label is the skill.
    const isSkill = skillField(label) || (label !== cell && !items.length);
    return [...(isSkill ? skillsInItem(label.replace(/:\s*$/, '')) : []), ...items];
  });
}

/** What the resume itself lists as skills or languages, whether or not the vocabulary knows it. */
export function listedSkillsIn(lines) {
  const listing = lines.filter(({ section }) => section === 'skills' || section === 'languages');
  return uniqueSkills(
    listing.flatMap((line, place) => skillsInLine(line, listing.slice(place + 1, place + 3))),
  );
}
