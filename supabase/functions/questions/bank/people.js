import { choice, spoken, written } from './kinds.js';

export const people = {
  name: 'HR and recruiting',
  titles: /\b(hr|human.resources|recruit\w*|talent|people.(partner|operations|manager))\b/,
  skills: [
    'Recruiting',
    'Human Resources',
    'Onboarding',
    'Employee Relations',
    'Performance Management',
    'Interviewing',
  ],
  field: 'people',
  questions: [
    choice('What makes a job interview a structured one?', 'The same questions and scoring for all', [
      'A panel of three or more interviewers',
      'A fixed length that is agreed beforehand',
      'Questions drawn from each resume',
    ]),
    choice(
      'An interviewer rates a candidate highly on everything because of one impressive trait. What is this called?',
      'The halo effect',
      ['The recency effect', 'The contrast effect', 'Anchoring'],
    ),
    choice(
      'A firm averages 200 staff over a year, in which 30 leave and 40 join. What is its staff turnover?',
      '15%',
      ['5%', '20%', '35%'],
    ),
    choice(
      'Which of these is a behavioural interview question?',
      'Tell me about a deadline that you missed',
      [
        'What would you do if you missed a deadline?',
        'How important are deadlines to you?',
        'Are you good at meeting deadlines?',
      ],
    ),
    choice(
      'Who should see the medical details in an employee’s file?',
      'Only those who need them for their duties',
      [
        'Any manager senior to the employee',
        'Everybody who works in the HR department',
        'The colleagues who cover their work',
      ],
    ),
    written('An employee tells you that their manager is bullying them. What do you do?', [
      'Listen and record the details',
      'Keep it confidential',
      'Investigate impartially under the policy',
      'Protect them from retaliation',
    ]),
    written('What would you put in a new hire’s first month?', [
      'Equipment and access ready on day one',
      'A buddy and introductions to the team',
      'Clear goals and training',
      'Regular feedback meetings',
    ]),
    spoken(
      'A manager wants to dismiss someone today for poor performance, with nothing on record. What do you advise?',
      [
        'Follow a fair process because of the legal risk',
        'Give specific feedback and hear their side',
        'Set an improvement plan with support',
        'Document every step',
      ],
    ),
  ],
};
