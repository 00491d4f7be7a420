import { choice, spoken, written } from './kinds.js';

export const frontend = {
  name: 'Web interfaces',
  titles: /\b(front.?end|full.?stack|web.(developer|engineer)|ui.(developer|engineer))\b/,
  skills: [
    'HTML',
    'CSS',
    'Accessibility',
    'Sass',
    'Tailwind CSS',
    'Responsive Design',
    'React',
    'Vue.js',
    'Angular',
  ],
  questions: [
    choice('Which of these CSS selectors has the highest specificity?', '#menu a', [
      '.nav .item a',
      'nav ul li a:hover',
      'a.link',
    ]),
    choice(
      'An element has width: 200px, padding: 20px, a 5px border and box-sizing: border-box. How wide is its content?',
      '150px',
      ['175px', '200px', '250px'],
    ),
    choice(
      'Which HTML element can be focused and pressed from the keyboard with no extra code?',
      'A button with a click handler',
      ['A div with a click handler', 'A span with role="button"', 'An anchor with no href'],
    ),
    choice(
      'In a CSS flex container with flex-direction: row, which property places the items along the horizontal axis?',
      'justify-content',
      ['align-items', 'align-content', 'vertical-align'],
    ),
    choice('What contrast ratio does WCAG level AA require for text of normal size?', '4.5 to 1', [
      '2.5 to 1',
      '3 to 1',
      '7 to 1',
    ]),
    choice(
      'Which CSS properties can a browser animate without working out the layout again? Choose all that apply.',
      ['transform', 'opacity'],
      ['height', 'margin-top'],
    ),
    written(
      'A product page takes eight seconds to load on phones. How do you find the cause and speed it up?',
      [
        'Measure with Lighthouse or a profiler',
        'Compress and resize images',
        'Split or shrink the JavaScript bundle',
        'Cache files on a CDN',
      ],
    ),
    written('What do you check to make a sign-up form accessible?', [
      'Every field has a label',
      'It works by keyboard with visible focus',
      'Screen readers announce errors',
      'Colours have enough contrast',
    ]),
    spoken(
      'A layout looks right on your laptop but is broken on a customer’s phone. Talk through what you do.',
      [
        'Reproduce it on the same browser and screen size',
        'Inspect the CSS with developer tools',
        'Check media queries and fixed widths',
        'Test the fix on several devices',
      ],
    ),
  ],
};
