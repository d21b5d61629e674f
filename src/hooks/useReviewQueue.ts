import type { Schemas } from '../api/types';
import { useApi, type ApiQuery } from './useApi';
import { useDownloadedFile } from './useDownloadedFile';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { getRecitationAudioSource, useRecitation } from './useRecitations';

export interface QueueFilter {
  classId?: string;
  planItemId?: string;
  assistantResult?: Schemas['AssistantResult'];
}

export function useReviewQueue(filter: QueueFilter): PagedQuery<Schemas['ReviewQueueEntry']> {
  return usePagedQuery({
    queryKey: ['reviewQueue', filter],
    fetchPage: (client, cursor) =>
      client.GET('/review-queue', { params: { query: { ...filter, cursor } } }),
  });
}

export function useGradedRecitations(
  classId: string | undefined,
): PagedQuery<Schemas['GradedRecitation']> {
  return usePagedQuery({
    queryKey: ['gradedRecitations', classId],
    fetchPage: (client, cursor) =>
      client.GET('/graded-recitations', { params: { query: { classId, cursor } } }),
  });
}

export function useQueueSummary(): ApiQuery<Schemas['ReviewQueueSummary']> {
  return useApi().useQuery('get', '/review-queue/summary');
}

export function usePendingReviewCount(): number {
  return useQueueSummary().data?.entryCount ?? 0;
}

/** Disabled without a `filter`, which is the case for a recitation opened outside the queue. */
export function useQueuePosition(
  recitationId: string,
  filter: QueueFilter | undefined,
): ApiQuery<Schemas['ReviewQueuePosition']> {
  return useApi().useQuery(
    'get',
    '/recitations/{recitationId}/queue-position',
    { params: { path: { recitationId }, query: filter } },
    // A cached position could lead to a recitation that has been graded since.
    { enabled: filter !== undefined, gcTime: 0, meta: { persist: false } },
  );
}

/** Loads a recitation and its audio into the cache, so that it opens without a wait. */
export function usePrefetchRecitation(recitationId: string | null): void {
  const { data } = useRecitation(recitationId ?? '', { enabled: recitationId !== null });
  useDownloadedFile(data ? getRecitationAudioSource(data) : null);
}
