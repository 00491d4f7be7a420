import { choice, spoken, written } from './kinds.js';

export const teamwork = {
  name: 'Working with others',
  titles: /\b(supervisor|team.lead\w*|intern|trainee|apprentice)\b/,
  skills: ['Communication', 'Teamwork', 'Time Management', 'Problem Solving', 'Leadership'],
  field: 'general',
  questions: [
    choice(
      'You see that you will miss a deadline that a colleague depends on. What is best?',
      'Tell them now and agree a new plan',
      [
        'Work faster and tell them on the day',
        'Send unfinished work without comment',
        'Wait until they ask how the work is going',
      ],
    ),
    choice('Which piece of feedback is the most useful?', 'Monday’s report left out the totals', [
      'Your reports are always a bit careless',
      'You need a better attitude to reports',
      'People are unhappy with your reports',
    ]),
    choice(
      'You are given a task with unclear instructions. What should you do first?',
      'Confirm what result is wanted',
      [
        'Start work on your own best guess',
        'Leave it until you are told more',
        'Hand it to a more senior colleague',
      ],
    ),
    choice('Which of these shows active listening?', 'Putting their point in your own words', [
      'Planning your reply while they talk',
      'Sharing a similar story of your own',
      'Finishing their sentences for them',
    ]),
    choice(
      'The same mistake keeps happening in your team. Which step is likeliest to end it?',
      'Find its cause and change the process',
      [
        'Remind everybody to take more care',
        'Name whoever made it most recently',
        'Set time aside weekly to correct it',
      ],
    ),
    written('You find a mistake of your own in work that has already gone to a customer. What do you do?', [
      'Tell your manager promptly',
      'Apologise and correct it',
      'Find the cause to prevent a repeat',
    ]),
    written('You have more tasks this week than you can finish. How do you decide what to do?', [
      'Rank by urgency and impact',
      'Agree priorities with your manager',
      'Warn the people affected',
      'Delegate or postpone the rest',
    ]),
    spoken('You and a colleague disagree about how to do a piece of work. Talk through how you settle it.', [
      'Listen to understand their view',
      'Compare the facts against the shared goal',
      'Agree a compromise or a trial',
      'Ask a manager only if stuck',
    ]),
    spoken('You must learn an unfamiliar tool within a week. Talk through how you go about it.', [
      'Focus on the essential tasks',
      'Read the guide or follow a tutorial',
      'Practise on a real example',
      'Ask an experienced colleague for feedback',
    ]),
  ],
};
