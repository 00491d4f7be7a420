import { choice, spoken, written } from './kinds.js';

export const sales = {
  name: 'Sales',
  titles: /\b(sales(person|man|woman)?|account.(executive|manager)|business.develop\w*|sdr|bdr)\b/,
  skills: [
    'Sales',
    'B2B Sales',
    'Negotiation',
    'Lead Generation',
    'Cold Calling',
    'CRM',
    'Salesforce',
    'Account Management',
  ],
  field: 'sales',
  questions: [
    choice('Which of these is an open discovery question?', 'How do you handle this today?', [
      'Are you happy with your supplier?',
      'Do you have a budget for this?',
      'Shall I send you a quote this week?',
    ]),
    choice('In the BANT method of qualifying a lead, what does the A stand for?', 'Authority', [
      'Awareness',
      'Agreement',
      'Availability',
    ]),
    choice(
      'Your target is 120,000, the average deal is 10,000 and you win 25% of opportunities. How many opportunities do you need?',
      '48',
      ['12', '30', '60'],
    ),
    choice(
      'A product sells for 100 and costs 60. By how much does a 10% discount cut the profit on each sale?',
      '25%',
      ['10%', '17%', '40%'],
    ),
    choice('In a negotiation, what is your BATNA?', 'Your best option if there is no deal', [
      'The lowest price you would accept',
      'The first offer that you put forward',
      'Your best guess at their budget',
    ]),
    written('A prospect says that your product is too expensive. How do you respond?', [
      'Ask questions to understand the objection',
      'Show value and return on investment',
      'Trade any discount for a commitment',
    ]),
    written('You have 60 open leads and time for 15 this week. How do you choose?', [
      'Fit with the ideal customer profile',
      'Deal size and budget',
      'Urgency and recent engagement',
      'Access to the decision maker',
    ]),
    spoken('A promising prospect has gone quiet since your proposal. Talk through what you do.', [
      'Follow up with something useful',
      'Try another channel or contact',
      'Ask whether priorities have changed',
      'Agree a next step or close the deal',
    ]),
  ],
};
