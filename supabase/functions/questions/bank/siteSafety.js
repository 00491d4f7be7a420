import { choice, spoken, written } from './kinds.js';

export const siteSafety = {
  name: 'Site safety',
  titles:
    /\b(construction|site.(manager|supervisor)|electrician|plumber|carpenter|joiner|welder|labou?rer|builder|roofer|mechanic|maintenance|hvac)\b/,
  skills: ['Health and Safety', 'OSHA', 'Carpentry', 'Plumbing', 'Welding', 'Risk Assessment'],
  field: 'trades',
  questions: [
    choice(
      'Which way of controlling a hazard comes first in the hierarchy of controls?',
      'Removing the hazard',
      ['Putting a guard around it', 'Wearing protective gear', 'Training the whole crew'],
    ),
    choice('A leaning ladder touches a wall 4 m up. How far from the wall should its feet be?', '1 m', [
      '0.5 m',
      '2 m',
      '3 m',
    ]),
    choice('Which extinguisher is safe on live electrical equipment?', 'Carbon dioxide', [
      'Water jet',
      'Standard foam',
      'Wet chemical',
    ]),
    choice('What is the main long-term danger of cutting concrete dry?', 'Lung disease from silica dust', [
      'Poisoning from lead fumes',
      'Eye damage from ultraviolet light',
      'Skin burns from hot sparks',
    ]),
    choice(
      'A brick falls from a scaffold and hits nobody. What should happen?',
      'Make the area safe and report it',
      [
        'Put it back and carry on working',
        'Report it only if it happens again',
        'Mention it at the end of the week',
      ],
    ),
    written('How do you carry out a risk assessment for a new job on site?', [
      'Identify the hazards',
      'Decide who could be harmed and how badly',
      'Put controls in place',
      'Record it, brief the crew and review',
    ]),
    spoken('Your supervisor tells you to use a machine with a missing guard, to save time. What do you do?', [
      'Refuse and explain the danger',
      'Isolate and tag it',
      'Report the defect',
      'Suggest a safe alternative',
    ]),
  ],
};
