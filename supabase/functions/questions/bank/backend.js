import { choice, spoken, written } from './kinds.js';

export const backend = {
  name: 'APIs and servers',
  titles: /\b(back.?end|full.?stack|api|node)\b/,
  skills: [
    'REST APIs',
    'GraphQL',
    'Node.js',
    'Microservices',
    'Express',
    'Django',
    'Spring Boot',
    'Ruby on Rails',
    'Laravel',
    'FastAPI',
  ],
  questions: [
    choice(
      'A signed-in user asks an API for something that their role does not allow. Which HTTP status fits best?',
      '403',
      ['401', '409', '422'],
    ),
    choice(
      'Which HTTP methods are defined as idempotent? Choose all that apply.',
      ['PUT', 'DELETE'],
      ['POST', 'PATCH'],
    ),
    choice('How should a server store its users’ passwords?', 'Salted and hashed with Argon2', [
      'Encrypted with a secret AES key',
      'Salted and hashed once with SHA-256',
      'Encoded with Base64 and a secret prefix',
    ]),
    choice('What is the most reliable defence against SQL injection?', 'Sending values as query parameters', [
      'Removing quotes from all user input',
      'Validating each form in the browser',
      'Hiding database errors from all users',
    ]),
    choice(
      'An endpoint loads 100 orders, then runs one query for each order’s customer. What is this called?',
      'The N+1 problem',
      ['A phantom read', 'A cache stampede', 'A deadlock'],
    ),
    choice(
      'What does the signature of a JSON Web Token let a server confirm?',
      'That its claims have not been altered',
      [
        'That nobody else has read its claims',
        'That it has not been stolen',
        'That it has not been used before',
      ],
    ),
    written(
      'Clients sometimes retry a payment request after a timeout. How do you make sure that nobody is charged twice?',
      [
        'The caller sends an idempotency key',
        'Store it under a unique constraint in a transaction',
        'Return the saved result for a duplicate',
      ],
    ),
    written(
      'You must change the shape of an API response that mobile apps already use. How do you release it?',
      [
        'Add a new version or stay backward compatible',
        'Announce a deprecation date',
        'Monitor old usage before removing it',
      ],
    ),
    spoken('An endpoint that was fast last week now takes five seconds. Talk through how you investigate.', [
      'Read metrics, logs and traces',
      'Look at recent deployments',
      'Check database queries and indexes',
      'Measure again after the fix',
    ]),
  ],
};
