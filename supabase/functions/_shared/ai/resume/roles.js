import { isKnownCity } from '../cities.js';
import { namesAJob, withoutShouting } from '../jobTitles.js';
import { placesIn } from '../places.js';
import { shortened, wordsOf } from '../prose.js';
import { findDateRange, singleDateIn } from './dateRanges.js';
import { isListItem, opensWithAVerb } from './statements.js';

const LINES_ABOVE = 3;
const LINES_BELOW = 2;
const LONGEST_PART_WORDS = 9;
const LONGEST_PART_CHARS = 80;
const PART_BREAK = /[\t|·•()]|\s[-–—/@]\s|\s(?:at|bei|chez)\s|[,:](?! (?:Inc|LLC|Ltd)\b)\s/;
const NOT_AN_EMPLOYER =
  /^(remote|hybrid|on-?site|(full|part)[- ]time|contract|permanent|internship|current|present|company( name)?|employer|organi[sz]ation|client|position( held)?|designation|role|(job )?title|dates?|duration|period|tenure|experience|location)$|^\d+ .*\b(hours?|years?|yrs?|months?|mos?)\b|\b(19|20)(\d\d|XX)\b|^\P{L}*$/iu;
const ORGANISATION =
  /\b(inc|llc|llp|ltd|limited|plc|gmbh|corp|corporation|co|company|hospital|clinic|trust|university|college|school|institute|bank|house|hotel|council)\b/i;
