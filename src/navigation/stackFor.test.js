import { accountPaths } from '../config/routes';
import { stackFor } from './stackFor';

const userId = 'someone';
const candidate = { role: 'candidate', plan_type: 'free' };
const recruiter = { role: 'recruiter', plan_type: 'free' };

test.each([
  ['signed out', { userId: null }, 'Welcome'],
  ['resetting a password', { userId, isRecovery: true, account: recruiter }, 'NewPassword'],
  ['before first use', { userId, account: null }, 'FirstUse'],
  [
    'awaiting deletion',
    { userId, account: { ...candidate, deletion_requested_at: '2027-01-01' } },
    'DeletionPending',
  ],
  ['a candidate', { userId, account: candidate }, 'Tabs'],
  ['a recruiter', { userId, account: recruiter }, 'Tabs'],
])('%s, the app opens on the right screen and every screen has a path', (_, state, first) => {
  const stack = stackFor(state);
  expect(stack[0]).toBe(first);
  expect(stack.filter((name) => name !== 'Tabs' && !(name in accountPaths))).toEqual([]);
});

test('an account that has not been read gives no stack', () => {
  expect(stackFor({ userId })).toBeNull();
});

test.each([
  [candidate, 'JobEditor', false],
  [recruiter, 'IntroRecorder', false],
  [recruiter, 'ReferEarn', true],
  [{ ...recruiter, plan_type: 'company' }, 'ReferEarn', false],
])('for %j, %s exists: %s', (account, screen, exists) => {
  expect(stackFor({ userId, account }).includes(screen)).toBe(exists);
});
