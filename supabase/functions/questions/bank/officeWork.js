import { choice, spoken, written } from './kinds.js';

export const officeWork = {
  name: 'Office administration',
  titles:
    /\b(admin|administrative|office|secretary|receptionist|(executive|personal|virtual).assistant|clerk|data.entry)\b/,
  skills: [
    'Data Entry',
    'Calendar Management',
    'Microsoft Office',
    'Minute Taking',
    'Scheduling',
    'Office Administration',
  ],
  field: 'office',
  questions: [
    choice(
      'You e-mail 80 clients who must not see each other’s addresses. Which field do the addresses go in?',
      'Bcc',
      ['Cc', 'To', 'Reply-To'],
    ),
    choice('What matters most in the minutes of a meeting?', 'Decisions, actions and their owners', [
      'Each remark and who made it',
      'The time spent on each agenda item',
      'The note-taker’s view of the debate',
    ]),
    choice('Which way of writing the date in file names makes them sort in date order?', 'YYYY-MM-DD', [
      'DD-MM-YYYY',
      'MM-DD-YYYY',
      'YYYY-DD-MM',
    ]),
    choice(
      'Which word-processor feature makes 200 personal letters from one template and a list?',
      'Mail merge',
      ['Track changes', 'AutoCorrect', 'Styles'],
    ),
    choice('A call is at 15:00 in an office on UTC+1. What time is that for a colleague on UTC−5?', '09:00', [
      '10:00',
      '11:00',
      '21:00',
    ]),
    written(
      'Three managers each give you an urgent task for this afternoon, and you can finish only two. What do you do?',
      [
        'Check the real deadlines and impact',
        'Tell them early and agree priorities',
        'Delegate or reschedule the rest',
      ],
    ),
    spoken('Talk through how you would arrange a full-day meeting for twelve people from three cities.', [
      'Confirm the date and budget',
      'Book the room, travel and catering',
      'Send the agenda in advance',
      'Test the equipment',
    ]),
  ],
};
