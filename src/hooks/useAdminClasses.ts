import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../api/fetchAllPages';
import type { Schemas } from '../api/types';
import { useUserServices } from '../context/SessionContext';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';

/** Every class of the institution, by grade and name. */
export function useAdminClasses(): ApiQuery<Schemas['AdminClass'][]> {
  const { client } = useUserServices();
  return useQuery({
    queryKey: ['adminClasses'],
    queryFn: () => fetchAllPages((query) => client.GET('/admin/classes', { params: { query } })),
  });
}

export function useAdminClass(classId: string): ApiQuery<Schemas['AdminClass']> {
  return useApi().useQuery('get', '/admin/classes/{classId}', { params: { path: { classId } } });
}

export function useCreateClass(): ApiMutation<'post', '/admin/classes'> {
  return useApi().useMutation('post', '/admin/classes');
}

export function useUpdateClass(): ApiMutation<'patch', '/admin/classes/{classId}'> {
  return useApi().useMutation('patch', '/admin/classes/{classId}');
}

export function useDeleteClass(): ApiMutation<'delete', '/admin/classes/{classId}'> {
  return useApi().useMutation('delete', '/admin/classes/{classId}');
}
