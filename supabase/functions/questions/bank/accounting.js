import { choice, spoken, written } from './kinds.js';

export const accounting = {
  name: 'Accounting',
  titles: /\b(account(ant|ing|s)|book.?keep\w*|financ\w*|payroll|audit\w*|credit.control\w*)\b/,
  skills: [
    'Accounting',
    'Bookkeeping',
    'Accounts Payable',
    'Accounts Receivable',
    'QuickBooks',
    'Xero',
    'Financial Reporting',
  ],
  questions: [
    choice(
      'A customer pays an invoice that is already in the books. Which entry records the payment?',
      'Debit cash, credit receivables',
      ['Debit receivables, credit cash', 'Debit cash, credit revenue', 'Debit revenue, credit receivables'],
    ),
    choice(
      'A machine costs 50,000, lasts 5 years and will then be worth 5,000. What is its yearly straight-line depreciation?',
      '9,000',
      ['10,000', '11,000', '5,000'],
    ),
    choice(
      'A customer pays now for a service to be given next year. Cash is debited. What is credited?',
      'A liability',
      ['Revenue', 'A receivable', 'Retained earnings'],
    ),
    choice('Which error makes a trial balance fail to balance?', 'Posting only one side of an entry', [
      'Leaving a whole invoice out',
      'Debiting the wrong expense',
      'Posting the same invoice twice',
    ]),
    choice('Sales are 200,000 and the cost of goods sold is 150,000. What is the gross margin?', '25%', [
      '33%',
      '50%',
      '75%',
    ]),
    choice(
      'Which of these are current assets? Choose all that apply.',
      ['Inventory', 'Accounts receivable'],
      ['Goodwill', 'Accrued expenses'],
    ),
    written('The bank statement and the cash ledger disagree at month end. How do you reconcile them?', [
      'Match each transaction',
      'Allow for outstanding payments and deposits',
      'Record fees and interest',
      'Investigate and correct errors',
    ]),
    written('A supplier e-mails new bank details and asks for urgent payment. What do you do?', [
      'Treat it as possible fraud',
      'Verify by phone on a known number',
      'Get approval from a second person',
    ]),
    spoken('Explain to a manager how a profitable business can run out of cash.', [
      'Revenue is recorded before customers pay',
      'Stock ties up working capital',
      'Buying equipment and repaying loans drain the bank',
    ]),
  ],
};
