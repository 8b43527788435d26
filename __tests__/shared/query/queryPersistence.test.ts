import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createQueryClient } from '../../../src/shared/query/createQueryClient';
import { createQueryPersister, persistQueries } from '../../../src/shared/query/queryPersistence';

const meta = { isPersisted: true };

async function launchQueryClient(storage) {
  const queryClient = createQueryClient();
  await persistQueries(queryClient, createQueryPersister(storage))[1];
  return queryClient;
}

/** Returns the query client of the launch that follows the one in which `loadQueries` ran. */
async function restartAfter(loadQueries) {
  const storage = createMemoryStorage();
  await loadQueries(await launchQueryClient(storage));
  await jest.advanceTimersByTimeAsync(5_000);
  return launchQueryClient(storage);
}

it('stores only the queries that opt in', async () => {
  const restoredClient = await restartAfter(async client => {
    await client.prefetchQuery({ queryKey: ['account'], queryFn: () => 5_000, meta });
    await client.prefetchQuery({ queryKey: ['search'], queryFn: () => 'Carla' });
  });

  expect(restoredClient.getQueriesData({})).toEqual([[['account'], 5_000]]);
});

it('keeps the last result of a query whose refetch failed', async () => {
  const restoredClient = await restartAfter(async client => {
    await client.prefetchQuery({ queryKey: ['account'], queryFn: () => 5_000, meta });
    await client.prefetchQuery({
      queryKey: ['account'],
      queryFn: () => Promise.reject(new Error('offline')),
      meta,
      retry: false,
    });
  });

  expect(restoredClient.getQueryState(['account'])).toMatchObject({
    status: 'success',
    data: 5_000,
  });
});

it('stores the first two pages of a list', async () => {
  const restoredClient = await restartAfter(client =>
    client.prefetchInfiniteQuery({
      queryKey: ['sales'],
      queryFn: ({ pageParam }) => pageParam,
      initialPageParam: 1,
      getNextPageParam: pageNumber => pageNumber + 1,
      pages: 5,
      meta,
    }),
  );

  expect(restoredClient.getQueryData(['sales'])).toEqual({ pages: [1, 2], pageParams: [1, 2] });
});
