import { choice, spoken, written } from './kinds.js';

export const dataAnalysis = {
  name: 'Data analysis',
  titles:
    /\b(data.(analyst|scientist)|analytics|statistician|business.(analyst|intelligence)|machine.learning)\b/,
  skills: ['Data Analysis', 'Statistics', 'Tableau', 'Power BI', 'A/B Testing', 'Machine Learning', 'pandas'],
  field: 'data',
  questions: [
    choice(
      'A few very high salaries skew a pay survey. Which figure best describes the typical salary?',
      'The median',
      ['The mean', 'The range', 'The variance'],
    ),
    choice('A conversion rate rises from 4% to 5%. What is the relative increase?', '25%', [
      '20%',
      '1%',
      '125%',
    ]),
    choice(
      'A test gives a p-value of 0.03. What is 3% the chance of?',
      'A result this extreme, if there is no real effect',
      [
        'There being no real effect, given this result',
        'The same result if the test is run again',
        'The effect being too small to matter',
      ],
    ),
    choice(
      'Sales fall by 20% one month and rise by 20% the next. Where are they against the start?',
      '4% lower',
      ['4% higher', '2% lower', 'Unchanged'],
    ),
    choice('Which chart best shows how delivery times are distributed?', 'A histogram', [
      'A pie chart',
      'A line chart',
      'A treemap',
    ]),
    choice(
      'A model is 99% accurate on its training data and 70% on new data. What is the likeliest cause?',
      'Overfitting',
      ['Underfitting', 'Too much data', 'Rounding'],
    ),
    written('You are given a new sales export to analyse. What do you check before you trust it?', [
      'Missing values',
      'Duplicate rows',
      'Outliers and inconsistent formats',
      'Totals match the source system',
    ]),
    written('How would you test whether a new checkout page sells more than the old one?', [
      'Split visitors at random, with a control group',
      'Choose the conversion metric in advance',
      'Work out the sample size',
      'Check statistical significance',
    ]),
    spoken('A dashboard shows that sign-ups fell by 30% overnight. Talk through how you find out why.', [
      'Confirm that tracking and the data pipeline work',
      'Segment by channel, device or country',
      'Look for a recent release or campaign change',
    ]),
  ],
};
