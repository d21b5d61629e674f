import type { Schemas } from '../api/types';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';

/** The end of a sync arrives as `data:changed`. Refetching covers a lost event. */
const RUNNING_REFETCH_INTERVAL_MS = 10_000;

export function useK12Status(): ApiQuery<Schemas['K12Status']> {
  return useApi().useQuery('get', '/k12/connection', undefined, {
    refetchInterval: ({ state }) =>
      state.data?.connection?.status === 'running' && RUNNING_REFETCH_INTERVAL_MS,
  });
}

export function useSaveK12Connection(): ApiMutation<'put', '/k12/connection'> {
  return useApi().useMutation('put', '/k12/connection');
}

export function useDeleteK12Connection(): ApiMutation<'delete', '/k12/connection'> {
  return useApi().useMutation('delete', '/k12/connection');
}

export function useStartK12Sync(): ApiMutation<'post', '/k12/sync'> {
  return useApi().useMutation('post', '/k12/sync');
}
