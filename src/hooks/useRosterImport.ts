import type { Schemas } from '../api/types';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useRosterImport(rosterImportId: string): ApiQuery<Schemas['RosterImport']> {
  return useApi().useQuery(
    'get',
    '/roster-imports/{rosterImportId}',
    { params: { path: { rosterImportId } } },
    { meta: { persist: false } },
  );
}

export function useRosterPreviewRows(
  { id: rosterImportId, revision }: Schemas['RosterImport'],
  section: Schemas['RosterPreviewSection'],
): PagedQuery<Schemas['RosterPreviewRow']> {
  return usePagedQuery({
    queryKey: ['rosterPreviewRows', rosterImportId, revision, section],
    fetchPage: (client, cursor) =>
      client.GET('/roster-imports/{rosterImportId}/rows', {
        params: { path: { rosterImportId }, query: { section, cursor } },
      }),
    meta: { persist: false },
  });
}

export function useApplyRosterImport(): ApiMutation<
  'post',
  '/roster-imports/{rosterImportId}/apply'
> {
  return useApi().useMutation('post', '/roster-imports/{rosterImportId}/apply');
}
