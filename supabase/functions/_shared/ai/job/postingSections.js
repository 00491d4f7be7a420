import { namesAJob } from '../jobTitles.js';
import { isInCapitals, wordsOf } from '../prose.js';

const LONGEST_HEADING_WORDS = 7;
const HEADINGS = [
  ['preferred', /\b(preferred|desirable|desired|nice[- ]to[- ]haves?|bonus points)\b/i],
  [
    'duties',
    /\b(responsibilities|duties|accountabilities|functions|tasks|day[- ]to[- ]day|you(['’]ll| will) (do|be doing))\b/i,
  ],
  [
    'aside',
    /\b(benefits|perks|we offer|equal|eeo|diversity|statement|to apply|application|(selection|recruitment|hiring|interview) process|about (?!you|th(e|is) (role|job|position))|who we are|why (join|work)|background check|privacy|physical|conditions|environment)/i,
  ],
  [
    'required',
    /\b(qualifications|requirements|required|essential|skills|competencies|experience|education|knowledge|about you|who you are|you(['’]ll| will)? (bring|need|have)|looking for|person specification|your profile|must[- ]haves?)\b/i,
  ],
  [
    'overview',
    /\b(description|summary|overview|purpose|background|th(e|is) (role|job|position|opportunity))\b/i,
  ],
];
const HEADING_KEYWORD = new RegExp(
  `(?:${HEADINGS.map(([, pattern]) => pattern.source).join('|')})\\w*`,
  'gi',
);
const HEADING_QUALIFIER =
  /\b(and|of|the|our|your|key|main|core|primary|principal|general|basic|minimum|additional|other|special|technical|personal|professional|job|role|position|company|employee|employer|employment|work|working|salary|pay|compensation|criteria|abilities|attributes|training|inclusion|process|instructions|demands|notice)\b/gi;
const SITE_CONTROL =
  /^\W*(sign (in|up)|log ?in|apply( now| to job| for this (job|position))?|back( to .*)?|share( \d+| this.*)?|tweet|save( job)?|print|(job )?search( (by|for|jobs).*)?|clear|home|menu|(show|read|see|view) (more|all).*|follow us|skip to .*|create alert|send to (a )?friend|privacy( policy)?|terms of use|posted \d+\+? \w+ ago)\W*$|all rights reserved|\b(uses?|accept) (all )?cookies\b|^https?:\/\/\S+$/i;
const PRINTED_AT = /^\d{1,2}\/\d{1,2}\/\d{2,4},? \d{1,2}:\d\d( [AP]M)?$/;
const FORM_LABEL =
  /^((job|position|employment|work|close|closing|posting) )?(title|department( name)?|location|salary( range)?|type|date|grade|reports to|number|category|status):?$/i;
const SMALL_PRINT =
  /equal (employment )?opportunit|affirmative action|without regard to|not discriminate|reasonable accommodation|cover letter/i;

/** Whether `text` has only heading words: "Key skills" does, "Advanced Excel skills" does not. */
const isHeadingPhrase = (text) =>
  !/\p{L}/u.test(text.replace(HEADING_KEYWORD, '').replace(HEADING_QUALIFIER, ''));

/** Returns a line in the body style, which is the `style` with the most characters. */
function findBodyLine(lines) {
  const charCounts = new Map();
  for (const { style, text } of lines) charCounts.set(style, (charCounts.get(style) ?? 0) + text.length);
  const maxCount = Math.max(...charCounts.values());
  return lines.findLast(({ style }) => charCounts.get(style) === maxCount);
}

/** Returns the section that a line opens, or undefined. `isBullet` is false where a PDF draws bullets as shapes. */
function classifyHeading({ text, isBullet, style, size }, bodyLine) {
  const words = wordsOf(text);
  if (isBullet || words.length > LONGEST_HEADING_WORDS || /[.\t]$|:\s*\S|\t/.test(text)) return undefined;
  const smallWords = words.filter((word) => /^\p{Ll}{4}/u.test(word));
  const hasHeadingStyle = style !== bodyLine.style && size >= bodyLine.size;
  const isHeading =
    text.endsWith(':') ||
    isInCapitals(text) ||
    /^(what|who|why|how|about|nice)\b/i.test(text) ||
    isHeadingPhrase(text) ||
    (hasHeadingStyle &&
      smallWords.length <= 1 &&
      !/^(experience|knowledge|skills|background) (with|in|of)\b/i.test(text));
  return isHeading ? HEADINGS.find(([, pattern]) => pattern.test(text))?.[0] : undefined;
}

/** A row of short cells with a control among them is a menu, and a row of scraps is a line cut through by the page. */
function withoutSiteControls(text) {
  const cells = text.split('\t');
  const isShredded = cells.length > 8 && text.length < cells.length * 5;
  if (isShredded || PRINTED_AT.test(cells[0])) return '';
  if (!cells.some((cell) => SITE_CONTROL.test(cell))) return text;
  return cells
    .filter(
      (cell) =>
        !SITE_CONTROL.test(cell) && (wordsOf(cell).length > 6 || (cell === cells[0] && namesAJob(cell))),
    )
    .join('\t');
}

/** Returns `lines` without a web page's controls, each with its `section` and whether it `isHeading`. */
export function parsePostingLines(lines) {
  const bodyLine = findBodyLine(lines);
  let section = 'overview';
  let sectionSize = 0;
  return lines
    .map((line) => ({ ...line, text: withoutSiteControls(line.text) }))
    .filter(({ text }) => text)
    .map((line) => {
      const kind = classifyHeading(line, bodyLine);
      // "Education" in smaller type under "Desirable" is still only desirable.
      const isSubheading = section === 'preferred' && kind === 'required' && line.size < sectionSize;
      if (kind && !isSubheading) [section, sectionSize] = [kind, line.size];
      return {
        ...line,
        section:
          SMALL_PRINT.test(line.text) && line.text.length < 900 && section !== 'overview' ? 'aside' : section,
        isHeading: Boolean(kind),
      };
    });
}

/** The values given for a label, whether after a colon, in the next cell or on the line below. */
export function valuesLabelled(lines, label) {
  const isLabel = (text) => label.test(text.replace(/\s*:$/, '').trim());
  return lines.flatMap(({ text }, row) => {
    const cells = text.replace(/\t:(?=\t)/g, '').split(/\t| \| /);
    const below = lines[row + 1]?.text.split('\t') ?? [];
    return cells.flatMap((cell, column) => {
      const [, name, value] = /^([^:]{2,40}?)(?::| [-–] )\s*(.+)$/.exec(cell) ?? [];
      if (name) return isLabel(name) ? value : [];
      const given = [cells[column + 1], below[column]].find(
        (other) => other && !FORM_LABEL.test(other) && !other.endsWith(':'),
      );
      return isLabel(cell) && given ? given.replace(/^:\s*/, '') : [];
    });
  });
}
