import type { Schemas } from '../api/types';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type StudentStatus = 'active' | 'inactive';

export function useAdminStudents(filter: {
  status: StudentStatus;
  classId?: string;
  search?: string;
}): PagedQuery<Schemas['AdminStudent']> {
  return usePagedQuery({
    queryKey: ['adminStudents', filter],
    fetchPage: (client, cursor) =>
      client.GET('/admin/students', { params: { query: { ...filter, cursor } } }),
    keepPreviousItems: Boolean(filter.search),
    meta: { persist: !filter.search },
  });
}

export function useAdminStudent(studentId: string): ApiQuery<Schemas['AdminStudentDetail']> {
  return useApi().useQuery('get', '/admin/students/{studentId}', {
    params: { path: { studentId } },
  });
}

export function useCreateStudent(): ApiMutation<'post', '/admin/students'> {
  return useApi().useMutation('post', '/admin/students');
}

export function useUpdateStudent(): ApiMutation<'patch', '/admin/students/{studentId}'> {
  return useApi().useMutation('patch', '/admin/students/{studentId}');
}

export function useUnlinkParent(): ApiMutation<
  'delete',
  '/admin/students/{studentId}/parents/{parentUserId}'
> {
  return useApi().useMutation('delete', '/admin/students/{studentId}/parents/{parentUserId}');
}
