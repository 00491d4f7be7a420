import { renderHook } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ToastContext } from '../context/ToastContext';
import { useTextFile } from './useTextFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const toast = jest.fn();
const wrapper = ({ children }) => <ToastContext value={toast}>{children}</ToastContext>;
const handOver = (text) =>
  renderHook(useTextFile, { wrapper }).result.current({
    name: '../Café / UX: 100%.csv',
    text,
    mimeType: 'text/csv',
  });

test('the share sheet gets the newest text, under a name that is safe for a file', async () => {
  await handOver('An older, longer export');
  await handOver('Name\nZoë');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/\/Café-UX-100\.csv$/);
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toBe('Name\nZoë');
  expect(toast).not.toHaveBeenCalled();
});

test('a failure is told', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No space left'));
  await handOver('Name');
  expect(toast).toHaveBeenCalledWith(expect.stringContaining('could not be saved'));
});
