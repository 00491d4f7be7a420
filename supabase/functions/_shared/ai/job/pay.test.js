import { findPay } from './pay.js';

test.each([
  ['Salary: £28,000-£32,000 pa plus £2,000 bonus', 28_000, 32_000, 'year', 'GBP'],
  ['$50-60k', 50_000, 60_000, 'year', 'USD'],
  ['Salary 50 000 – 60.000 EUR', 50_000, 60_000, 'year', 'EUR'],
  ['Pay range: $18.50/hr - $22.00/hr', 18.5, 22, 'hour', 'USD'],
  ['Work 37.5 hours per week at CA$21 an hour', 21, 21, 'hour', 'CAD'],
  ['SALARY\n$4,500-$5,200/mo.', 4500, 5200, 'month', 'USD'],
  ['Signing bonus of $5,000. Base salary is $120K to $150K', 120_000, 150_000, 'year', 'USD'],
  ['Minimum salary: $45,000\nMaximum salary: $60,000', 45_000, 60_000, 'year', 'USD'],
  ['Up to £40k DOE', null, 40_000, 'year', 'GBP'],
  ['Pay starts at $19 per hour', 19, null, 'hour', 'USD'],
  ['Salary: $90,000+', 90_000, null, 'year', 'USD'],
  ['CTC: 12-18 LPA', 1_200_000, 1_800_000, 'year', 'INR'],
  ['Annual salary of $85,000 paid monthly', 85_000, 85_000, 'year', 'USD'],
  ['Salary: $60,000-$70,000, paid monthly', 60_000, 70_000, 'year', 'USD'],
  ['£600 paid weekly', 31_200, 31_200, 'year', 'GBP'],
  ['Salary: £35-40,000', 35_000, 40_000, 'year', 'GBP'],
  ['Pay: £800-1,200 a month', 800, 1200, 'month', 'GBP'],
  ['Base salary $70,000, OTE $130,000 - $150,000', 70_000, 70_000, 'year', 'USD'],
  ['£60-70k OTE, £30k basic', 30_000, 30_000, 'year', 'GBP'],
  ['£24.50ph, paid weekly. Overtime paid at £32 per hour.', 24.5, 24.5, 'hour', 'GBP'],
  ['R35 000 – R45 000 per month', 35_000, 45_000, 'month', 'ZAR'],
  ['PHP 30,000 - PHP 40,000 per month', 30_000, 40_000, 'month', 'PHP'],
  ['₱30,000 - ₱40,000 monthly', 30_000, 40_000, 'month', 'PHP'],
  ['RM4,000 - RM5,500 per month', 4000, 5500, 'month', 'MYR'],
  ['KSh 80,000 - 100,000 per month', 80_000, 100_000, 'month', 'KES'],
  ['18 000 – 24 000 zł / month', 18_000, 24_000, 'month', 'PLN'],
  ['THB 40,000 - THB 50,000 per month', 40_000, 50_000, 'month', 'THB'],
  ['₮40,000 - ₮50,000 per month', 40_000, 50_000, 'month', null],
  ['Salary: 40,000 all in', 40_000, 40_000, 'year', null],
  ['Rs. 25,000/- to Rs. 35,000/- per month', 25_000, 35_000, 'month', 'INR'],
  ['Salary: Rs 25,000 p.m.', 25_000, 25_000, 'month', 'INR'],
  ['Pay: £600 pw', 31_200, 31_200, 'year', 'GBP'],
  ['Rate: £400 p/d', 50, 50, 'hour', 'GBP'],
])('reads the pay in %j', (text, salaryMin, salaryMax, salaryPeriod, currency) => {
  expect(findPay(text.split('\n')).fields).toEqual({ salaryMin, salaryMax, salaryPeriod, currency });
});

test('a rate for another period is converted, and says so', () => {
  expect(findPay(['£400 per day'])).toMatchObject({
    fields: { salaryMin: 50, salaryPeriod: 'hour' },
    notice: expect.stringContaining('daily'),
  });
});

test.each([
  'Manage a $2,000,000 budget annually',
  'We offer a 401k and a $500 per year learning budget',
  'A $3 million grant pays for this role',
  'Pay grade 12. Position number 504321',
  'Paid time off: 20 days per year',
  'Rate: £220 per shift',
  'We pay $500 towards your home office',
  'PHP 8',
  'Our code base is in PHP 8.2',
  'R12345',
])('finds no pay in %j', (text) => expect(findPay([text])).toBeNull());
