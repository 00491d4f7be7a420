import { findDateRange } from './dateRanges.js';
import { isCaption, splitCaption } from './roles.js';
import { isListItem } from './statements.js';

const BREAK_NAMES = [
  '(career|employment|family) (break|gap|pause)',
  '(parental|maternity|paternity|adoption|family|medical|sick) leave',
  '(stay[- ]at[- ]home|full[- ]time) (parent|mother|father|mum|mom|dad)',
  'raising (\\w+ ){0,2}(children|family)',
  'sabbatical( leave)?|gap year|homemaker|housewife|unemployed|elternzeit',
].join('|');
const MENTIONS_BREAK = new RegExp(BREAK_NAMES, 'i');
// Anchored, because "Maternity leave cover" and "Rewrote the parental leave policy" are work.
const NAMES_BREAK = new RegExp(
  `^((took|on|an?|planned|extended) )*(${BREAK_NAMES})(\\.?$| (to|for|due|from|with|and|\\w+ing)\\b)`,
  'i',
);

/**
 * Removes career breaks from `lines`, with their dates and descriptions, so that none is counted as work or
 * quoted to an interviewer. Returns `{ lines, breakDates }`.
 */
export function removeCareerBreaks(lines, now) {
  const getDates = (line) => findDateRange(line.text, now);
  const getParts = (line) => splitCaption(line.text, getDates(line));
  const isDateLine = (line) => Boolean(line && getDates(line)) && !getParts(line).length;
  const removed = new Set();

  lines.forEach((line, index) => {
    if (!MENTIONS_BREAK.test(line.text) || line.section === 'skills') return;
    if (!NAMES_BREAK.test(getParts(line)[0] ?? line.text)) return;
    const dateLine = getDates(line) ? line : [lines[index - 1], lines[index + 1]].find(isDateLine);
    removed.add(line).add(dateLine ?? line);
    // The lines after a break that is a list item still describe the enclosing role.
    if (isListItem(line) || !dateLine) return;
    for (const next of lines.slice(index + 1)) {
      if (next !== dateLine && (next.section !== line.section || isCaption(next) || getDates(next))) break;
      removed.add(next);
    }
  });
  return {
    lines: lines.filter((line) => !removed.has(line)),
    breakDates: [...removed].flatMap((line) => getDates(line) ?? []),
  };
}
