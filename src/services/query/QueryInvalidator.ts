import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const INVALIDATION_INTERVAL_MS = 750;

async function invalidateMatchingQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  // React Query does not restart a query's first fetch, whose response may predate the change.
  const loadingQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/**
 * Invalidates the queries under `keyPrefix`, by default all: at once, then at most once an
 * interval, with a trailing run.
 */
export class QueryInvalidator {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private hasTrailingRun = false;
  private isDisposed = false;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly keyPrefix: QueryKey = [],
  ) {}

  invalidateQueries(): void {
    if (this.isDisposed) return;
    this.hasTrailingRun = this.timer !== undefined;
    if (this.hasTrailingRun) return;

    this.timer = setTimeout(() => {
      this.timer = undefined;
      if (this.hasTrailingRun) this.invalidateQueries();
    }, INVALIDATION_INTERVAL_MS);
    void invalidateMatchingQueries(this.queryClient, this.keyPrefix);
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.timer);
  }
}
