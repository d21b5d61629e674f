import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';

import { ApiError } from '../../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the offline cache. */
    queryMeta: { persist?: boolean };
    /** `invalidate: false` skips the invalidation that follows a successful mutation. */
    mutationMeta: { invalidate?: boolean };
  }
}

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;
/** Variables and results include passwords and PINs, so they are dropped soon after unmounting. */
const MUTATION_GC_TIME_MS = 500;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isRetryable = error instanceof ApiError && error.isRetryable;
  return isRetryable && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(invalidateQueries?: () => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _onMutateResult, mutation) => {
        if (mutation.meta?.invalidate !== false) invalidateQueries?.();
      },
    }),
    defaultOptions: {
      queries: {
        // The default mode pauses offline, which would leave a skeleton or a spinner on screen.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        staleTime: STALE_TIME_MS,
        // A collected query also leaves the offline cache, which has a size limit of its own.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
