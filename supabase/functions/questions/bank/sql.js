import { choice, spoken, written } from './kinds.js';

export const sql = {
  name: 'SQL and databases',
  titles: /\b(sql|database|dba|back.?end|data.(analyst|engineer|scientist)|business.intelligence)\b/,
  skills: ['SQL', 'PostgreSQL', 'MySQL', 'SQL Server', 'SQLite', 'Snowflake', 'BigQuery'],
  questions: [
    choice('Which SQL clause filters groups by their COUNT(*)?', 'HAVING', ['WHERE', 'GROUP BY', 'ORDER BY']),
    choice('A column named bonus holds 10, NULL and 20. What does SQL’s AVG(bonus) return?', '15', [
      '10',
      '30',
      'NULL',
    ]),
    choice(
      'Which SQL join lists every customer, including those with no orders?',
      'customers LEFT JOIN orders',
      ['customers INNER JOIN orders', 'customers RIGHT JOIN orders', 'orders LEFT JOIN customers'],
    ),
    choice('Which SQL condition finds the rows whose phone is null?', 'phone IS NULL', [
      'phone = NULL',
      'phone IN (NULL)',
      'phone LIKE NULL',
    ]),
    choice('What is the usual cost of adding an index to a database table?', 'Slower inserts and updates', [
      'Slower reads of that column',
      'Weaker checks on foreign keys',
      'Less exact results from queries',
    ]),
    choice(
      'What does it mean that a database transaction is atomic?',
      'All of its changes happen, or none do',
      [
        'Its changes survive a power cut',
        'Others cannot see its changes yet',
        'It changes one row at a time',
      ],
    ),
    written('A SQL report query has become slow as its table has grown. How do you speed it up?', [
      'Read the execution plan with EXPLAIN',
      'Index the columns used in filters and joins',
      'Select only the rows needed',
    ]),
    written(
      'How would you find and remove duplicate customers in a SQL table, and stop new ones appearing?',
      ['Group by email and count', 'Back up or use a transaction first', 'Add a unique constraint'],
    ),
    spoken('Explain database normalisation to a colleague, and say when you would relax it.', [
      'Store each fact once to avoid duplication',
      'Link tables with foreign keys',
      'Denormalise for faster reads or reports',
    ]),
  ],
};
