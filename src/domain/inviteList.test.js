import { readInviteList } from './inviteList';

const mei = { name: 'Mei Tanaka', email: 'mei@example.com' };
const sean = { name: 'Seán O’Neill', email: "s.o'neill+jobs@mail.example.ie" };
const both = (write, between) => [mei, sean].map(write).join(between);
const mailStyle = ({ name, email }) => `${name} <${email}>`;

test.each([
  ['commas', both(mailStyle, ', ')],
  ['semicolons, with a header and a closing one', `To: ${both(mailStyle, ';')};`],
  ['Windows lines with gaps', `\uFEFF${both(mailStyle, '\r\n\r\n')}\r\n`],
  ['a sentence', `${both(mailStyle, ' and ')}.`],
  ['quoted names', both(({ name, email }) => `"${name}" <${email.toUpperCase()}>`, ', ')],
  ['mailto links', both(({ name, email }) => `${name} <${email}<mailto:${email}>>`, '; ')],
  ['bracketed addresses', both(({ name, email }) => `${name} (${email})`, ', ')],
  ['bracketed names', both(({ name, email }) => `${email} (${name})`, ', ')],
  ['a numbered list', both(({ name, email }, place) => `${place + 1}. ${name} – ${email}`, '\n')],
  ['odd spaces', both(({ name, email }) => `• ${name.replace(' ', '\u00a0')}:  \u200b${email}`, '\n')],
  ['spreadsheet cells', `Name\tE-mail\tCity\n${both(({ name, email }) => `${name}\t${email}\tCork`, '\n')}`],
  [
    'headed columns in any order',
    `City;Surname;Email address;First name\n${both(({ name, email }) => `Cork;${name.split(' ')[1]};${email};${name.split(' ')[0]}`, '\n')}`,
  ],
  [
    'a phone’s curled apostrophe and long dash',
    both(({ name, email }) => `${name}—${email.replace("'", '’')}`, '\n'),
  ],
  ['the address first', both(({ name, email }) => `"${email}";"${name}";"2027-01-07"`, '\n')],
  ['two name columns', both(({ name, email }, place) => `${place},${name.replace(' ', ',')},${email}`, '\n')],
])('reads people from %s', (_form, text) => {
  expect(readInviteList(text)).toEqual({ people: [mei, sean], unread: [], problem: null });
});

test.each(['"Tanaka, Mei" <mei@example.com>', 'Tanaka, Mei <mei@example.com>;'])(
  'keeps the comma in %s',
  (text) => {
    expect(readInviteList(text)).toMatchObject({ people: [{ name: 'Tanaka, Mei' }], unread: [] });
  },
);

test('lists each address once, with any name that it was given', () => {
  expect(readInviteList(`mei@example.com a@b.co,'c@d.co'; Mei Tanaka <MEI@example.com>`).people).toEqual([
    mei,
    { name: null, email: 'a@b.co' },
    { name: null, email: 'c@d.co' },
  ]);
});

test.each([
  ['Luis Ferreira\nMei Tanaka <mei@example.com>', 'Luis Ferreira'],
  ['Luis Ferreira, Mei Tanaka <mei@example.com>', 'Luis Ferreira'],
  ['Mei Tanaka <mei@example.com>; luis@example', 'luis@example'],
  ['luis.example.com, Mei Tanaka mei@example.com', 'luis.example.com'],
  ['luis..f@example.com; Mei Tanaka <mei@example.com>', 'luis..f@example.com'],
  ['Luis <luis ferreira@example.com>\nMei Tanaka <mei@example.com>', 'Luis <luis ferreira@example.com>'],
])('names what it cannot read in %j', (text, unread) => {
  expect(readInviteList(text)).toMatchObject({ people: [mei], unread: [unread] });
});

test('says when a list is past the limit', () => {
  const list = Array.from({ length: 501 }, (_, place) => `p${place}@example.com`).join(',');
  expect(readInviteList(list).problem).toMatch('501 people');
  expect(readInviteList('x'.repeat(100_001)).problem).toMatch('too long');
});

test('a name after an address belongs to that address, even if other addresses have no name', () => {
  expect(readInviteList('mei@example.com Mei Tanaka, luis@example.com').people).toEqual([
    mei,
    { name: null, email: 'luis@example.com' },
  ]);
});

test('a surname with a particle stays with its first name', () => {
  expect(readInviteList('De Souza, Anna <anna@example.com>')).toMatchObject({
    people: [{ name: 'De Souza, Anna' }],
    unread: [],
  });
});
