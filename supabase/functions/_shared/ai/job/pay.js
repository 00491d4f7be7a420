import { CURRENCY_MARK, isAmbiguousMark, isOrdinaryWord, resolveCurrency } from './currencies.js';
import { findStatedPeriod, inferPeriod, MAX_MONTHLY_PAY } from './payPeriods.js';

const AMOUNT =
  "(?:\\d{1,3}(?:(?:,\\d\\d)*[,.'’ ]\\d{3}(?!\\d))+|\\d{1,9})(?:[.,]\\d{1,4}(?!\\d))?(?: ?(?:k|lakhs?|lpa)(?![a-z]))?";
const RATE = '(?: ?(?:/|per |an? ) ?(?:hour|hr|year|yr|month|annum)| \\([a-z ]{1,15}\\))?';
// Indian postings write "25,000/-".
const AMOUNT_SUFFIX = '(?:/-)?';
const SUM = new RegExp(
  `(?<c1>${CURRENCY_MARK})? ?(?<![\\d.,])(?<min>${AMOUNT})${AMOUNT_SUFFIX}(?: ?(?<c2>${CURRENCY_MARK}))?(?:${RATE}\\s*(?:[-–—]+|to|and|bis|à)\\s*(?<c3>${CURRENCY_MARK})? ?(?<max>${AMOUNT})${AMOUNT_SUFFIX}(?: ?(?<c4>${CURRENCY_MARK}))?)?`,
  'giu',
);
const PAY_WORD =
  /\b(salary|salaried|pay|pays|paying|paid|wages?|compensation|remuneration|rate|stipend|earn|earnings|base|ctc|hiring range|gehalt|salaire)\b/i;
const OTHER_MONEY =
  /\b(bonus|budgets?|allowance|relocation|revenue|funding|raised|turnover|quota|reimburse\w*|insurance|referral|tuition|vouchers?|worth|deals?|differential|learning|wellness|equipment)\b/i;
const NOT_PAY_AFTER =
  /^\+? ?(%|for (the )?\S+[ -]weeks?|(m|mm|bn?|million|billion|hours|hrs|days|weeks|months|years|employees|people|users|customers)\b)/i;
const EXPENSE_AFTER = /\b(towards?|for your (?!first|time|work)\w+|in fees)\b/i;
// The length of a shift or a visit is unknown, so its rate cannot be converted.
const PER_UNIT_AFTER = /^ ?(\/ ?|(per|a|each) )((\d+[ -]hour|day|night) )?(shift|visit|session|mile)\b/i;
const OVERTIME_BEFORE = /\bovertime( (is|pay|paid|rates?|at|of|from))*:?\s*$/i;
const ON_TARGET = '(OTE|on[- ]target earnings|total compensation)';
const ON_TARGET_BEFORE = new RegExp(`\\b${ON_TARGET}[):]*( (is|of|from|up to|circa|range))*:?\\s*$`, 'i');
const ON_TARGET_AFTER = new RegExp(`^ ?\\(?${ON_TARGET}\\b(?![^,.(]{0,10}\\d)`, 'i');
const FLOOR =
  /\b(from|(start(ing|s)|begin(ning|s)) at|at least|min(imum)?( salary| pay| rate)?( of| is)?)\s*:?\s*$/i;
const FLOOR_SUFFIX = /^\+(\s*$|[,.]| (per|an?|DOE|depending)\b)/i;
const CEILING = /\b(up to|max(imum)?( salary| pay| rate)?( of| is)?)\s*:?\s*$/i;
const LEAST_EVIDENCE = 3;
const MIN_AMBIGUOUS_AMOUNT = 20;
const CONTEXT_CHARS = 70;
const RANGE_SCALES = [1, 1000, 100_000];

const scaleOf = (written) => (/k$/i.test(written) ? 1000 : /[a-z]$/i.test(written) ? 100_000 : 1);

