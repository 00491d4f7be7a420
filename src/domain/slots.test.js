import { calendarFile } from './calendarFile';
import { durationField } from './slotForm';
import { meetingLink, slotMessage } from './slots';

const SLOT = {
  id: 'slot-1',
  candidateName: 'Amara Okafor',
  jobTitle: 'Chef; nights, weekends',
  type: 'live',
  startsAt: '2027-03-28T01:30:00+01:00',
  durationMin: 60,
  place: 'Room 2\nEND:VEVENT',
  notes: 'Private doubts',
  status: 'scheduled',
  revision: 0,
};

test('the calendar file is in UTC, keeps text as text and leaves the notes out', () => {
  const { text } = calendarFile({ ...SLOT, revision: 2 });
  const lines = text.split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'UID:slot-1',
      'SEQUENCE:2',
      'DTSTART:20270328T003000Z',
      'DTEND:20270328T013000Z',
      'SUMMARY:Interview with Amara Okafor: Chef\\; nights\\, weekends',
      'LOCATION:Room 2\\nEND:VEVENT',
    ]),
  );
  expect(text).not.toContain('doubts');
});

test.each([
  [{}, 'Interview: Chef'],
  [{ revision: 1 }, 'Interview changed: Chef'],
  [{ revision: 1, status: 'cancelled' }, 'Interview cancelled: Chef'],
])('the message for %j says so, without the notes', (changes, subject) => {
  const message = slotMessage({ ...SLOT, ...changes }, { name: 'Rita', employer_name: 'Northwind' });
  expect(message.subject).toContain(subject);
  expect(message.body).toMatch(/^Hello Amara,/);
  expect(message.body).not.toContain('doubts');
});

test.each([
  ['https://meet.example.com/a?b=1', 'https://meet.example.com/a?b=1'],
  ['Online (https://meet.example.com/a).', 'https://meet.example.com/a'],
  ['meet.example.com/abc-def', 'https://meet.example.com/abc-def'],
  ['javascript:alert(1)', null],
  ['St. Mary’s, floor 2/3', null],
])('the link in %j is %j', (place, link) => expect(meetingLink({ place })).toBe(link));

test.each(['90', '90 min', '1.5h', '1,5 hours', '1:30', '1h 30m'])('%j is ninety minutes', (text) =>
  expect(durationField.validateSync(text)).toBe(90),
);
