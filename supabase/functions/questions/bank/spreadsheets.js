import { choice, spoken, written } from './kinds.js';

export const spreadsheets = {
  name: 'Spreadsheets',
  titles: /\b(analyst|account(ant|ing|s)|book.?keep\w*|admin|administrative|office|data.entry|payroll)\b/,
  skills: ['Excel', 'Google Sheets', 'Microsoft Office', 'Pivot Tables', 'Financial Modelling'],
  questions: [
    choice(
      'In a spreadsheet, =$A1*B$1 is copied one row down and one column right. What does it become?',
      '=$A2*C$1',
      ['=$B2*C$2', '=$A1*B$1', '=$A2*B$2'],
    ),
    choice('Which spreadsheet function adds up only the sales of one region?', 'SUMIF', [
      'COUNTIF',
      'VLOOKUP',
      'SUM',
    ]),
    choice('What does #N/A from an exact-match VLOOKUP mean?', 'The value was not found', [
      'The column is too narrow',
      'A cell was divided by zero',
      'The function is misspelt',
    ]),
    choice(
      'Which spreadsheet tool totals 10,000 rows by month and product with no formulas?',
      'A pivot table',
      ['Data validation', 'Goal Seek', 'Freeze panes'],
    ),
    choice('Which spreadsheet function removes stray spaces from around a name?', 'TRIM', [
      'CLEAN',
      'PROPER',
      'MID',
    ]),
    written(
      'Several people type into one spreadsheet, and mistakes keep creeping in. How do you make it reliable?',
      [
        'Add data validation or drop-down lists',
        'Lock the cells that hold formulas',
        'Highlight duplicates with conditional formatting',
        'Keep one shared copy with version history',
      ],
    ),
    spoken(
      'You rebuild the same spreadsheet report by hand every week. Talk through how you would save that time.',
      [
        'Keep raw data apart in a table',
        'Automate the import with a query or macro',
        'Refresh a template with pivots or formulas',
        'Check the totals',
      ],
    ),
  ],
};
