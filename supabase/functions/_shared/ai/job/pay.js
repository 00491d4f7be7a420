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
const RATE = '(?: ?(?:/|per |an? ) ?(?:hour|hr|year|yr|month|annum))?';
const SUM = new RegExp(
  `(?<c1>${CURRENCY})? ?(?<![\\d.,])(?<min>${AMOUNT})(?: ?(?<c2>${CURRENCY}))?(?:${RATE}\\s*(?:[-–—]+|to|and|bis|à)\\s*(?<c3>${CURRENCY})? ?(?<max>${AMOUNT})(?: ?(?<c4>${CURRENCY}))?)?`,
  'gi',
);
const PAY_WORD =
  /\b(salary|salaried|pay|pays|paying|paid|wages?|compensation|remuneration|rate|stipend|earn|earnings|base|ctc|hiring range|gehalt|salaire)\b/i;
const OTHER_MONEY =
  /\b(bonus|budgets?|allowance|relocation|revenue|funding|raised|turnover|quota|reimburse\w*|insurance|referral|tuition|vouchers?|worth|deals?|differential|learning|wellness|equipment)\b/i;
const NOT_PAY_AFTER =
  /^\+? ?(%|(m|mm|bn?|million|billion|hours|hrs|days|weeks|months|years|employees|people|users|customers)\b)/i;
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

function offerAt({ groups, index, 0: written }, line, lineAbove) {
  const lead = line
    .slice(Math.max(0, index - CONTEXT_CHARS), index)
    .split(/[a-z]{3}\. |;/)
    .at(-1);
  const before = /[a-z]{4}/i.test(lead) || lineAbove.length > CONTEXT_CHARS ? lead : `${lineAbove} ${lead}`;
  const after = line
    .slice(index + written.length, index + written.length + CONTEXT_CHARS)
    .split(/\. [A-Z]|;|\t/)[0];
  const marks = [groups.c1, groups.c2, groups.c3, groups.c4]
    .filter(Boolean)
    .concat(/lakh|lpa/i.test(written) ? 'INR' : []);
  const top = groups.max && amountOf(groups.max);
  // In "50–60k" the k belongs to both.
  const min = amountOf(groups.min) * (top && amountOf(groups.min) < 1000 ? scaleOf(groups.max) : 1);
  const stated = periodOf(min, before, after);
  const isCalledPay = PAY_WORD.test(before) || /^ ?(base|salary|gross|OTE|DOE)\b/i.test(after);
  const isOtherMoney =
    OTHER_MONEY.test(
      before
        .split(/salary|\bpay\b|wage/i)
        .at(-1)
        .slice(-35),
    ) || OTHER_MONEY.test(after.split(/[+,(]|\b(?:plus|and|with|including)\b/i)[0].slice(0, 30));
  const isBareFigure =
    !marks.length && !(stated || scaleOf(groups.max ?? groups.min) > 1 || min > MOST_FOR_A_MONTH);
  if (!min || isOtherMoney || isBareFigure || NOT_PAY_AFTER.test(after) || /^ ?40[13] ?k/i.test(written))
    return [];
  const isRange = top >= min && top <= min * 10;
  const standsAlone = line.length < written.length + 25 && (marks.length > 0 || isRange);
  const evidence =
    2 * isCalledPay + Boolean(stated) + Boolean(marks.length) + (isRange || standsAlone) / 2 + standsAlone;
  const isCeiling = !isRange && /\b(up to|max(imum)?( of)?):?\s*$/i.test(lead);
  return evidence >= 1.5
    ? {
        evidence,
        marks,
        stated,
        min: isCeiling ? null : min,
        max: isRange ? top : min,
        isFloor: !isRange && /\b(from|start(ing|s) at|at least|min(imum)?( of)?):?\s*$/i.test(lead),
      }
    : [];
}

/** The pay that these lines offer, as `{ fields, notice }`, or null. Bonuses, budgets and funding are not pay. */
export function payIn(lines) {
  const offers = lines.flatMap((line, place) =>
    [...line.matchAll(SUM)].flatMap((match) => offerAt(match, line, lines[place - 1] ?? '')),
  );
  const [best] = offers.sort((a, b) => b.evidence - a.evidence);
  if (!best) return null;
  const bySize = best.max < MOST_FOR_AN_HOUR ? 'hour' : best.max < MOST_FOR_A_MONTH ? 'month' : 'year';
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
