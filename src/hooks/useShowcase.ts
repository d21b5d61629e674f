import type { Schemas } from '../api/types';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';

const ACKNOWLEDGEMENT_RETRY_COUNT = 5;

export function useShowcase(): ApiQuery<Schemas['Showcase']> {
  return useApi().useQuery('get', '/showcase');
}

export function useLogMood(): ApiMutation<'post', '/moods'> {
  return useApi().useMutation('post', '/moods');
}

export function useAcknowledgeCelebration(): ApiMutation<'post', '/celebrations'> {
  // Its dialog has already closed, so the user cannot retry it.
  return useApi().useMutation('post', '/celebrations', { retry: ACKNOWLEDGEMENT_RETRY_COUNT });
}
