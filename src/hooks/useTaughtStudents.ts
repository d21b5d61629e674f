import { MAX_PAGE_SIZE } from '../api/sharedLimits';
import type { Schemas } from '../api/types';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** The students of `classId`, or of all the teacher's classes, that match `searchText`. */
export function useTaughtStudents(
  classId: string | undefined,
  searchText = '',
): PagedQuery<Schemas['TaughtStudent']> {
  const search = useDebouncedValue(searchText.trim());
  // A whole class arrives in one page.
  const limit = classId ? MAX_PAGE_SIZE : undefined;
  return usePagedQuery({
    queryKey: ['taughtStudents', classId, search],
    fetchPage: (client, cursor) =>
      client.GET('/students', { params: { query: { classId, search, limit, cursor } } }),
    keepPreviousItems: true,
    meta: { persist: search === '' },
  });
}

export function useStudentSummary(studentId: string): ApiQuery<Schemas['StudentSummary']> {
  return useApi().useQuery('get', '/students/{studentId}/summary', {
    params: { path: { studentId } },
  });
}

export function useAssignMentor(): ApiMutation<'put', '/students/{studentId}/mentor'> {
  return useApi().useMutation('put', '/students/{studentId}/mentor');
}

export function useRemoveMentor(): ApiMutation<'delete', '/students/{studentId}/mentor'> {
  return useApi().useMutation('delete', '/students/{studentId}/mentor');
}

export function useCreateDeposits(): ApiMutation<'post', '/deposits'> {
  return useApi().useMutation('post', '/deposits');
}

export function useVoidDeposit(): ApiMutation<'delete', '/deposits/{depositId}'> {
  return useApi().useMutation('delete', '/deposits/{depositId}');
}
