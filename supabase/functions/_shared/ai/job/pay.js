const SYMBOLS = {
  US$: 'USD',
  CA$: 'CAD',
  C$: 'CAD',
  AU$: 'AUD',
  A$: 'AUD',
  NZ$: 'NZD',
  HK$: 'HKD',
  S$: 'SGD',
  R$: 'BRL',
  '£': 'GBP',
  '€': 'EUR',
  '₹': 'INR',
  '¥': 'JPY',
  '₦': 'NGN',
  RS: 'INR',
  EURO: 'EUR',
  EUROS: 'EUR',
};
const CODES =
  'USD|EUR|GBP|CAD|AUD|NZD|CHF|SEK|NOK|DKK|PLN|CZK|INR|SGD|HKD|JPY|CNY|ZAR|NGN|KES|AED|SAR|BRL|MXN';
const CURRENCY = `(?:(?<![a-z])(?:${CODES}|euros?|Rs\\.?)(?![a-z])(?: ?\\$)?|(?:(?<![a-z])(?:US ?|CA?|AU?|NZ|HK|S|R))?\\$|[£€₹¥₦])`;
const AMOUNT =
  "(?:\\d{1,3}(?:(?:,\\d\\d)*[,.'’ ]\\d{3}(?!\\d))+|\\d{1,9})(?:[.,]\\d{1,4}(?!\\d))?(?: ?(?:k|lakhs?|lpa)(?![a-z]))?";
const RATE = '(?: ?(?:/|per |an? ) ?(?:hour|hr|year|yr|month|annum)| \\(min\\w*\\))?';
const SUM = new RegExp(
  `(?<c1>${CURRENCY})? ?(?<![\\d.,])(?<min>${AMOUNT})(?: ?(?<c2>${CURRENCY}))?(?:${RATE}\\s*(?:[-–—]+|to|and|bis|à)\\s*(?<c3>${CURRENCY})? ?(?<max>${AMOUNT})(?: ?(?<c4>${CURRENCY}))?)?`,
  'gi',
);
const PAY_WORD =
  /\b(salary|salaried|pay|pays|paying|paid|wages?|compensation|remuneration|rate|stipend|earn|earnings|base|ctc|hiring range|gehalt|salaire)\b/i;
const OTHER_MONEY =
  /\b(bonus|budgets?|allowance|relocation|revenue|funding|raised|turnover|quota|reimburse\w*|insurance|referral|tuition|vouchers?|worth|deals?|differential|learning|wellness|equipment)\b/i;
const NOT_PAY_AFTER =
  /^\+? ?(%|for (the )?\S+[ -]weeks?|(m|mm|bn?|million|billion|hours|hrs|days|weeks|months|years|employees|people|users|customers)\b)/i;
const FLOOR =
  /\b(from|(start(ing|s)|begin(ning|s)) at|at least|min(imum)?( salary| pay| rate)?( of| is)?)\s*:?\s*$/i;
const CEILING = /\b(up to|max(imum)?( salary| pay| rate)?( of| is)?)\s*:?\s*$/i;
const LEAST_EVIDENCE = 3;
const CONTEXT_CHARS = 70;
// A salary is for a year, month or hour, so other rates are turned into one of those.
const PERIODS = [
  {
    says: /\b(bi-?weekly|fortnight(ly)?|every two weeks)\b/i,
    period: 'year',
    times: 26,
    given: 'fortnightly',
  },
  {
    says: /(\/ ?|\b(per|an) )(hour|hr|h)\b|\b(hourly|ph|stunde)\b/i,
    period: 'hour',
    fits: (amount) => amount < 5000,
  },
  { says: /(\/ ?|\b(per|a) )(month|mo)\b|\b(monthly|pcm|monat\w*|mois)\b/i, period: 'month' },
  { says: /(\/ ?|\b(per|a) )(year|yr|annum)\b|\b(annual\w*|yearly|p\.?a|jahr\w*)\b/i, period: 'year' },
  { says: /(\/ ?|\b(per|a) )(week|wk)\b|\bweekly\b/i, period: 'year', times: 52, given: 'weekly' },
  { says: /(\/ ?|\b(per|a) )day\b|\b(daily|day rate)\b/i, period: 'hour', times: 1 / 8, given: 'daily' },
];
const MOST_FOR_AN_HOUR = 300;
const MOST_FOR_A_MONTH = 12_000;

const scaleOf = (written) => (/k$/i.test(written) ? 1000 : /[a-z]$/i.test(written) ? 100_000 : 1);

