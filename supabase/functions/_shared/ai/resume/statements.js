import { fold } from '../../rules/fold.js';
import { findSkills } from '../../rules/skills/index.js';
import { sentencesOf, wordsOf } from '../prose.js';

const FEWEST_WORDS = 3;
const WEAK_OPENER =
  /^(?:I )?(?:was |am )?(responsible for|responsibilities includ\w+|duties includ\w+|tasked with|in charge of|involved in|part of|worked (?:on|with|in|as)|help(?:ed|ing)?(?: with| to)?|assist(?:ed|ing)?(?: with| in)?|participated in|took part in|contributed to|attended|exposed to|dealt with)\b/i;
const ACTION_VERB =
  /^(?:I )?(?:\p{L}+ly )?(?:[\p{L}-]{2,}ed|led|built|ran|cut|grew|won|wrote|drove|made|sold|taught|set|kept|took|oversaw|rebuilt|rewrote|brought|gave|held|met|(?:lead|build|run|manage|develop|design|create|deliver|maintain|provide|coordinate|oversee|own|train|teach|prepare|supervise|install|repair|plan|handle|process|administer|monitor|perform|conduct|support|mentor|coach|write|analy[sz]e|ensure|operate|serve|assess|resolve|troubleshoot|inspect|review|negotiate|schedule|collaborate|implement|organi[sz]e|sell|reconcile)s?)\s/iu;
const LEADS_PEOPLE =
  /\b(led|leads?|managed?|supervised?|mentor(ed)?|coach(ed)?|trained|built|scaled|grew|hired|precepted)\b(?: \S+){0,4} (team|staff|crew|people|engineers|developers|designers|nurses|apprentices|students|interns|volunteers|colleagues|employees|reports|hires)\b/i;
const NUMBER_WORD =
  /\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|doubled|tripled|halved)\b/i;
// Not a year, and not part of a name such as "3D", "S3" or "Office 365".
const NUMBER =
  /(?<![\p{L}\d.,/-]|\b(?:ISO|Office|Microsoft|Windows|Level|Tier|Series|Java|Python) )(?!(?:19|20)\d\d(?![\d+%]))\d[\d.,]*(?![\d.,]*(?:D\b|G\b|st\b|nd\b|rd\b|th\b|\/\d))/u;
const CHANGE = /%|[$£€₹]|\dx\b|\bpercent\b|\bfrom \S+( \S+)? to \S+/i;
const TEMPLATE_TEXT =
  /\b(19|20)XX\b|lorem ipsum|\[(your|company|job|insert)\b|^(summari[sz]e|describe|list|insert|add) your\b|\b(words|language) you find\b/i;

export const opensWithAVerb = (text) => ACTION_VERB.test(text) || WEAK_OPENER.test(text);

export const isTemplateText = (text) => TEMPLATE_TEXT.test(text);

function described(text, line, role) {
  const weakOpener = WEAK_OPENER.exec(text)?.[0];
  const hasFigure = NUMBER.test(text) || NUMBER_WORD.test(text);
  return {
    text,
    role,
    section: line.section,
    weakOpener,
    opensWithAction: !weakOpener && ACTION_VERB.test(text),
    hasFigure,
    showsChange: hasFigure && CHANGE.test(text),
    leadsPeople: LEADS_PEOPLE.test(text),
    skills: findSkills(text),
  };
}

/** Each distinct thing that the person says they did, with the role that it stands under. */
export function statementsIn(lines, roles) {
  const roleOf = new Map(roles.flatMap((role) => role.captions.map((caption) => [caption, role])));
  const statements = new Map();
  let role;
  for (const line of lines) {
    role = roleOf.get(line) ?? (role?.captions[0].section === line.section ? role : undefined);
    const isAboutWork = role || line.section === 'experience' || line.section === 'projects';
    if (!isAboutWork || roleOf.has(line) || isTemplateText(line.text)) continue;
    for (const text of line.isBullet ? [line.text] : sentencesOf(line.text)) {
      const isStatement =
        line.isBullet || opensWithAVerb(text) || /(\s\p{Ll}\S*){4}|\s\p{Ll}\S* \S+\.$/u.test(text);
      if (!isStatement || wordsOf(text).length < (opensWithAVerb(text) ? 2 : FEWEST_WORDS)) continue;
      const earlier = statements.get(fold(text));
      if (earlier) earlier.isRepeated ||= earlier.role !== role;
      else statements.set(fold(text), described(text, line, role));
    }
  }
  return [...statements.values()];
}

export const isShownIn = (statements, skill) =>
  statements.some(
    ({ skills, text }) =>
      skills.includes(skill) || (skill.length > 4 && text.toLowerCase().includes(skill.toLowerCase())),
  );

/** Statements with figures, those that show a change first. */
export const resultsAmong = (statements) =>
  statements.filter(({ hasFigure }) => hasFigure).sort((a, b) => b.showsChange - a.showsChange);
