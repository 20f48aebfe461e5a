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
// Android cannot read a stored item of more than 2 MB, and a chart grows with each page of history.
const MAX_SERIALIZED_LENGTH = 1_500_000;

/** Query options that keep the query's data on the phone, so that it can be shown offline after a cold start. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

type SavedQuery = PersistedClient['clientState']['queries'][number];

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

function serializeClient(client: PersistedClient): string {
  const serializeQueries = (queries: SavedQuery[]) =>
    JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
  const newestQueries = keepNewestOfEachKind(client.clientState.queries).map(removeRefetchError);
  const json = serializeQueries(newestQueries);
  return json.length <= MAX_SERIALIZED_LENGTH ? json : serializeQueries(dropLargestQueries(newestQueries));
}

function keepNewestOfEachKind(queries: SavedQuery[]): SavedQuery[] {
  const countByKind = new Map<unknown, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [kind] }) => {
      const count = (countByKind.get(kind) ?? 0) + 1;
      countByKind.set(kind, count);
      return count <= MAX_QUERY_COUNT_PER_KIND;
    });
}

function dropLargestQueries(queries: SavedQuery[]): SavedQuery[] {
  let totalLength = 0;
  return queries
    .map((query) => ({ query, length: JSON.stringify(query).length }))
    .sort((first, second) => first.length - second.length)
    .filter(({ length }) => {
      totalLength += length;
      return totalLength <= MAX_SERIALIZED_LENGTH;
    })
    .map(({ query }) => query);
}

function removeRefetchError(query: SavedQuery): SavedQuery {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}
