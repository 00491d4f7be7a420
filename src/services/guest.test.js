import { settings } from '../config/settings';

test('the module loads without a Supabase URL, so that the setup screen can render', () => {
  jest.replaceProperty(settings, 'supabaseUrl', undefined);

  expect(() => require('./guest')).not.toThrow();
});
