import type { QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStore, Unsubscribe } from '../services/Services';
import type { Store } from '../state/Store';

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { version as appVersion } from '../../package.json';
import { userIdAtom } from '../state/session';

// A query's kind is the first element of its key. One limit for all kinds would let charts evict the portfolio.
export const MAX_QUERY_COUNT_PER_KIND = 25;

/** Query options that keep the query's data on the phone, so that it can be shown offline after a cold start. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

interface PersistenceOptions {
  queryClient: QueryClient;
  storage: KeyValueStore;
  store: Store;
}

/** Loads the signed-in user's persisted queries. Data of another user or app version is deleted instead. */
export function restoreQueries(options: PersistenceOptions): Promise<void> {
  return persistQueryClientRestore({
    ...getPersisterOptions(options),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY } },
  });
}

/** Saves the signed-in user's persisted queries whenever they change. */
export function startPersistingQueries(options: PersistenceOptions): Unsubscribe {
  return persistQueryClientSubscribe({
    ...getPersisterOptions(options),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

function getPersisterOptions({ queryClient, storage, store }: PersistenceOptions) {
  const userId = store.get(userIdAtom);
  const persister = createAsyncStoragePersister({
    key: 'queries',
    serialize: serializeClient,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can still be waiting when the user signs out.
      setItem: (key, value) => (store.get(userIdAtom) === userId ? storage.setItem(key, value) : undefined),
    },
  });
  return { queryClient, persister, buster: `${appVersion}:${userId}` };
}

/** Keeps the most recently updated queries of each kind, without the errors of failed refetches. */
function serializeClient(client: PersistedClient): string {
  const countByKind = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [kind] }) => {
      const count = (countByKind.get(kind) ?? 0) + 1;
      countByKind.set(kind, count);
      return count <= MAX_QUERY_COUNT_PER_KIND;
    })
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
