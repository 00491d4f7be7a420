import { NavigationContext } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useRead } from './useRead';

jest.useFakeTimers();

test('a response re-renders the screen even if its content has not read `data` yet', async () => {
  const queryClient = new QueryClient();
  const navigation = { addListener: () => () => {} };
  const wrapper = ({ children }) => (
    <NavigationContext value={navigation}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </NavigationContext>
  );
  const { result } = renderHook(() => useRead({ queryKey: ['job'], queryFn: async () => 'loaded' }), {
    wrapper,
  });

  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(result.current.data).toBe('loaded');
});
