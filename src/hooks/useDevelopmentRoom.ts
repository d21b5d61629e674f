import type { Schemas } from '../api/types';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';

export function useDevelopmentRoom(): ApiQuery<Schemas['DevelopmentRoom']> {
  return useApi().useQuery('get', '/development-room');
}

export function useCreateGoal(): ApiMutation<'post', '/goals'> {
  return useApi().useMutation('post', '/goals');
}

export function useUpdateGoal(): ApiMutation<'patch', '/goals/{goalId}'> {
  return useApi().useMutation('patch', '/goals/{goalId}');
}

export function useDeleteGoal(): ApiMutation<'delete', '/goals/{goalId}'> {
  return useApi().useMutation('delete', '/goals/{goalId}');
}
