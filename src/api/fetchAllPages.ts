import { getData } from './client';
import { MAX_PAGE_SIZE } from './sharedLimits';

type FetchPage<Item> = (query: {
  limit: number;
  cursor: string | undefined;
}) => Promise<{ data?: { items: Item[]; nextCursor: string | null } }>;

/** Loads a paged list completely, as a picker needs it. */
export async function fetchAllPages<Item>(fetchPage: FetchPage<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await getData(fetchPage({ limit: MAX_PAGE_SIZE, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
