import { choice, spoken, written } from './kinds.js';

export const care = {
  name: 'Care and support',
  titles:
    /\b(nurs(e|ing)|(?<!customer.)care(r|giver)?|health.?care|support.worker|midwife|medical.assistant|cna|hca)\b/,
  skills: [
    'Patient Care',
    'Personal Care',
    'Elderly Care',
    'Dementia Care',
    'Infection Control',
    'Safeguarding',
    'First Aid',
    'Nursing',
  ],
  questions: [
    choice(
      'When must you wash with soap and water instead of using alcohol hand rub?',
      'When your hands are visibly dirty',
      [
        'Before you take a patient’s pulse',
        'After you touch a clean bed rail',
        'Whenever you enter a patient’s room',
      ],
    ),
    choice('What rate of chest compressions is advised in CPR for an adult?', '100 to 120 a minute', [
      '60 to 80 a minute',
      '80 to 100 a minute',
      '140 to 160 a minute',
    ]),
    choice(
      'Where is someone who lies on their back most at risk of pressure injuries? Choose all that apply.',
      ['The heels', 'The sacrum'],
      ['The kneecaps', 'The abdomen'],
    ),
    choice(
      'A resident’s face suddenly droops on one side and their speech is slurred. What do you do?',
      'Call for emergency help at once',
      ['Let them rest for an hour', 'Give them aspirin and water', 'Note it for the next handover'],
    ),
    choice(
      'An adult who has the capacity to decide refuses a wash. What do you do?',
      'Respect it, record it and offer later',
      [
        'Go ahead gently, for their own good',
        'Ask a relative to consent in their place',
        'Hold back their lunch until they agree to it',
      ],
    ),
    written('You find an older person on the floor beside their bed. What do you do?', [
      'Check response, breathing and injuries',
      'Call for help before moving them',
      'Reassure them and keep them warm',
      'Record and report the incident',
    ]),
    written(
      'You notice unexplained bruises on someone in your care, who asks you to tell nobody. What do you do?',
      [
        'Listen calmly and make sure that they are safe',
        'Explain that you cannot promise secrecy',
        'Record the facts in their own words',
        'Report to the safeguarding lead',
      ],
    ),
    spoken('A person with dementia is distressed and insists on going home. Talk through how you respond.', [
      'Stay calm and reassure them',
      'Acknowledge their feelings without arguing',
      'Look for pain, hunger or another need',
      'Offer a familiar activity',
    ]),
  ],
};
