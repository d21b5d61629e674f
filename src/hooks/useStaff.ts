import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../api/fetchAllPages';
import type { Schemas } from '../api/types';
import { useUserServices } from '../context/SessionContext';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';

/** Every staff member who has `role`, by name. */
export function useStaff(role: Schemas['StaffRole']): ApiQuery<Schemas['StaffMember'][]> {
  const { client } = useUserServices();
  return useQuery({
    queryKey: ['staff', role],
    queryFn: () =>
      fetchAllPages((page) => client.GET('/admin/staff', { params: { query: { ...page, role } } })),
  });
}

export function useStaffMember(userId: string): ApiQuery<Schemas['StaffMember']> {
  return useApi().useQuery('get', '/admin/staff/{userId}', { params: { path: { userId } } });
}

export function useCreateStaffMember(): ApiMutation<'post', '/admin/staff'> {
  return useApi().useMutation('post', '/admin/staff');
}

export function useUpdateStaffMember(): ApiMutation<'patch', '/admin/staff/{userId}'> {
  return useApi().useMutation('patch', '/admin/staff/{userId}');
}

export function useRemoveStaffMember(): ApiMutation<'delete', '/admin/staff/{userId}'> {
  return useApi().useMutation('delete', '/admin/staff/{userId}');
}
