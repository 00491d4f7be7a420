import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** Invented employers. One with no recruiter's `name` belongs to a test login. */
export const EMPLOYERS = {
  'Northwind Labs': {
    about:
      'Northwind Labs makes the booking software that 3,000 clinics open every morning. We are 60 people.',
    offers: ['30 days of holiday', 'A yearly budget for courses and books', 'No meetings on Wednesdays'],
  },
  'Harbor Health': {
    about: 'Harbor Health runs eleven neighbourhood clinics and a patient app that keeps them connected.',
    offers: ['Rotas fixed six weeks ahead', 'Paid study leave', 'A pension that we match up to 7%'],
  },
  'Oak & Field': {
    name: 'Ingrid Solberg',
    about:
      'Oak & Field designs and builds furniture meant to be repaired, and sells it online and in four shops.',
    offers: ['A share of the yearly profit', '40% off everything that we make'],
  },
  'Alpenblick Bank': {
    name: 'Matteo Keller',
    about: 'Alpenblick Bank is a cooperative that has lent to households and small firms since 1921.',
    offers: ['Exam fees and study days', 'A rail pass', 'Part-time from 60%'],
  },
  'Brightside Energy': {
    name: 'Dana Whitfield',
    about: 'Brightside Energy puts solar roofs, batteries and heat pumps into 4,000 homes a year.',
    offers: ['Health cover from day one', 'Paid licensing and safety courses', 'Tools and boots supplied'],
  },
  'Casa Maré Hotels': {
    name: 'Joana Pires',
    about: 'Casa Maré is a family of five small hotels, each within a walk of the sea.',
    offers: ['Two days off in a row', 'Meals on every shift', 'Year-round contracts'],
  },
  'Kestrel Freight': {
    name: 'Pieter Janssen',
    about: 'Kestrel Freight moves chilled food between ports and supermarkets, mostly overnight.',
    offers: ['A thirteenth month of pay', 'Travel costs repaid'],
  },
  'Lantern Learning': {
    name: 'Priya Raman',
    about: 'Lantern Learning runs three schools and an online tutoring service for 12,000 pupils.',
    offers: ['A mentor in your first year', 'Half a day a week for planning'],
  },
};

const table = readFileSync('dev/seed/jobs/jobs.csv', 'utf8');

export const JOBS = Papa.parse(table, { header: true, dynamicTyping: true, skipEmptyLines: true }).data.map(
  (row) => ({
    ...row,
    location: row.location ?? '',
    skills: row.skills.split('|'),
    duties: row.duties.split('|'),
  }),
);
