import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import { hasErrorCode } from '../../api/ApiError';
import type { Unsubscribe } from '../platformServices';

/** Increase it when a response changes incompatibly. Caches of other versions are discarded. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 90 * 24 * 60 * 60_000;
/** Android cannot read an AsyncStorage value over 2 MB, and Arabic takes two bytes a character. */
export const MAX_CACHE_LENGTH = 700_000;

/** A restored query is stale and has no error, since an `ApiError` does not survive JSON. */
const RESTORED_STATE = {
  status: 'success',
  error: null,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  isInvalidated: true,
} as const;

function shouldPersistQuery({ state, meta }: Query): boolean {
  const isAccessLost =
    hasErrorCode(state.error, 'notFound') || hasErrorCode(state.error, 'forbidden');
  return state.data !== undefined && meta?.persist !== false && !isAccessLost;
}

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, ...RESTORED_STATE } }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the cache stored under `key`, then saves every change until it is unsubscribed. */
export async function persistQueryCache(
  queryClient: QueryClient,
  key: string,
): Promise<Unsubscribe> {
  let isSubscribed = true;
  const persister = createAsyncStoragePersister({
    key,
    serialize: serializeCache,
    storage: {
      getItem: () => AsyncStorage.getItem(key),
      removeItem: () => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can be due after sign-out has removed the cache.
      setItem: (_key, value) => (isSubscribed ? AsyncStorage.setItem(key, value) : undefined),
    },
  });

  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  // The library removes an unreadable cache before it rejects. The app then starts without one.
  await restoration.catch(() => undefined);

  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
