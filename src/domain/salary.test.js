import fc from 'fast-check';
import { detectCurrency, formatAmount, formatSalary, parseAmount, parseSalaryFields } from './salary';

test.each([
  '50k',
  '50 K',
  '50,000',
  '50 000',
  '50\u202f000',
  '50.000',
  "50'000",
  '50000',
  '€50k',
  '$50,000.00',
  '50.000,00 €',
  'CHF 50’000.-',
  '50k EUR',
  '50kEUR',
  'RMB 50000',
  '５００００',
  '0.05m',
])('%s is fifty thousand', (text) => expect(parseAmount(text)).toBe(50_000));

test.each([
  ['18.50', 18.5],
  ['18,5', 18.5],
  ['52.5k', 52_500],
  ['1.250k', 1250],
  ['12,50,000', 1_250_000],
  ['12 LPA', 1_200_000],
  ['1 mil', 1_000_000],
  [' ', null],
  ...['lots', '60k OTE', '-5', '50-60k', '1e5', '5..0', 'k', '€'].map((text) => [text, NaN]),
])('%j is %d', (text, amount) => expect(parseAmount(text)).toBe(amount));

test('an amount shown in a form is read back unchanged', () => {
  const amounts = fc.integer({ min: 0, max: 1e9 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(amounts, (amount) => expect(parseAmount(formatAmount(amount))).toBe(amount)),
    { seed: 4 },
  );
});

test.each([
  [65_000, 85_000, 'year', 'EUR', '€65k–85k'],
  [90_000, 90_000, 'year', 'USD', '$90k'],
  [12.8, 14, 'hour', 'GBP', '£12.80–14 an hour'],
  [3600, null, 'month', 'CHF', 'From CHF\u00a03,600 a month'],
  [null, 52_345, 'year', '', 'Up to 52,345'],
  [null, null, 'year', 'EUR', null],
])('%d to %d a %s in %j reads %j', (salaryMin, salaryMax, salaryPeriod, currency, text) =>
  expect(formatSalary({ salaryMin, salaryMax, salaryPeriod, currency })).toBe(text),
);

test.each([
  ['€50k', 'USD', 'EUR'],
  ['50 000 chf', 'USD', 'CHF'],
  ['SEK 400k', 'EUR', 'SEK'],
  ['$50k', 'EUR', 'USD'],
  ['$50k', 'CAD', 'CAD'],
  ['Ksh 50,000', 'USD', 'KES'],
  ['18 LPA', 'USD', 'INR'],
  ['50k', 'GBP', 'GBP'],
  ['60k OTE', 'GBP', 'GBP'],
])('typing %j while the currency is %s selects %s', (text, currentCurrency, expectedCurrency) => {
  expect(detectCurrency(text, currentCurrency)).toBe(expectedCurrency);
});

test.each([
  ['50', '60k', 50_000],
  ['12', '18 LPA', 1_200_000],
  ['500', '2k', 500],
  ['50', '60,000', 50],
])('a range from %j to %j has the minimum %i', (salaryMin, salaryMax, expectedMinimum) => {
  expect(parseSalaryFields({ salaryMin, salaryMax }).salaryMin).toBe(expectedMinimum);
});
