import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { findCity } from '../services/jobSearch';
import { useDeviceCity } from './useDeviceCity';

jest.mock('expo-location');
jest.mock('../services/jobSearch', () => ({ findCity: jest.fn(async () => 'Zürich') }));
jest.useFakeTimers();

async function locate(status, position) {
  jest.clearAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ status });
  getCurrentPositionAsync.mockResolvedValue(position);
  const client = new QueryClient();
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  const { result } = renderHook(useDeviceCity, { wrapper });
  await act(async () => {
    result.current.mutate();
    await jest.advanceTimersByTimeAsync(20_000);
  });
  return result.current;
}

test('only a rough position leaves the phone', async () => {
  const { data } = await locate('granted', { coords: { latitude: 47.376_887, longitude: 8.541_694 } });
  expect(findCity).toHaveBeenCalledWith({ latitude: 47.38, longitude: 8.54 });
  expect(data).toBe('Zürich');
});

test('a denial reads no position', async () => {
  expect((await locate('denied')).error.code).toBe('location_denied');
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a phone that never gets a fix gives up', async () => {
  expect((await locate('granted', new Promise(() => {}))).error.code).toBe('location_unknown');
});
