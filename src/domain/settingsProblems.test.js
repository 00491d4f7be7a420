import { settingsProblems } from './settingsProblems';

const good = { supabaseUrl: 'https://db.example.com', supabaseKey: 'key', webOrigin: 'https://example.com' };

test('each missing setting is named', () => {
  expect(settingsProblems({ webOrigin: good.webOrigin })).toEqual([
    'EXPO_PUBLIC_SUPABASE_URL is not set.',
    'EXPO_PUBLIC_SUPABASE_KEY is not set.',
  ]);
});

test.each([
  'https://db.example.com',
  'http://localhost:8000',
  'http://127.0.0.1',
  'http://[::1]:80',
  'http://192.168.1.20',
  'http://172.31.0.1',
])('%s is accepted', (supabaseUrl) => expect(settingsProblems({ ...good, supabaseUrl })).toEqual([]));

test.each([
  ['http://db.example.com', 'must use HTTPS'],
  ['http://172.32.0.1', 'must use HTTPS'],
  ['http://192.168.1.1.example.com', 'must use HTTPS'],
  ['db.example.com', 'is not a web address'],
  ['localhost:8000', 'is not a web address'],
])('%s %s', (supabaseUrl, cause) => {
  expect(settingsProblems({ ...good, supabaseUrl })).toEqual([
    expect.stringContaining(`EXPO_PUBLIC_SUPABASE_URL ${cause}`),
  ]);
});

test('a secret key is refused', () => {
  expect(settingsProblems({ ...good, supabaseKey: 'sb_secret_x' })).toEqual([
    expect.stringContaining('secret key'),
  ]);
});
