import { linesOfPages } from './pdfLayout.js';
import { plainText } from './plainText.js';

const CHAR_POINTS = 5;

/** Lays out a drawing of a page, painted line by line. Three spaces part one piece from the next. */
function pageOf(rows) {
  const pieces = rows.flatMap((row, line) =>
    [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map(({ 0: text, index }) => ({
      text,
      left: 40 + index * CHAR_POINTS,
      right: 40 + (index + text.length) * CHAR_POINTS,
      y: 40 + line * 14,
      size: 10,
      font: 'body',
    })),
  );
  return { height: 842, pieces: pieces.map((piece, order) => ({ ...piece, order })) };
}

const read = (...pages) => linesOfPages(pages.map(pageOf)).map(({ text }) => text);

test('two columns are read one after the other, the main one across pages first', () => {
  expect(
    read(
      [
        'Skills        Experience',
        'Triage        Staff Nurse, York Hospital',
        'Suturing      • Ran the night ward',
      ],
      ['Page 2 of 2', '', '', '              • Trained six students'],
    ),
  ).toEqual([
    'Experience',
    'Staff Nurse, York Hospital',
    'Ran the night ward',
    'Trained six students',
    'Skills',
    'Triage',
    'Suturing',
  ]);
});

test('a column of dates stays with the rows beside it', () => {
  const years = [2015, 2016, 2017, 2018, 2019, 2020];
  expect(
    read(years.map((year) => `${year}      Cook at inn ${year % 7}`).toSpliced(0, 0, '', '', '')),
  ).toEqual(years.map((year) => `${year}\tCook at inn ${year % 7}`));
});

test('wrapped bullets are joined, and dates beside them go to their entry', () => {
  expect(
    read([
      'Analyst, Oak Bank                              Leeds, UK',
      '• Rebuilt the monthly reports and the recon-   2019-2022',
      '  ciliation behind them, with a small cross-',
      '  functional team',
      '• Closed the books',
    ]),
  ).toEqual([
    'Analyst, Oak Bank\tLeeds, UK\t2019-2022',
    'Rebuilt the monthly reports and the reconciliation behind them, with a small cross-functional team',
    'Closed the books',
  ]);
});

test('a date that wraps in its cell is made whole', () => {
  expect(read(['Jan 2019 -    Auditor, Oak Bank', 'Dec 2023      Audited shops.'])).toEqual([
    'Jan 2019 - Dec 2023\tAuditor, Oak Bank',
    'Audited shops.',
  ]);
});

test.each([
  ['\uf0b7 Certiﬁed in workﬂows', 'Certified in workflows'],
  ['Certi\0ed o\0ce work\0ow so\0ware', 'Certified office workflow software'],
  ['W O R K  H I S T O R Y', 'WORK HISTORY'],
  ['R & D', 'R & D'],
  ['\ue001 zero\u200bwidth\u00a0space \ud800', 'zerowidth space'],
])('%j reads as %j', (painted, text) => expect(plainText(painted)).toBe(text));

test('an open date range does not absorb a location below it', () => {
  const [firstLine] = read(['Jan 2019 -    Auditor, Oak Bank', 'Leeds         Audited shops.']);
  expect(firstLine).toBe('Jan 2019 -\tAuditor, Oak Bank');
});

test('the items of a list with drawn bullets are marked as indented', () => {
  const page = pageOf(['Spark Electrical Ltd', '    Rewires', '    Fault finding', 'Hall and Sons']);
  expect(linesOfPages([page]).map(({ isIndented }) => isIndented)).toEqual([false, true, true, false]);
});
