import type { QueryKey } from '@tanstack/react-query';

import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createStore } from 'jotai';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { MAX_QUERY_COUNT_PER_KIND, PERSISTED_QUERY, restoreQueries, startPersistingQueries } from './queryPersistence';

const ANDROID_MAX_ITEM_BYTES = 2 * 1024 * 1024;
const PORTFOLIO_KEY: QueryKey = ['portfolio'];

/** Saves an old portfolio and one newer query for each of `charts`, and restores them as a cold start does. */
async function saveAndRestore(charts: string[]) {
  const options = { storage: createMemoryStore(), store: createStore() };
  const queryClient = new QueryClient({ defaultOptions: { queries: PERSISTED_QUERY } });
  charts.forEach((chart, index) => queryClient.setQueryData(['candles', index], chart));
  startPersistingQueries({ ...options, queryClient });
  queryClient.setQueryData(PORTFOLIO_KEY, 'positions', { updatedAt: 1 });
  const getSavedText = () => [...options.storage.items.values()].join('');
  await waitFor(() => expect(getSavedText().includes('positions')).toBe(true), { timeout: 5000 });

  const restoredClient = new QueryClient();
  await restoreQueries({ ...options, queryClient: restoredClient });
  return { restoredClient, savedLength: getSavedText().length };
}

test('many newer queries of one kind evict only their own kind', async () => {
  const { restoredClient } = await saveAndRestore(Array(200).fill('candles'));

  expect(restoredClient.getQueryData(PORTFOLIO_KEY)).toBe('positions');
  expect(restoredClient.getQueriesData({ queryKey: ['candles'] })).toHaveLength(MAX_QUERY_COUNT_PER_KIND);
});

test('long charts do not make the cache too large for Android to read', async () => {
  const { restoredClient, savedLength } = await saveAndRestore(Array(6).fill('1'.repeat(400_000)));

  expect(savedLength).toBeLessThan(ANDROID_MAX_ITEM_BYTES);
  expect(restoredClient.getQueryData(PORTFOLIO_KEY)).toBe('positions');
  expect(restoredClient.getQueriesData({ queryKey: ['candles'] })).toHaveLength(3);
});
