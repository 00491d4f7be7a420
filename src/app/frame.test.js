import { renderAsync, screen } from '@testing-library/react-native';
import App from '../../App';
import { settings } from '../config/settings';

jest.mock('../navigation/RootStack', () => ({
  RootStack() {
    throw new Error('a screen crashed');
  },
}));

afterEach(() => jest.restoreAllMocks());

test('wrong settings give a screen that names each one', async () => {
  jest.replaceProperty(settings, 'supabaseUrl', 'http://db.example.com');
  jest.replaceProperty(settings, 'supabaseKey', undefined);
  await renderAsync(<App />);
  expect(await screen.findByText(/EXPO_PUBLIC_SUPABASE_URL must use HTTPS/)).toBeOnTheScreen();
  expect(screen.getByText('EXPO_PUBLIC_SUPABASE_KEY is not set.')).toBeOnTheScreen();
});

test('a crash gives a screen with a way on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderAsync(<App />);
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reload' })).toBeEnabled();
});