/** "50k", "50,000", "50 000" and "50.000,00" are the same amount. */
export function amountOf(written) {
  const [, whole, fraction = 0] = /^(.*?)(?:[.,](\d{1,2}|\d{4}))?$/.exec(written.replace(/[^\d.,]/g, ''));
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`) * scaleOf(written);
}

function currencyOf(marks, wholeText) {
  const named = marks
    .map((mark) => mark.toUpperCase().replace(/[ .]/g, ''))
    .map((mark) => SYMBOLS[mark] ?? /^[A-Z]{3}/.exec(mark)?.[0]);
  if (!marks.length || named.some(Boolean)) return named.find(Boolean) ?? null;
  if (/, (Canada|Ontario|Quebec|Alberta|British Columbia|ON|BC|AB|QC)\b/.test(wholeText)) return 'CAD';
  return /, (Australia|NSW|VIC|QLD)\b|superannuation/.test(wholeText) ? 'AUD' : 'USD';
}

function periodOf(amount, before, after) {
  const possible = PERIODS.filter(({ fits, given }) =>
    fits ? fits(amount) : amount >= (given ? 60 : MOST_FOR_AN_HOUR) && !(given && amount > MOST_FOR_A_MONTH),
  );
  const firstIn = (text) =>
    possible
      .filter(({ says }) => says.test(text))
      .sort((a, b) => text.search(a.says) - text.search(b.says))[0];
  return (
    firstIn(after.split(/\d/)[0]) ??
    firstIn(before.replace(/\b(hours?|hrs|days?|shifts?) ?(per|a|\/) ?\w+/gi, ''))
  );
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
  return OTHER_MONEY.test(`${leadsUp} ${follows}`) || NOT_PAY_AFTER.test(after) || /^ ?401 ?k/i.test(written);
}

/** A sum of money as a possible offer of pay, with how much `evidence` there is that it is one. */
function offerAt(match, line, lineAbove) {
  const { groups, 0: written } = match;
  const { before, after } = wordsAround(match, line, lineAbove);
  const marks = [groups.c1, groups.c2, groups.c3, groups.c4, /lakh|lpa/i.test(written) && 'INR'].filter(
    Boolean,
  );
  const top = groups.max && amountOf(groups.max);
  // In "50–60k" the k belongs to both.
  const amount = amountOf(groups.min) * (top && amountOf(groups.min) < 1000 ? scaleOf(groups.max) : 1);
  const stated = periodOf(amount, before, after);
  const isMoney =
    marks.length ||
    stated ||
    /k$/i.test(written) ||
    (amount > MOST_FOR_A_MONTH && PAY_WORD.test(before.slice(-20)));
  if (!amount || !isMoney || isOtherMoney(written, { before, after })) return null;
  const isRange = top >= amount && top <= amount * 10;
  const isCalledPay = PAY_WORD.test(before) || /^ ?(base|salary|gross|OTE|DOE)\b/i.test(after);
  const standsAlone = line.length < written.length + 25 && (marks.length > 0 || isRange);
  return {
    evidence: 4 * isCalledPay + 2 * (Boolean(stated) + Boolean(marks.length) + standsAlone) + isRange,
    marks,
    stated,
    min: !isRange && CEILING.test(before) ? null : amount,
    max: isRange ? top : FLOOR.test(before) ? null : amount,
  };
}

/** The pay that these lines offer, as `{ fields, notice }`, or null. Bonuses, budgets and funding are not pay. */
export function payIn(lines) {
  const offers = lines
    .flatMap((line, place) =>
      [...line.matchAll(SUM)].map((match) => offerAt(match, line, lines[place - 1] ?? '')),
    )
    .filter((offer) => offer?.evidence >= LEAST_EVIDENCE)
    .sort((a, b) => b.evidence - a.evidence);
  if (!offers.length) return null;
  // A form gives its minimum and its maximum in separate fields.
  const best = {
    ...offers[0],
    max: offers[0].max ?? offers.find(({ min, max }) => !min && max > offers[0].min)?.max ?? null,
  };
  const size = best.min ?? best.max;
  const bySize = size < MOST_FOR_AN_HOUR ? 'hour' : size < MOST_FOR_A_MONTH ? 'month' : 'year';
  const { period, times = 1, given } = best.stated ?? { period: bySize };
  const converted = (amount) => amount && Math.round(amount * times * 100) / 100;
  return {
    fields: {
      salaryMin: converted(best.min),
      salaryMax: best.isFloor ? null : converted(best.max),
      salaryPeriod: period,
      currency: currencyOf(best.marks, lines.join('\n')),
    },
    notice: given ? `The ${given} pay is shown as pay per ${period}, for full-time hours.` : null,
  };
}

export const NO_PAY = { salaryMin: null, salaryMax: null, salaryPeriod: null, currency: null };
