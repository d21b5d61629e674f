import type { RemoteFile } from '../api/FileTransfers';
import type { Schemas } from '../api/types';
import { useApi, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** The socket announces the result. Polling covers a blocked socket and a lost event. */
export const ANALYSIS_POLL_INTERVAL_MS = 3000;

interface RecitationFilter {
  /** Defaults to the signed-in student. */
  studentId?: string;
  planItemId?: string;
}

/** Lists recitations, newest first. */
export function useRecitations(filter: RecitationFilter): PagedQuery<Schemas['RecitationSummary']> {
  return usePagedQuery({
    queryKey: ['recitations', filter],
    fetchPage: (client, cursor) =>
      client.GET('/recitations', { params: { query: { ...filter, cursor } } }),
  });
}

export function useRecitation(
  recitationId: string,
  { enabled = true } = {},
): ApiQuery<Schemas['RecitationDetail']> {
  return useApi().useQuery(
    'get',
    '/recitations/{recitationId}',
    { params: { path: { recitationId } } },
    {
      enabled,
      refetchInterval: ({ state }) =>
        state.data?.status === 'analyzing' && ANALYSIS_POLL_INTERVAL_MS,
    },
  );
}

/** Null for a recitation that the teacher heard in class. */
export function getRecitationAudioSource({
  id,
  audioFile,
}: Pick<Schemas['RecitationDetail'], 'id' | 'audioFile'>): RemoteFile | null {
  return audioFile && { urlPath: `/recitations/${id}/audio`, file: audioFile, isTemporary: true };
}
