import { choice, spoken, written } from './kinds.js';

export const design = {
  name: 'Product design',
  titles: /\b(ux|ui.designer|(product|interaction|web|graphic|visual).designer|user.research\w*)\b/,
  skills: [
    'Figma',
    'UX Design',
    'UI Design',
    'User Research',
    'Prototyping',
    'Wireframing',
    'Usability Testing',
  ],
  questions: [
    choice('Which research method shows how people would group a site’s content?', 'Card sorting', [
      'Eye tracking',
      'A/B testing',
      'A diary study',
    ]),
    choice('By Fitts’s law, what makes a button quicker to hit?', 'Making it larger and nearer', [
      'Making it brighter and bolder',
      'Giving it a much shorter label',
      'Giving it a more familiar icon',
    ]),
    choice('Which usability-test prompt is least leading?', 'Show me how you would pay this bill', [
      'Tap the Pay button to pay this bill',
      'Tell me how easy it was to pay this bill',
      'Would you agree that paying is clear?',
    ]),
    choice('Which Gestalt principle makes a label seem to belong to the field closest to it?', 'Proximity', [
      'Similarity',
      'Closure',
      'Continuity',
    ]),
    choice(
      'Why is a red border alone a poor way to mark a form error?',
      'Some people cannot tell the colour apart',
      [
        'Borders shift the rest of the layout',
        'Red is reserved for deleting things',
        'Browsers hide borders on phones',
      ],
    ),
    written('Half of the people who start a sign-up flow abandon it. How would you improve it?', [
      'Find the drop-off step in analytics',
      'Watch users in usability tests',
      'Remove unnecessary fields',
      'Prototype and measure the change',
    ]),
    spoken(
      'A senior stakeholder wants a design that your research says will confuse people. How do you handle it?',
      [
        'Listen and understand their goal',
        'Show evidence from users',
        'Offer an alternative',
        'Agree to test both',
      ],
    ),
  ],
};
