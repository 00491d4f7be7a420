import { choice, spoken, written } from './kinds.js';

export const teaching = {
  name: 'Teaching',
  titles: /\b(teach(er|ing)|tutor|lecturer|instructor|educator)\b/,
  skills: ['Teaching', 'Lesson Planning', 'Classroom Management', 'Curriculum Development', 'Tutoring'],
  questions: [
    choice('Which of these is formative assessment?', 'A short quiz that shapes the next lesson', [
      'A final exam that sets the course grade',
      'An entrance test that decides admission',
      'A national test that ranks schools',
    ]),
    choice('Which learning objective can be measured?', 'Pupils can label the parts of a cell', [
      'Pupils understand the parts of a cell',
      'Pupils appreciate how cells work',
      'Pupils are aware of cell structure',
    ]),
    choice('Which way of revising leads to the best long-term recall?', 'Self-testing spread over weeks', [
      'Rereading the notes several times',
      'Highlighting all the key passages',
      'One long session the night before',
    ]),
    choice('In teaching, what is scaffolding?', 'Support that is gradually taken away', [
      'Seating that groups pupils by ability',
      'A plan that covers the whole school year',
      'Rewards that grow along with good conduct',
    ]),
    choice(
      'Which check tells you most about what a whole class has understood?',
      'Everyone shows an answer at once',
      [
        'Volunteers put up their hands to answer',
        'You ask if there are any questions',
        'One strong pupil sums the lesson up',
      ],
    ),
    written('How do you plan one lesson for a class of very mixed ability?', [
      'Set a clear objective for everyone',
      'Assess prior knowledge',
      'Scaffold tasks with worked examples',
      'Add extension work as a challenge',
    ]),
    spoken('One pupil disrupts your lessons again and again. Talk through what you do.', [
      'Apply the rules calmly and consistently',
      'Speak in private to find the cause',
      'Praise good behaviour',
      'Involve parents and support staff',
    ]),
  ],
};
