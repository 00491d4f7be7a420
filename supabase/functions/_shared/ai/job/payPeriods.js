// A salary is for a year, month or hour, so other rates are converted to one of those.
const PERIODS = [
  {
    says: /\b(bi-?weekly|fortnight(ly)?|every two weeks)\b/i,
    period: 'year',
    times: 26,
    given: 'fortnightly',
  },
  {
    says: /(\/ ?|\b(per|an) )(hour|hr|h)\b|\b(hourly|p\.?h|stunde)\b/i,
    period: 'hour',
    fits: (amount) => amount < 5000,
  },
  { says: /(\/ ?|\b(per|a) )(month|mo)\b|\b(monthly|pcm|monat\w*|mois)\b|^ ?p[./]?m\b/i, period: 'month' },
  { says: /(\/ ?|\b(per|a) )(year|yr|annum)\b|\b(annual\w*|yearly|p[./]?a|jahr\w*)\b/i, period: 'year' },
  {
    says: /(\/ ?|\b(per|a) )(week|wk)\b|\bweekly\b|^ ?p[./]?w\b/i,
    period: 'year',
    times: 52,
    given: 'weekly',
  },
  {
    says: /(\/ ?|\b(per|a) )day\b|\b(daily|day rate)\b|^ ?p[./]?d\b/i,
    period: 'hour',
    times: 1 / 8,
    given: 'daily',
  },
];
const PAYMENT_SCHEDULE = /\b(paid|payable) ((bi|semi)-?)?(week|fortnight|month)ly\b/gi;
const WORKING_HOURS = /\b(hours?|hrs|days?|shifts?) ?(per|a|\/) ?\w+/gi;
const MIN_CONVERTED_PAY = 60;
const MAX_HOURLY_PAY = 300;
export const MAX_MONTHLY_PAY = 12_000;

/** Returns the entry of `PERIODS` that the text `before` or `after` an `amount` states, or undefined. */
export function findStatedPeriod(amount, before, after) {
  const plausible = PERIODS.filter(({ fits, given }) => {
    if (fits) return fits(amount);
    return given ? amount >= MIN_CONVERTED_PAY && amount <= MAX_MONTHLY_PAY : amount >= MAX_HOURLY_PAY;
  });
  const findFirstPeriod = (text) =>
    plausible
      .filter(({ says }) => says.test(text))
      .sort((a, b) => text.search(a.says) - text.search(b.says))[0];
  const contexts = [after.split(/\d/)[0], before.replace(WORKING_HOURS, '')];
  // An annual salary can be "paid monthly", so a schedule decides last, and only for a small amount.
  const withoutSchedule = contexts.map((text) => text.replace(PAYMENT_SCHEDULE, ''));
  return [...withoutSchedule, ...(amount < MAX_MONTHLY_PAY ? contexts : [])]
    .map(findFirstPeriod)
    .find(Boolean);
}

/** Returns the most likely period for an `amount` that has none stated. */
export function inferPeriod(amount) {
  if (amount < MAX_HOURLY_PAY) return 'hour';
  return amount < MAX_MONTHLY_PAY ? 'month' : 'year';
}
