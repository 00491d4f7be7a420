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
  '₱': 'PHP',
  RS: 'INR',
  R: 'ZAR',
  RM: 'MYR',
  KSH: 'KES',
  KSHS: 'KES',
  ZŁ: 'PLN',
  EURO: 'EUR',
  EUROS: 'EUR',
};
const COMMON_CODES =
  'USD EUR GBP CAD AUD NZD CHF SEK NOK DKK PLN CZK INR SGD HKD JPY CNY ZAR NGN KES AED SAR BRL MXN'.split(
    ' ',
  );
const ISO_CODES = Intl.supportedValuesOf('currency');
const LETTER_MARK = `(?<![a-z])(?:${ISO_CODES.join('|')}|euros?|(?:Rs|KShs?)\\.?|RM|R(?= ?[1-9])|zł)(?![a-z])(?: ?\\$)?`;
const DOLLAR_MARK = '(?<![a-z])(?:US ?|CA?|AU?|NZ|HK|S|R)\\$';
// `region` is matched against the whole posting. `city` is matched against its location, unless a state follows.
const LOCAL_DOLLARS = [
  {
    code: 'CAD',
    region: /, (Canada|Ontario|Quebec|Alberta|British Columbia|ON|BC|AB|QC|MB|SK|NS|NB)\b/,
    city: /\b(Canada|Toronto|Vancouver|Montr[eé]al|Calgary|Ottawa|Edmonton|Winnipeg|Mississauga|Halifax|Qu[eé]bec)\b(?!,)/,
  },
  {
    code: 'AUD',
    region: /, (Australia|NSW|VIC|QLD)\b|superannuation/,
    city: /\b(Australia|Sydney|Melbourne|Brisbane|Perth|Adelaide|Canberra)\b(?!,)/,
  },
  { code: 'NZD', region: /, New Zealand\b/, city: /\b(New Zealand|Auckland|Wellington|Christchurch)\b(?!,)/ },
];

/** Source of a pattern for a currency symbol or code. It needs the `i` and `u` flags. */
export const CURRENCY_MARK = `(?:${LETTER_MARK}|${DOLLAR_MARK}|\\p{Sc})`;

const isRareCode = (mark) =>
  ISO_CODES.includes(mark.toUpperCase()) && !COMMON_CODES.includes(mark.toUpperCase());

/** Whether `mark` is a lower-case word that spells an ISO code, such as "all" or "top". */
export const isOrdinaryWord = (mark) => isRareCode(mark) && mark === mark.toLowerCase();

/** Whether `mark` also occurs beside numbers that are not money, as in "PHP 8" or the reference "R12345". */
export const isAmbiguousMark = (mark) => isRareCode(mark) || /^RM?$/i.test(mark);

/** Returns the ISO code for `marks`, or null. A bare "$" is resolved from the posting's `text` and `location`. */
export function resolveCurrency(marks, { text, location }) {
  const code = marks
    .map((mark) => mark.toUpperCase().replace(/[ .]/g, ''))
    .map((mark) => SYMBOLS[mark] ?? /^[A-Z]{3}/.exec(mark)?.[0])
    .find(Boolean);
  if (code || !marks.includes('$')) return code ?? null;
  return LOCAL_DOLLARS.find(({ region, city }) => region.test(text) || city.test(location))?.code ?? 'USD';
}

/** Returns the notice for pay that has no `currency`, or null. */
export const describeMissingCurrency = ({ salaryPeriod, currency }) =>
  salaryPeriod && !currency ? 'The currency of the pay was not recognised. Choose it below.' : null;
