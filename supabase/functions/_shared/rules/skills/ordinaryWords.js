import { DOUBT } from './vocabulary.js';

const CONTEXT_CHARS = 40;
const OPENS_AN_ITEM = /(^|[,;:|•·(/*]|(^|\s)[-–—])\s*$/;
const CLOSES_AN_ITEM = /^\s*($|[,;|•·()/]|\.(\s|$))/;
const GOES_ON_LISTING = /^\s*(and|or|&|etc)(?![a-z])/i;
const JOINS_A_LIST = /^(\s*\([^()]*\))?\s*[,;/|•·&+()]?\s*(and\/or|and|or|&)?\s*$/i;
const OPENS_A_SENTENCE = /(^|[.!?:•*]|(^|\s)[-–—])\s*$/;
const INTRODUCES_A_SKILL =
  /\b((experienced?|proficient|proficiency|skilled|skills|expertise|background|fluent|fluency|familiar|familiarity|degree|programming) (in|with)|(knowledge|command|understanding) of|speaks?|spoken|fluent|native)\s+$/i;
const INTRODUCES_A_TOOL = /\b(using|(written|built|coded|developed|implemented) (in|with))\s+$/i;
const FOLLOWS_A_SKILL =
  /^\s*(skills?|experience|expertise|proficiency|speaker|[-–:(]\s*(native|fluent|basic|intermediate|advanced|conversational|[abc][12]))\b/i;
const FOLLOWS_A_TOOL = /^ (developer|engineer|programmer|programming|framework|certified|certification)s?\b/i;
// "CAD 50,000", "R&D", "C-level", "Go-live".
const PART_OF_SOMETHING_ELSE = /^( ?\$?\d{2,3}(,\d|k)|[&'’][a-z]|-(?!based)[a-z])/i;

const isSomethingElse = ({ written, after }) =>
  PART_OF_SOMETHING_ELSE.test(after) || /^(spring \d{4}|excel at|react (to|quickly))/i.test(written + after);

function around({ spelling, start, end }, line) {
  const written = line.slice(start, end);
  return {
    written,
    hasCapitals: written === spelling.text || written === spelling.text.toUpperCase(),
    before: line.slice(Math.max(0, start - CONTEXT_CHARS), start),
    after: line.slice(end, end + CONTEXT_CHARS),
  };
}

/** A capital that neither the start of a sentence nor a longer name ("Taylor Swift") explains. */
function hasTellingCapitals({ written, before, after }, { text }) {
  if (/[A-Z]/.test(text.slice(1))) return written === text;
  const followsAName = /[a-z,] [A-Z][a-z]+ $/.test(before) || (/^[A-Z][a-z]+ $/.test(before) && !after);
  return written === text && !OPENS_A_SENTENCE.test(before) && !followsAName && !/^ [A-Z][a-z]/.test(after);
}

/** Whether a mention is a skill by its own wording, with no help from other skills beside it. */
export function readsAsSkill(mention, line) {
  const { spelling } = mention;
  if (spelling.doubt === DOUBT.none) return true;
  const context = around(mention, line);
  const { before, after, hasCapitals } = context;
  if (isSomethingElse(context)) return false;
  if (/^[\s•*-]*$/.test(before) && !after.trim()) return true;
  const endsHere = CLOSES_AN_ITEM.test(after) || GOES_ON_LISTING.test(after);
  if (FOLLOWS_A_SKILL.test(after) || (INTRODUCES_A_SKILL.test(before) && (hasCapitals || endsHere)))
    return true;
  if (hasCapitals && (INTRODUCES_A_TOOL.test(before) || FOLLOWS_A_TOOL.test(after))) return true;
  if (spelling.doubt === DOUBT.needsCompany) return false;
  return (
    FOLLOWS_A_TOOL.test(after) ||
    (hasCapitals && OPENS_AN_ITEM.test(before) && CLOSES_AN_ITEM.test(after)) ||
    hasTellingCapitals(context, spelling)
  );
}

/** Whether a doubtful mention is an item of the same list as the skill next to it. */
export function areListedTogether(mention, neighbour, line) {
  const gap = line.slice(Math.min(mention.end, neighbour.end), Math.max(mention.start, neighbour.start));
  const context = around(mention, line);
  const { before, after, hasCapitals } = context;
  if (gap.length > CONTEXT_CHARS || !gap.trim() || !JOINS_A_LIST.test(gap)) return false;
  if (isSomethingElse(context)) return false;
  // "(C)" and "(R)" are marks.
  if (/\(.\)/.test(line.slice(mention.start - 1, mention.end + 1))) return false;
  if (hasCapitals) return true;
  // "Python and go home": without its capital, the word must be a whole item.
  return mention.start > neighbour.start
    ? CLOSES_AN_ITEM.test(after) || GOES_ON_LISTING.test(after)
    : OPENS_AN_ITEM.test(before) ||
        /\b(in|with|of|as|like|including|strong|excellent|good)\s+$/i.test(before);
}
