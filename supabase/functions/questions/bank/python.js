import { choice, spoken, written } from './kinds.js';

export const python = {
  name: 'Python',
  titles: /\b(python|django|data.(scientist|engineer)|machine.learning)\b/,
  skills: ['Python', 'Django', 'Flask', 'FastAPI', 'pandas', 'NumPy'],
  questions: [
    choice('In Python, what is [0, 1, 2, 3, 4][1:-1]?', '[1, 2, 3]', [
      '[1, 2, 3, 4]',
      '[0, 1, 2, 3]',
      '[1, 2]',
    ]),
    choice(
      'Which of these can be a key in a Python dict? Choose all that apply.',
      ['A tuple of numbers', 'A string'],
      ['A list of numbers', 'A set of strings'],
    ),
    choice(
      'When does Python create the default list in def add(item, items=[])?',
      'Once, when the function is defined',
      [
        'Each time the function is called',
        'Once, when it is first called',
        'Each time that the list is empty',
      ],
    ),
    choice('In Python 3, what is -7 // 2?', '-4', ['-3', '-3.5', '3']),
    choice(
      'What do you get when you call a Python function whose body contains yield?',
      'A generator that has not started',
      [
        'The first value that it yields',
        'A list of every value that it yields',
        'None, until it reaches return',
      ],
    ),
    written(
      'A Python script runs out of memory while it totals a column of a 20 GB CSV file. How do you fix it?',
      ['Read it line by line or in chunks', 'Use a generator or iterator', 'Keep only a running sum'],
    ),
    spoken(
      'A colleague’s Python project will not run on your machine. Explain how you would make it run the same everywhere.',
      [
        'Create a virtual environment',
        'Pin dependencies in a requirements or lock file',
        'Use the same interpreter version',
      ],
    ),
  ],
};
