import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createStore } from 'jotai';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { MAX_QUERY_COUNT_PER_KIND, PERSISTED_QUERY, restoreQueries, startPersistingQueries } from './queryPersistence';

test('many newer queries of one kind evict only their own kind', async () => {
  const options = { storage: createMemoryStore(), store: createStore() };
  const queryClient = new QueryClient({ defaultOptions: { queries: PERSISTED_QUERY } });
  queryClient.setQueryData(['portfolio'], 'positions', { updatedAt: 1 });
  for (let index = 0; index < 200; index++) queryClient.setQueryData(['candles', index], index);
  startPersistingQueries({ ...options, queryClient });
  queryClient.setQueryData(['candles', 0], 'updated');
  await waitFor(() => expect(options.storage.items.size).toBe(1));

  const restoredClient = new QueryClient();
  await restoreQueries({ ...options, queryClient: restoredClient });

  expect(restoredClient.getQueryData(['portfolio'])).toBe('positions');
  expect(restoredClient.getQueriesData({ queryKey: ['candles'] })).toHaveLength(MAX_QUERY_COUNT_PER_KIND);
});
