import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { invalidateAllQueries } from './queryCache';

test("a write during a query's first fetch restarts that fetch", async () => {
  const client = new QueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before the write').mockResolvedValue('after the write');
  const observer = new QueryObserver(client, { queryKey: ['profile'], queryFn, gcTime: Infinity });
  observer.subscribe(() => {});

  await invalidateAllQueries(client);

  expect(observer.getCurrentResult().data).toBe('after the write');
});
