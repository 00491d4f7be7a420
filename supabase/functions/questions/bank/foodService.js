import { choice, spoken, written } from './kinds.js';

export const foodService = {
  name: 'Food and hospitality',
  titles:
    /\b(chef|cook|kitchen|catering|restaurant|waiter|waitress|barista|bartender|food|hospitality|baker)\b/,
  skills: ['Food Safety', 'Food Preparation', 'HACCP', 'Cooking', 'Catering', 'Menu Planning'],
  questions: [
    choice(
      'Where should raw chicken go in a fridge that also holds ready-to-eat food?',
      'On the bottom shelf',
      ['On the top shelf', 'On the middle shelf', 'In the rack of the door'],
    ),
    choice(
      'What is the most reliable way to know that poultry is cooked safely?',
      'Probe its thickest part',
      ['See that the skin is brown', 'Time it exactly by the recipe', 'Press it to feel if it is firm'],
    ),
    choice(
      'Which of these grains contain gluten? Choose all that apply.',
      ['Barley', 'Rye'],
      ['Rice', 'Millet'],
    ),
    choice('A dish costs 4.50 in ingredients. Which price, before tax, gives a food cost of 30%?', '15.00', [
      '5.85',
      '13.50',
      '18.00',
    ]),
    choice('What is the safest way to cool a large pot of cooked rice?', 'Quickly, in shallow trays', [
      'Overnight, on the counter',
      'Slowly, in the covered pot',
      'In the oven, switched off',
    ]),
    written('A guest says that they have a severe nut allergy. What do you do, from order to table?', [
      'Check the ingredients and labels',
      'Tell the kitchen clearly',
      'Use clean, separate equipment against cross-contamination',
      'Confirm the dish when serving',
    ]),
    spoken('On a full night, a table has waited 40 minutes and one meal arrives cold. What do you do?', [
      'Listen and apologise',
      'Have the kitchen replace it first',
      'Offer a drink or a discount',
      'Check back afterwards',
    ]),
  ],
};