const SENTENCE_END = /(?<!\b(inc|ltd|corp|co))\.$/i;
const DEPARTMENT = /\b(team|department|division|unit|ward|projects?|achievements|responsibilities|duties)$/i;
const STUDY = /\b(bachelor|master of|master['’]s|b\.?sc?|m\.?sc?|ph\.?d|diploma|degree)\b/i;

const smallWordsIn = (text) =>
  text.match(/(?<!\S)(?!(?:of|and|at|to|the|for|de|present)\b)\p{Ll}{2,}/gu)?.length ?? 0;

/** Whether `line` holds a role's title, employer, location or dates, and not a description of the work. */
export function isCaption(line) {
  const { text } = line;
  const smallWords = smallWordsIn(text);
  const opensWithTitle =
    namesAJob(text.split(/[,\t]| (?:an?|the|with|for) /)[0]) && !/^\S+ (an?|the) /.test(text);
  const isAccount =
    (SENTENCE_END.test(text) || opensWithAVerb(text)) && smallWords > (opensWithTitle ? 2 : 0);
  return !isListItem(line) && !isAccount && smallWords <= 5;
}

export function splitCaption(text, dates) {
  const bare = [dates?.text, ...placesIn(text).map(([place]) => place)].reduce(
    (rest, found) => (found && !namesAJob(found) ? rest.replace(found, '\t') : rest),
    text,
  );
  return bare
    .split(PART_BREAK)
    .map((part) => part.replace(/^[\s,:–—-]+|[\s,:–—-]+$/g, ''))
    .filter((part) => !NOT_AN_EMPLOYER.test(part) && wordsOf(part).length <= LONGEST_PART_WORDS);
}

function captionsFrom(lines, start, step, most, isFree) {
  const found = [];
  for (let place = start + step; found.length < most && isFree(lines[place]); place += step)
    found.push(lines[place]);
  return found;
}

/** Whether `part` starts a line that names only an employer, and perhaps its location. */
function isEmployerLine({ text, line }) {
  const [first, ...rest] = splitCaption(line.text);
  const isName = !smallWordsIn(text) && !namesAJob(text) && !DEPARTMENT.test(text) && !isKnownCity(text);
  return (
    text === first &&
    isName &&
    !line.text.includes(':') &&
    (ORGANISATION.test(text) || rest.every(isKnownCity))
  );
}

/** Returns the employer among `candidates`. In "Nurse, ICU" beside an employer's own line, "ICU" is a department. */
function selectEmployer(title, candidates) {
  const [first] = candidates;
  const mayBeDepartment =
    first && title?.line.text.includes(`${title.text}, ${first.text}`) && !ORGANISATION.test(first.text);
  if (!mayBeDepartment) return first;
  return candidates.find((part) => part.line !== title.line && isEmployerLine(part)) ?? first;
}

/** Reads a role from `lines[index]`, or else from the captions above it, or else from those below. */
function readRole(lines, index, dates, isFree) {
  const groups = [
    [lines[index]],
    captionsFrom(lines, index, -1, LINES_ABOVE, isFree),
    captionsFrom(lines, index, 1, LINES_BELOW, isFree),
  ].map((group) =>
    group.flatMap((line) =>
      splitCaption(line.text, dates).map((text, _, all) => ({ text, line, isAlone: all.length === 1 })),
    ),
  );
  const titles =
    groups.map((parts) => parts.filter(({ text }) => namesAJob(text))).find((found) => found.length) ?? [];
  const title = titles.find(({ isAlone }) => isAlone) ?? titles[0];
  const [own, above, below] = groups;
  const others = [...own, ...(below.includes(title) ? below : [...above, ...below])]
    .filter((part) => part !== title && !(part.line === title?.line && namesAJob(part.text)))
    .sort((a, b) => (smallWordsIn(a.text) > 1) - (smallWordsIn(b.text) > 1));
  const employer = selectEmployer(title, others);
  const reach = [lines[index], title?.line, employer?.line]
    .filter(Boolean)
    .map((line) => lines.indexOf(line, Math.max(index - LINES_ABOVE, 0)));
  const named = (part) => shortened(part?.text ?? '', LONGEST_PART_CHARS);
  return {
    title: withoutShouting(named(title)),
    employer: named(employer),
    dates,
    captions: lines.slice(Math.min(...reach), Math.max(...reach) + 1),
  };
}

function datesOf(line, now) {
  if (isCaption(line)) return findDateRange(line.text, now) ?? singleDateIn(line.text, now);
  // A bullet or a long line can still open a role: "Cashier, Corner Shop (2019–2021). Ran the till…"
  const range = findDateRange(line.text, now);
  if (!range) return null;
  const lead = line.text.slice(0, line.text.indexOf(range.text));
  const isEmployerCell = lead.endsWith('\t') && ORGANISATION.test(lead);
  return !lead || ((namesAJob(lead) || isEmployerCell) && isCaption({ text: lead })) ? range : null;
}

/** An employer with dates of its own heads the roles held there, and is not a role itself. */
function underTheirEmployers(roles) {
  let heading;
  return roles.flatMap((role, place) => {
    const next = roles[place + 1];
    if (role.employer) heading = !role.title && next?.title && !next.employer ? role : undefined;
    return role === heading ? [] : { ...role, employer: role.employer || (heading?.employer ?? '') };
  });
}

/** The work history in the order written, each `{ title, employer, dates, captions }`. */
export function rolesIn(allLines, now) {
  const isHeaded = allLines.some(({ section }) => section === 'experience');
  const lines = allLines.filter(({ section }) =>
    isHeaded ? section === 'experience' : !/education|projects|certifications/.test(section),
  );
  const dates = new Map(lines.map((line) => [line, datesOf(line, now)]));
  const taken = new Set();
  const isFree = (line) => line && isCaption(line) && !dates.get(line) && !taken.has(line);
  const roles = [];
  const readRolesAt = (isAnchor) =>
    lines.forEach((line, place) => {
      if (!isAnchor(line, place)) return;
      const role = readRole(lines, place, dates.get(line), isFree);
      role.captions.forEach((caption) => taken.add(caption));
      roles[place] = role;
    });
  readRolesAt((line) => dates.get(line));
  const standsApart = (place) => !taken.has(lines[place - 1]) && !taken.has(lines[place + 1]);
  if (isHeaded)
    readRolesAt(
      (line, place) =>
        isFree(line) &&
        smallWordsIn(line.text) <= 2 &&
        standsApart(place) &&
        splitCaption(line.text).some(namesAJob),
    );
  const named = roles.filter(({ title, employer, captions }) =>
    isHeaded ? title || employer : title && !captions.some(({ text }) => STUDY.test(text)),
  );
  return underTheirEmployers(named);
}

/** "Nurse at St Mary's", or whichever half is known. */
export const roleInWords = ({ title, employer }) => [title, employer].filter(Boolean).join(' at ');