/** "50k", "50,000", "50 000" and "50.000,00" are the same amount. */
export function amountOf(written) {
  const [, whole, fraction = 0] = /^(.*?)(?:[.,](\d{1,2}|\d{4}))?$/.exec(written.replace(/[^\d.,]/g, ''));
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`) * scaleOf(written);
}

/** Returns `{ amount, top }`, where `top` is null unless `min` and `max` form a plausible range. */
function parseRange({ min, max }) {
  const amount = amountOf(min);
  const top = max ? amountOf(max) : 0;
  // In "50–60k" and "35–40,000" the thousands belong to both ends.
  const scale = RANGE_SCALES.find((factor) => top >= amount * factor && top <= amount * factor * 10);
  return scale ? { amount: amount * scale, top } : { amount, top: null };
}

function wordsAround({ index, 0: written }, line, lineAbove) {
  const lead = line
    .slice(Math.max(0, index - CONTEXT_CHARS), index)
    .split(/(?:[a-z]{3}|\d)\. |;/)
    .at(-1);
  const isUnderLabel = !/[a-z]{4}/i.test(lead) && lineAbove.length <= CONTEXT_CHARS;
  const end = index + written.length;
  return {
    before: isUnderLabel ? `${lineAbove} ${lead}` : lead,
    after: line.slice(end, end + CONTEXT_CHARS).split(/\. [A-Z]|;|\t/)[0],
  };
}

function isOtherMoney(written, { before, after }) {
  const leadsUp = before
    .split(/salary|\bpay\b|wage/i)
    .at(-1)
    .slice(-35);
  const follows = after.split(/[+,(]|\b(?:plus|and|with|including)\b/i)[0].slice(0, 30);
  return (
    OTHER_MONEY.test(`${leadsUp} ${follows}`) ||
    OVERTIME_BEFORE.test(before) ||
    EXPENSE_AFTER.test(follows) ||
    PER_UNIT_AFTER.test(after) ||
    NOT_PAY_AFTER.test(after) ||
    /^ ?401 ?k/i.test(written)
  );
}

/** Parses a `match` of `SUM` into a candidate offer with an `evidence` score, or returns null if it is not pay. */
function parseOffer(match, line, lineAbove) {
  const { groups, 0: written } = match;
  const { before, after } = wordsAround(match, line, lineAbove);
  const { amount, top } = parseRange(groups);
  const stated = findStatedPeriod(amount, before, after);
  const isCalledPay = PAY_WORD.test(before) || /^ ?(base|basic|salary|gross|OTE|DOE)\b/i.test(after);
  const hasPayContext =
    amount >= MIN_AMBIGUOUS_AMOUNT && (isCalledPay || stated || /\d[, ]\d{3}/.test(written));
  const marks = [groups.c1, groups.c2, groups.c3, groups.c4, /lakh|lpa/i.test(written) && 'INR'].filter(
    (mark) => mark && !isOrdinaryWord(mark) && (hasPayContext || !isAmbiguousMark(mark)),
  );
  const isMoney =
    marks.length ||
    stated ||
    /k$/i.test(written) ||
    (amount > MAX_MONTHLY_PAY && PAY_WORD.test(before.slice(-20)));
  if (!amount || !isMoney || isOtherMoney(written, { before, after })) return null;
  const isRange = top !== null;
  const isLowerBound = FLOOR.test(before) || FLOOR_SUFFIX.test(after);
  const standsAlone = line.length < written.length + 25 && (marks.length > 0 || isRange);
  return {
    evidence: 4 * isCalledPay + 2 * (Boolean(stated) + Boolean(marks.length) + standsAlone) + isRange,
    marks,
    stated,
    isOnTarget: ON_TARGET_BEFORE.test(before) || ON_TARGET_AFTER.test(after),
    min: !isRange && CEILING.test(before) ? null : amount,
    max: top ?? (isLowerBound ? null : amount),
  };
}

/**
 * Returns the base pay in `lines` as `{ fields, notice }`, or null. `location` resolves a bare "$".
 * On-target earnings are used only when there is no base pay.
 */
export function findPay(lines, location = '') {
  const offers = lines
    .flatMap((line, index) =>
      [...line.matchAll(SUM)].map((match) => parseOffer(match, line, lines[index - 1] ?? '')),
    )
    .filter((offer) => offer?.evidence >= LEAST_EVIDENCE)
    .sort((a, b) => a.isOnTarget - b.isOnTarget || b.evidence - a.evidence);
  if (!offers.length) return null;
  // A form gives its minimum and its maximum in separate fields.
  const best = {
    ...offers[0],
    max: offers[0].max ?? offers.find(({ min, max }) => !min && max > offers[0].min)?.max ?? null,
  };
  const { period, times = 1, given } = best.stated ?? { period: inferPeriod(best.min ?? best.max) };
  const converted = (amount) => amount && Math.round(amount * times * 100) / 100;
  return {
    fields: {
      salaryMin: converted(best.min),
      salaryMax: converted(best.max),
      salaryPeriod: period,
      currency: resolveCurrency(best.marks, { text: lines.join('\n'), location }),
    },
    notice: given ? `The ${given} pay is shown as pay per ${period}, for full-time hours.` : null,
  };
}

export const NO_PAY = { salaryMin: null, salaryMax: null, salaryPeriod: null, currency: null };
