import type { Schemas } from '../api/types';
import { useApi, type ApiMutation } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useCoStudies(studentId: string): PagedQuery<Schemas['CoStudy']> {
  return usePagedQuery({
    queryKey: ['coStudies', studentId],
    fetchPage: (client, cursor) =>
      client.GET('/students/{studentId}/co-studies', {
        params: { path: { studentId }, query: { cursor } },
      }),
  });
}

export function useRecordCoStudy(): ApiMutation<'post', '/costudy'> {
  return useApi().useMutation('post', '/costudy');
}

export function useVoidCoStudy(): ApiMutation<'delete', '/costudy/{coStudyId}'> {
  return useApi().useMutation('delete', '/costudy/{coStudyId}');
}
