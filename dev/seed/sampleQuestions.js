const choice = (id, prompt, options, ...correct) => ({
  id,
  type: 'mcq',
  prompt,
  options,
  correct,
  multiple: correct.length > 1,
  points: correct.length > 1 ? 3 : 2,
});

export const frontendQuestions = [
  choice(
    'keys',
    'Why does React want a key on each item of a list?',
    [
      'To style the items separately',
      'To tell which items moved, came or went',
      'To make the items focusable',
      'To sort the items',
    ],
    1,
  ),
  {
    id: 'cart',
    type: 'coding',
    prompt: 'Write cartTotal(items). Each item has a price in cents and a quantity, which is 1 when missing.',
    points: 8,
    language: 'javascript',
    functionName: 'cartTotal',
    starterCode: 'function cartTotal(items) {\n  \n}\n',
    testCases: [
      { args: '[[{"price": 250, "quantity": 2}]]', expected: '500' },
      { args: '[[]]', expected: '0' },
      { args: '[[{"price": 99}, {"price": 1, "quantity": 3}]]', expected: '102' },
      { args: '[[{"price": 700, "quantity": 0}]]', expected: '0' },
    ],
  },
  {
    id: 'speed',
    type: 'written',
    prompt: 'Our product page takes six seconds to load on a phone. How would you speed it up?',
    points: 6,
    keyPoints: [
      'Measure first to find the cause',
      'Compress and resize images',
      'Split the JavaScript bundle',
    ],
  },
  {
    id: 'design',
    type: 'spoken',
    prompt: 'Describe a time you disagreed with a design. What did you do?',
    points: 4,
    keyPoints: ['Gives a specific example', 'Used evidence from users', 'Says how it ended'],
  },
  choice(
    'access',
    'Which of these help someone who uses a screen reader?',
    [
      'A label tied to each input',
      'A click handler on a div',
      'Alt text on meaningful images',
      'Errors shown in red alone',
    ],
    0,
    2,
  ),
  choice(
    'box',
    'Which CSS rule makes padding count inside an element’s width?',
    ['display: contents', 'overflow: hidden', 'box-sizing: border-box', 'position: relative'],
    2,
  ),
];

export const supportQuestions = [
  choice(
    'triage',
    'Four tickets arrive at once. Which do you take first?',
    [
      'A request for dark mode',
      'Nobody at a customer can sign in',
      'A typo on an invoice',
      'A question about next year’s prices',
    ],
    1,
  ),
  {
    id: 'refund',
    type: 'written',
    prompt: 'A customer was charged twice and is upset. Write your reply.',
    points: 8,
    keyPoints: ['Says sorry for the double charge', 'Confirms the refund', 'Says when the money will arrive'],
  },
];

export const analystQuestions = [
  choice(
    'typical',
    'A few very large orders skew the data. Which figure best describes a typical order?',
    ['The mean', 'The median', 'The range', 'The sum'],
    1,
  ),
  {
    id: 'revenue',
    type: 'coding',
    prompt: 'From orders(customer_id, amount), list the five customers who spent most.',
    points: 8,
    language: 'sql',
    starterCode: 'select\n',
    keyPoints: ['sum(amount)', 'group by customer_id', 'order by the total desc', 'limit 5'],
  },
];
