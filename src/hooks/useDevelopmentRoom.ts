import type { Schemas } from '../api/types';
import { useUserServices } from '../context/SessionContext';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';

export function useDevelopmentRoom(): ApiQuery<Schemas['DevelopmentRoom']> {
  return useApi().useQuery('get', '/development-room');
}

export function useCreateGoal(): ApiMutation<'post', '/goals'> {
  return useApi().useMutation('post', '/goals');
}

export function useUpdateGoal(): ApiMutation<'patch', '/goals/{goalId}'> {
  const api = useApi();
  const { queryClient } = useUserServices();
  const { queryKey } = api.queryOptions('get', '/development-room');

  // Without this a ticked goal would show as open again until the refetch ends.
  function replaceCachedGoal(updatedGoal: Schemas['Goal']): void {
    queryClient.setQueryData<Schemas['DevelopmentRoom']>(queryKey, (room) => {
      if (!room) return room;
      const goals = room.goals.map((goal) => (goal.id === updatedGoal.id ? updatedGoal : goal));
      return { ...room, goals };
    });
  }

  return api.useMutation('patch', '/goals/{goalId}', { onSuccess: replaceCachedGoal });
}

export function useDeleteGoal(): ApiMutation<'delete', '/goals/{goalId}'> {
  return useApi().useMutation('delete', '/goals/{goalId}');
}
