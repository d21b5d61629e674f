import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ApiError } from '../api/ApiError';
import { getData, type ApiClient } from '../api/client';
import { useUserServices } from '../context/SessionContext';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  /** Must include every value that `fetchPage` depends on. */
  queryKey: QueryKey;
  fetchPage: (client: ApiClient, cursor: string | undefined) => Promise<{ data?: Page<Item> }>;
  enabled?: boolean;
  /** Shows the previous key's items while a new key loads, as a search field needs. */
  keepPreviousItems?: boolean;
  meta?: QueryMeta;
}

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[], ApiError>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  fetchPage,
  keepPreviousItems,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const { client } = useUserServices();
  const query = useInfiniteQuery<Page<Item>, ApiError, Item[], QueryKey, string | null>({
    ...options,
    queryFn: ({ pageParam }) => getData(fetchPage(client, pageParam ?? undefined)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
  });

  async function fetchNextPage() {
    // Cancelling a running refetch would leave the loaded pages outdated, so it finishes first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    return query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, fetchNextPage };
}
