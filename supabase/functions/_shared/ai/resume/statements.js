import { fold } from '../../rules/fold.js';
import { findSkills, skillField } from '../../rules/skills/index.js';
import { namesAJob } from '../jobTitles.js';
import { sentencesOf, wordsOf } from '../prose.js';
import { startsWithWorkVerb } from '../verbs.js';

const FEWEST_WORDS = 3;
const WEAK_OPENER =
  /^(?:I )?(?:was |am )?(responsible for|responsibilities includ\w+|duties includ\w+|tasked with|in charge of|involved in|part of|worked (?:on|with|in|as)|help(?:ed|ing)?(?: with| to)?|assist(?:ed|ing)?(?: with| in)?|participated in|took part in|contributed to|attended|exposed to|dealt with)\b/i;
const BEFORE_VERB = /^(?:I )?(?:(?!apply|supply)\p{L}+ly )?/iu;
const PAST_TENSE_VERB =
  /^(?:[\p{L}-]{2,}ed|led|built|ran|cut|grew|won|wrote|drove|made|sold|taught|set|kept|took|oversaw|rebuilt|rewrote|brought|gave|held|met|drew|found|laid|sent|undertook)\s/iu;
const LEADS_PEOPLE =
  /\b(led|leads?|(manag|supervis)(e[ds]?|ing)|(mentor|coach)(ed|ing)?|trained|built|scaled|grew|hired|precepted)\b(?: (?!(?:for|with|to|by) )\S+){0,4} (team|staff|crew|people|engineers|developers|designers|nurses|apprentices|students|interns|volunteers|colleagues|employees|direct reports|hires)\b/i;
const NUMBER_WORD =
  /\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|doubled|tripled|halved)\b/i;
// Not a year, and not part of a name such as "3D", "S3" or "Office 365".
const NUMBER =
  /(?<![\p{L}\d.,/-]|\b(?:ISO|BS|EN|IEC|NFPA|Office|Microsoft|Windows|Level|Tier|Series) )(?!(?:19|20)\d\d(?![\d+%]))\d[\d.,]*(?![\d.,]*(?:D\b|G\b|st\b|nd\b|rd\b|th\b|\/\d))/u;
const NAME_AND_NUMBER =
  /(?<![^\s(/])(\.?\p{Lu}[\p{L}.#+]{0,20})(?<!ing) \d{1,2}(?:\.\d+)*(?![\w%]|[.,]\d| (?:times|percent)\b)/gu;
const VERSIONED_FIELDS = ['software', 'data', 'infrastructure', 'design'];
const CHANGE = /%|[$£€₹]|\dx\b|\bpercent\b|\bfrom \S+( \S+)? to \S+/i;
const TEMPLATE_TEXT =
  /\b(19|20)XX\b|lorem ipsum|\[(your|company|job|insert)\b|^(summari[sz]e|describe|list|insert|add) your\b|\b(words|language) you find\b/i;

/** Whether `text` starts with an action. A present-tense verb counts only in prose, as "Design Lead" is a name. */
function startsWithAction(text) {
  const clause = text.replace(BEFORE_VERB, '');
  return PAST_TENSE_VERB.test(clause) || (startsWithWorkVerb(clause) && /\s\p{Ll}/u.test(clause));
}

/** Removes the number from each product version in `text`, such as "React 18". */
const removeVersions = (text) =>
  text.replace(NAME_AND_NUMBER, (match, name) =>
    VERSIONED_FIELDS.includes(skillField(name)) ? name : match,
  );

/** Whether a line has a bullet, or is indented prose that is not a job title or a date. */
export function isListItem({ text, isBullet, isIndented }) {
  if (isBullet || !isIndented) return Boolean(isBullet);
  const isTitle = wordsOf(text).length <= FEWEST_WORDS && namesAJob(text);
  return /\s\p{Ll}{4}/u.test(text) && !isTitle && !/\b(19|20)\d\d\b/.test(text);
}

export const opensWithAVerb = (text) => startsWithAction(text) || WEAK_OPENER.test(text);

export const isTemplateText = (text) => TEMPLATE_TEXT.test(text);

function describeStatement(text, line, role) {
  const weakOpener = WEAK_OPENER.exec(text)?.[0];
  const hasFigure = NUMBER.test(removeVersions(text)) || NUMBER_WORD.test(text);
  return {
    text,
    role,
    section: line.section,
    weakOpener,
    opensWithAction: !weakOpener && startsWithAction(text),
    hasFigure,
    showsChange: hasFigure && CHANGE.test(text),
    leadsPeople: LEADS_PEOPLE.test(text),
    skills: findSkills(text),
  };
}

/** Returns each distinct statement about work in `lines`, with the one of `roles` that it belongs to. */
export function findStatements(lines, roles) {
  const roleOf = new Map(roles.flatMap((role) => role.captions.map((caption) => [caption, role])));
  const statements = new Map();
  let role;
  for (const line of lines) {
    role = roleOf.get(line) ?? (role?.captions[0].section === line.section ? role : undefined);
    const isAboutWork = role || line.section === 'experience' || line.section === 'projects';
    if (!isAboutWork || roleOf.has(line) || isTemplateText(line.text)) continue;
    for (const text of line.isBullet ? [line.text] : sentencesOf(line.text)) {
      const isStatement =
        isListItem(line) || opensWithAVerb(text) || /(\s\p{Ll}\S*){4}|\s\p{Ll}\S* \S+\.$/u.test(text);
      if (!isStatement || wordsOf(text).length < (opensWithAVerb(text) ? 2 : FEWEST_WORDS)) continue;
      const earlier = statements.get(fold(text));
      if (earlier) earlier.isRepeated ||= earlier.role !== role;
      else statements.set(fold(text), describeStatement(text, line, role));
    }
  }
  return [...statements.values()];
}

/** Whether `text` names `skill`. A short name must be a whole word in the same case, and not the first. */
function mentionsSkill(text, skill) {
  if (skill.length > 4) return text.toLowerCase().includes(skill.toLowerCase());
  return text.includes(skill) && text.split(/[\s,;:()/]+|\.(?!\w)/).includes(skill, 1);
}

export const isShownIn = (statements, skill) =>
  statements.some(({ skills, text }) => skills.includes(skill) || mentionsSkill(text, skill));

/** Statements with figures, those that show a change first. */
export const resultsAmong = (statements) =>
  statements.filter(({ hasFigure }) => hasFigure).sort((a, b) => b.showsChange - a.showsChange);
