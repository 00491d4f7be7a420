import { choice, spoken, written } from './kinds.js';

export const javascript = {
  name: 'JavaScript',
  titles: /\b(javascript|typescript|js|front.?end|full.?stack|web.(developer|engineer)|node|react)\b/,
  skills: ['JavaScript', 'TypeScript', 'Node.js', 'React', 'React Native', 'Vue.js', 'Angular', 'Next.js'],
  questions: [
    choice('In JavaScript, what does [10, 9, 1].sort() return?', '[1, 10, 9]', [
      '[1, 9, 10]',
      '[10, 9, 1]',
      '[9, 10, 1]',
    ]),
    choice(
      'In JavaScript, what happens to Promise.all when one of its promises rejects?',
      'It rejects at once with that reason',
      [
        'It rejects once the others settle',
        'It resolves with the other values',
        'It cancels the others and resolves',
      ],
    ),
    choice(
      'Which of these JavaScript values are falsy? Choose all that apply.',
      ['The number 0', 'An empty string'],
      ['An empty array', 'The string "false"'],
    ),
    choice(
      'A script calls setTimeout(a, 0), then Promise.resolve().then(b), then c(). In which order do the functions run?',
      'c, b, a',
      ['c, a, b', 'a, b, c', 'b, c, a'],
    ),
    choice(
      'In JavaScript, what does const prevent when the variable holds an object?',
      'Assigning another value to the variable',
      [
        'Changing the properties of the object',
        'Adding properties to the object',
        'Passing the object to a function',
      ],
    ),
    choice(
      'In JavaScript, count is 0. What are the values of (count ?? 5) and (count || 5), in that order?',
      '0 and 5',
      ['5 and 0', '5 and 5', '0 and 0'],
    ),
    written('What is a closure in JavaScript, and when would you use one?', [
      'An inner function remembers variables of its outer scope',
      'They stay available after the outer call has returned',
      'Useful for private state or callbacks',
    ]),
    written(
      'A JavaScript loop awaits 200 independent network requests one after another, and is slow. How would you improve it?',
      [
        'Run them in parallel with Promise.all',
        'Limit concurrency, such as in batches',
        'Handle each failure with catch or allSettled',
      ],
    ),
    spoken('Explain to a new colleague how JavaScript can wait for a server without freezing the page.', [
      'Code runs on a single thread',
      'The browser handles the request in the background',
      'The event loop runs queued callbacks when the stack is empty',
    ]),
  ],
};
