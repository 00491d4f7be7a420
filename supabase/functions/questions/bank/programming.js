import { codingTasks } from './codingTasks.js';
import { choice, spoken, written } from './kinds.js';

export const programming = {
  name: 'Programming',
  titles:
    /\b(software|(?<!(business|property|curriculum).)developer|programmer|front.?end|back.?end|full.?stack|sdet|(qa|test|mobile|ios|android).engineer)\b/,
  skills: [
    'Git',
    'Algorithms',
    'Data Structures',
    'Unit Testing',
    'JavaScript',
    'TypeScript',
    'Python',
    'Java',
    'C#',
    'C++',
    'Go',
  ],
  field: 'software',
  questions: [
    choice('How does the time of a binary search grow with the length n of a sorted array?', 'O(log n)', [
      'O(n)',
      'O(n log n)',
      'O(1)',
    ]),
    choice('Which data structure suits an editor’s undo feature best?', 'A stack', [
      'A queue',
      'A hash set',
      'A heap',
    ]),
    choice(
      'A faulty commit is already on a shared branch. Which Git command undoes it without rewriting history?',
      'git revert',
      ['git reset', 'git rebase', 'git commit --amend'],
    ),
    choice(
      'A field accepts whole numbers from 1 to 100. Which inputs test its boundaries best?',
      '0, 1, 100 and 101',
      ['1, 25, 75 and 100', '2, 50, 51 and 99', '−100, 10, 90 and 200'],
    ),
    choice(
      'Two threads add 1 to the same counter at once, and one addition is lost. What is this called?',
      'A race condition',
      ['A deadlock', 'A memory leak', 'An integer overflow'],
    ),
    written('What do you look for when you review a colleague’s code?', [
      'Correct logic, including edge cases',
      'Tests that cover the change',
      'Readable names and structure',
      'Security and performance risks',
    ]),
    spoken('Users report a bug that you cannot make happen on your own machine. Talk through what you do.', [
      'Ask for the exact steps',
      'Read the logs and error traces',
      'Compare environment, version and data',
      'Add a regression test with the fix',
    ]),
    ...codingTasks,
  ],
};
