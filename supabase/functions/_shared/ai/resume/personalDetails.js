import { findSkills, skillField } from '../../rules/skills/index.js';
import { namesAJob } from '../jobTitles.js';
import { wordsOf } from '../prose.js';

export const EMAIL = /[\w.+-]{1,64} ?@ ?[\w-]{1,63}(?:\.[\w-]{1,63})+/g;
const LINK = /\b(?:https?:\/\/|www\.)\S+|\b[\w.-]{1,63}\.(?:com|org|io|me|dev)\/\S*/gi;
const DIGIT_RUN = /\+?\(?\d[\d ().–/-]{6,18}\d/g;
const DATES = /\b(19|20)\d\d\b.*\b(19|20)\d\d\b|^\d\d[./]\d\d[./]\d{4}$/;
const STREET =
  /\b\d{1,5}[a-z]?,? (?:[\p{Lu}\d][\p{L}\d.]* ){1,3}(?:Street|St|Road|Rd|Avenue|Ave|Lane|Ln|Drive|Dr|Boulevard|Blvd|Way|Court|Ct|Close|Terrace|Crescent)\b(?! \p{Ll})[^|\t\n]*|\p{Lu}[\p{L}-]{1,30}(?:straße|strasse|str\.|weg|gasse) \d+[^|\t\n]*/gu;
const PERSONAL_FACT =
  /(?:\b(?:date of birth|birth ?(?:date|place)|d\.?o\.?b\b|marital status|geburts\p{L}+|geboren|familienstand)|(?<=^|[|\t·•,.] ?)(?:born\b|(?:(?:full )?name|address|birthday|nationality|gender|sex|religion|pronouns)(?= ?:|\t)))[^|\n]*/giu;
// Not "pupils aged 11 to 16".
const AGE = /\baged?:?\s\d\d\b(?! ?(?:[-–+]|to\b|and\b))|\b\d\d[ -]years?[ -]old\b/gi;
const NAME_SHAPED = /^\p{L}[\p{L}\p{M}.'’ -]*(,[\p{L}., -]{2,20})?$/u;
const DOCUMENT_TITLE = /^(curriculum\W*vitae|bio.?data|cv|r[eé]sum[eé]|lebenslauf)$/i;
const PROFILE_SITE = /^Git(Hub|Lab)$/;
const PRIVATE_SECTIONS = new Set(['contact', 'interests']);
const LONGEST_NAME_WORDS = 6;
const FEWEST_PROSE_WORDS = 4;

const isPhone = (run) =>
  run.replace(/\D/g, '').length >= 8 && !DATES.test(run) && !/^\d{1,3}([ .]000)+$/.test(run);

export const hasPhone = (text) => (text.match(DIGIT_RUN) ?? []).some(isPhone);

const firstCell = ({ text }) => text.split(/\t| [|·•–—-] /)[0];

/** The largest font size among `candidates`, unless that is a job title and the e-mail address names another. */
function getNameSize(candidates, lines) {
  const largestSize = Math.max(...candidates.map(({ size }) => size));
  const isJobTitle = (line) => namesAJob(firstCell(line));
  if (!candidates.filter(({ size }) => size === largestSize).every(isJobTitle)) return largestSize;
  const [email = ''] = lines.flatMap(({ text }) => text.match(EMAIL) ?? []);
  const [localPart] = email.toLowerCase().split('@');
  const isInEmail = (line) =>
    firstCell(line)
      .toLowerCase()
      .match(/\p{L}{3,}/gu)
      ?.some((word) => localPart.includes(word));
  return candidates.find((line) => !isJobTitle(line) && isInEmail(line))?.size ?? largestSize;
}

/** The person's name: the largest name-shaped text at the top, which a designer may have set on two lines. */
function nameLinesIn(lines) {
  const candidates = lines.filter(
    (line) =>
      line.section === 'header' &&
      NAME_SHAPED.test(firstCell(line)) &&
      ![line.text, firstCell(line)].some((text) => DOCUMENT_TITLE.test(text)) &&
      wordsOf(firstCell(line)).length <= LONGEST_NAME_WORDS,
  );
  const nameSize = getNameSize(candidates, lines);
  const [first, second] = candidates.filter(({ size }) => size === nameSize);
  if (!first) return { name: '', nameLines: [] };
  const isOneWord = ({ text }) => !/\s/.test(text);
  const hasExclusiveSize = lines.filter(({ size }) => size === nameSize).length === 2;
  const isWrapped =
    second && isOneWord(second) && (isOneWord(first) || (hasExclusiveSize && !namesAJob(second.text)));
  const nameLines = isWrapped ? [first, second] : [first];
  return { name: nameLines.map(firstCell).join(' ').split(',')[0], nameLines };
}

const withoutContactDetails = (text) =>
  text
    .replace(EMAIL, '')
    .replace(LINK, '')
    .replace(DIGIT_RUN, (run) => (isPhone(run) ? '' : run))
    .replace(STREET, '')
    .replace(PERSONAL_FACT, '')
    .replace(AGE, '')
    .replace(/^[\s|·•,]+/, '')
    .trim();

/** Returns a pattern for `name`. One part of it matches only where it refers to a person, as it can be a skill. */
function buildNamePattern(name) {
  const parts = (name.match(/[\p{L}\p{M}]+/gu) ?? []).filter((part) => part.length > 1);
  if (!parts.length) return /$^/g;
  const part = `(?:${parts.join('|')})`;
  const whole = `${part}(?:[ ,'’-]{1,2}(?:\\p{L}\\.? )?${part})+`;
  const alone = `(?:mr|ms|mrs|dr)\\.? ${part}|${part}(?=['’]s| (?:is|has|was|brings)\\b|, ${parts[0][0]}\\.)|(?<=\\b(?:I am|I['’]m|name is) )${part}`;
  return new RegExp(`(?<!\\p{L})(?:${whole}|${alone})(?!\\p{L})`, 'giu');
}

/** Whether `match`, which has the form "Surname, First name", is two items of a list of skills in `line`. */
function isSkillList(match, line) {
  const items = match.split(',');
  return items.length > 1 && (line.section === 'skills' ? items.some(skillField) : items.every(skillField));
}

/** Returns `lines` without the person's name, `otherNames`, contact details, address or age. */
export function removePersonalDetails(lines, otherNames = []) {
  const { name, nameLines } = nameLinesIn(lines);
  const patterns = [name, ...otherNames].map(buildNamePattern);
  const redactLine = (line) => {
    const text = nameLines.includes(line)
      ? line.text.slice(firstCell(line).length).replace(/^\W+/, '')
      : line.text;
    const removeName = (rest, pattern) =>
      rest.replace(pattern, (match) => (isSkillList(match, line) ? match : ''));
    return patterns.reduce(removeName, withoutContactDetails(text)).trim();
  };
  return lines
    .filter(({ section }) => !PRIVATE_SECTIONS.has(section))
    .map((line) => ({ ...line, text: redactLine(line) }))
    .filter(({ text }) => /[\p{L}\d]/u.test(text));
}

/** Whether a line at the top is about work. The rest there is taken for an address or a handle. */
export const isAboutWork = ({ text, section, isBullet }) =>
  section !== 'header' ||
  isBullet ||
  namesAJob(text) ||
  findSkills(text).some((skill) => !PROFILE_SITE.test(skill)) ||
  (text.match(/\b\p{Ll}{2,}/gu) ?? []).length >= FEWEST_PROSE_WORDS;
