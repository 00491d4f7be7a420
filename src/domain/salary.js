import { string } from 'yup';
import { CURRENCY_CODES } from '../data/currencyCodes';
import { JOB_LIMITS } from './jobLimits';

const SYMBOLS = { USD: '$', EUR: '€', GBP: '£', INR: '₹' };
const MULTIPLIERS = {
  '': 1,
  k: 1e3,
  lac: 1e5,
  lakh: 1e5,
  lakhs: 1e5,
  lpa: 1e5,
  m: 1e6,
  mil: 1e6,
  million: 1e6,
};
const CURRENCY_ALIASES = { RMB: 'CNY', NIS: 'ILS', KSH: 'KES' };
const CURRENCY_CODE = new RegExp(
  `(?<=^|[^a-z]|\\d[km])(?:${[...CURRENCY_CODES, ...Object.keys(CURRENCY_ALIASES)].join('|')})(?![a-z])`,
  'i',
);
const CURRENCY_MARK = /[$€£¥₹]|[.,]-$/g;
// A point or comma before three digits groups thousands, as in 50.000 and 1,20,000. Any other starts the cents.
const AMOUNT = /^(\d{1,3}(?:[.,]\d{2,3})*[.,]\d{3}(?![a-z])|\d+)(?:[.,](\d{1,3}))?([a-z]*)$/;

export const PERIOD_WORDS = { year: 'a year', month: 'a month', hour: 'an hour' };

function splitAmount(text) {
  const bare = text
    .normalize('NFKC')
    .replace(CURRENCY_CODE, '')
    .toLowerCase()
    .replace(/[\s'’_]/g, '')
    .replace(CURRENCY_MARK, '');
  const [, whole, cents = '0', suffix] = AMOUNT.exec(bare) ?? [];
  return {
    value: whole ? Number(`${whole.replace(/\D/g, '')}.${cents}`) : NaN,
    multiplier: MULTIPLIERS[suffix],
  };
}

/** The number in "50k", "50,000", "50 000" or "€18,50": null when blank, and NaN when it is none. */
export function parseAmount(text = '') {
  if (!text.trim()) return null;
  const { value, multiplier } = splitAmount(text);
  return Math.round(value * multiplier * 100) / 100;
}

/** The currency that `text` names by symbol or code, or `currentCurrency` if it names none. */
export function detectCurrency(text, currentCurrency) {
  const code = CURRENCY_CODE.exec(text)?.[0].toUpperCase();
  if (code) return CURRENCY_ALIASES[code] ?? code;
  if (/lpa/i.test(text)) return 'INR';
  const symbolCurrency = Object.keys(SYMBOLS).find((currency) => text.includes(SYMBOLS[currency]));
  // Many currencies use "$", so it does not override one that has no symbol of its own in SYMBOLS.
  if (symbolCurrency === 'USD' && !SYMBOLS[currentCurrency]) return currentCurrency;
  return symbolCurrency ?? currentCurrency;
}

/** In a range such as "50" to "60k", the maximum's suffix applies to the minimum too. */
function parseMinimum({ salaryMin, salaryMax }) {
  const [minimum, maximum] = [salaryMin, salaryMax].map(parseAmount);
  const scaledMinimum = Math.round(minimum * splitAmount(salaryMax ?? '').multiplier * 100) / 100;
  return minimum > 0 && scaledMinimum <= maximum ? scaledMinimum : minimum;
}

/** "58,000", "18.50", or '' for no amount. */
export const formatAmount = (amount) =>
  amount?.toLocaleString('en', { minimumFractionDigits: Number.isInteger(amount) ? 0 : 2 }) ?? '';

const shortAmount = (amount) =>
  amount >= 1e4 && amount < 1e6 && amount % 100 === 0 ? `${amount / 1000}k` : formatAmount(amount);

/** "€65k–85k", "From CHF 40 an hour", or null when there is no amount. */
export function formatSalary({ salaryMin, salaryMax, salaryPeriod = 'year', currency }) {
  if (salaryMin === null && salaryMax === null) return null;
  const symbol = SYMBOLS[currency] ?? (currency ? `${currency}\u00a0` : '');
  const period = salaryPeriod === 'year' ? '' : ` ${PERIOD_WORDS[salaryPeriod]}`;
  if (salaryMax === null) return `From ${symbol}${shortAmount(salaryMin)}${period}`;
  if (salaryMin === null) return `Up to ${symbol}${shortAmount(salaryMax)}${period}`;
  return `${symbol}${[...new Set([salaryMin, salaryMax])].map(shortAmount).join('–')}${period}`;
}

const amountField = string()
  .test('amount', 'Enter an amount like 50,000 or 50k.', (text) => !Number.isNaN(parseAmount(text)))
  .test(
    'size',
    `Enter at most ${formatAmount(JOB_LIMITS.maxSalary)}.`,
    (text) => !(parseAmount(text) > JOB_LIMITS.maxSalary),
  );

/** The rules of a typed salary range, in a job and in a search. */
export const salaryFields = {
  salaryMin: amountField,
  salaryMax: amountField.test('order', (text, { parent, createError }) => {
    const [least, most] = [parent.salaryMin, text].map(parseAmount);
    if (most === null || !(least > most)) return true;
    return createError({ message: `The maximum must be at least ${formatAmount(least)}.` });
  }),
  currency: string()
    .trim()
    .uppercase()
    .matches(/^[A-Z]{3}$/, { message: 'Enter three letters, such as CAD.', excludeEmptyString: true }),
};

/** Converts a form's `salaryMin` and `salaryMax` from text to numbers; formatSalaryFields is the inverse. */
export const parseSalaryFields = (values) => ({
  ...values,
  salaryMin: parseMinimum(values),
  salaryMax: parseAmount(values.salaryMax),
});
export const formatSalaryFields = (values) => ({
  ...values,
  salaryMin: formatAmount(values.salaryMin),
  salaryMax: formatAmount(values.salaryMax),
});
