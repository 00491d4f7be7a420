import { setItemAsync } from 'expo-secure-store';
import { secretStore } from './secretStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const longSignIn = `{"name":"${'😀é\n'.repeat(900)}"}`;

beforeEach(() => mockKeychain.clear());

test('a long sign-in is kept in pieces under 2 kB, and removed whole', async () => {
  await secretStore.setItem('sign-in', longSignIn);
  expect(await secretStore.getItem('sign-in')).toBe(longSignIn);
  expect(Math.max(...[...mockKeychain.values()].map((piece) => Buffer.byteLength(piece)))).toBeLessThan(2048);

  await secretStore.setItem('sign-in', 'short');
  expect(await secretStore.getItem('sign-in')).toBe('short');
  await secretStore.removeItem('sign-in');
  expect(mockKeychain.size).toBe(0);
});

test('a write that fails part-way leaves the old sign-in', async () => {
  await secretStore.setItem('sign-in', longSignIn);
  setItemAsync.mockRejectedValueOnce(new Error('killed'));
  await expect(secretStore.setItem('sign-in', 'x'.repeat(3000))).rejects.toThrow('killed');
  expect(await secretStore.getItem('sign-in')).toBe(longSignIn);
});
