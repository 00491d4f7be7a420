import { dueBadge } from './invitations';

const january = (day, hour) => new Date(2027, 0, day, hour);

test.each([
  [january(7, 21), /^Was due 7 Jan$/],
  [january(7, 23), /^Due today, 23:00 \S+$/],
  [january(8, 1), /^Due tomorrow$/],
  [january(9, 0), /^Due 9 Jan$/],
])('late in the evening, a due date is named by the calendar: case %#', (dueAt, label) => {
  expect(dueBadge(dueAt.toISOString(), january(7, 22)).label).toMatch(label);
});
