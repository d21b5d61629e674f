import type { Schemas } from '../api/types';
import { useApi, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

interface ParentHomeResult {
  query: ApiQuery<Schemas['ParentHome']>;
  children: Schemas['ParentHomeChild'][];
}

/** Without `studentId` it loads the first child. `children` stays filled while another one loads. */
export function useParentHome(studentId: string | undefined): ParentHomeResult {
  const api = useApi();
  const query = api.useQuery('get', '/parent-home', { params: { query: { studentId } } });
  const firstChildQuery = api.useQuery(
    'get',
    '/parent-home',
    { params: { query: {} } },
    { enabled: false },
  );
  return { query, children: (query.data ?? firstChildQuery.data)?.children ?? [] };
}

export function useTimelineEvents(studentId: string): PagedQuery<Schemas['TimelineEvent']> {
  return usePagedQuery({
    queryKey: ['timelineEvents', studentId],
    fetchPage: (client, cursor) =>
      client.GET('/students/{studentId}/timeline', {
        params: { path: { studentId }, query: { cursor } },
      }),
  });
}
