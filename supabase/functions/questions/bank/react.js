import { choice, spoken, written } from './kinds.js';

export const react = {
  name: 'React',
  titles: /\b(react)\b/,
  skills: ['React', 'React Native', 'Next.js', 'Redux'],
  questions: [
    choice('Why does React ask for a key on each item of a list?', 'To match items between renders', [
      'To sort items before drawing them',
      'To give items an id in the page',
      'To let items read their own index',
    ]),
    choice(
      'In React, count is 0 and a click handler calls setCount(count + 1) three times. What is count at the next render?',
      '1',
      ['0', '2', '3'],
    ),
    choice(
      'When does React run the function that a useEffect callback returns?',
      'Before the effect runs again, and on unmount',
      [
        'Just after the effect, in the same render',
        'Only when the effect throws an error',
        'Before the first render, and on mount',
      ],
    ),
    choice('Where may a React component call useState?', 'At the top level of its function', [
      'Inside its own event handlers',
      'Inside a condition or a loop',
      'Inside a useEffect callback',
    ]),
    choice(
      'Which of these make a React component render again? Choose all that apply.',
      ['Its state gets a new value', 'A context that it reads changes'],
      ['Its ref’s current value changes', 'A module variable that it reads changes'],
    ),
    written('A React list of 5,000 rows lags while the user types in a filter box. What do you do?', [
      'Measure with the profiler',
      'Virtualise so that only visible items render',
      'Avoid repeated work with memo or useMemo',
      'Debounce or defer the input',
    ]),
    spoken('Two React components that are far apart need the same data. Talk through your options.', [
      'Lift state to a common parent and pass props',
      'Share it through context',
      'Use a store or a query cache',
    ]),
  ],
};
