import { skipToken, useQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useUserServices } from '../context/SessionContext';
import { useApi, type ApiQuery } from './useApi';

export type VerseRange = Pick<
  Schemas['VerseRangePart'],
  'surahNumber' | 'firstVerse' | 'lastVerse'
>;

export function useSurahs(): ApiQuery<Schemas['Surah'][]> {
  return useApi().useQuery('get', '/catalog/surahs');
}

export function useCatalogPrayers(): ApiQuery<Schemas['CatalogPrayer'][]> {
  return useApi().useQuery('get', '/catalog/prayers');
}

/** A null `range` disables the query. */
export function useVerseRangePreview(
  range: VerseRange | null,
): ApiQuery<Schemas['VerseRangePreview']> {
  const { client } = useUserServices();
  return useQuery({
    queryKey: ['verseRangePreview', range],
    queryFn: range
      ? () => getData(client.GET('/catalog/verse-range', { params: { query: range } }))
      : skipToken,
    meta: { persist: false },
  });
}
