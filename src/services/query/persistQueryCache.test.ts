import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { MAX_CACHE_LENGTH, persistQueryCache } from './persistQueryCache';
import { createQueryClient } from './queryClient';

const DAY_MS = 24 * 60 * 60_000;

async function launchQueryClient(elapsedMs = 2_000) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  const queryClient = createQueryClient();
  await persistQueryCache(queryClient, 'cache');
  return queryClient;
}

function failRefetch(queryClient: QueryClient, code: ApiErrorCode) {
  const queryFn = () => Promise.reject(new ApiError(code));
  return queryClient.prefetchQuery({ queryKey: ['plan'], queryFn, staleTime: 0, retry: false });
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  await AsyncStorage.clear();
});

it('restores data after a failed refetch and six weeks offline', async () => {
  const queryClient = await launchQueryClient();
  queryClient.setQueryData(['plan'], 'İhlâs');
  await failRefetch(queryClient, 'networkUnavailable');

  const restoredClient = await launchQueryClient(42 * DAY_MS);

  expect(restoredClient.getQueryState(['plan'])).toMatchObject({ data: 'İhlâs', error: null });
});

it('drops data that the user can no longer access', async () => {
  const queryClient = await launchQueryClient();
  queryClient.setQueryData(['plan'], 'İhlâs');

  await failRefetch(queryClient, 'notFound');

  expect((await launchQueryClient()).getQueryData(['plan'])).toBeUndefined();
});

it('does not store a query that opts out', async () => {
  const queryClient = await launchQueryClient();

  await queryClient.fetchQuery({
    queryKey: ['search'],
    queryFn: () => 'İrem',
    meta: { persist: false },
  });

  expect((await launchQueryClient()).getQueryData(['search'])).toBeUndefined();
});

it('drops the oldest queries past the size limit', async () => {
  const queryClient = await launchQueryClient();
  const text = 'a'.repeat(MAX_CACHE_LENGTH / 2);
  queryClient.setQueryData(['older'], text, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], text, { updatedAt: 2 });

  const queries = (await launchQueryClient()).getQueryCache().getAll();

  expect(queries.map((query) => query.queryKey)).toEqual([['newer']]);
});
