import type { Schemas } from '../api/types';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useClassChallenges(classId: string): PagedQuery<Schemas['ChallengeSummary']> {
  return usePagedQuery({
    queryKey: ['classChallenges', classId],
    fetchPage: (client, cursor) =>
      client.GET('/classes/{classId}/challenges', {
        params: { path: { classId }, query: { cursor } },
      }),
  });
}

export function useOwnChallenges(): PagedQuery<Schemas['ChallengeSummary']> {
  return usePagedQuery({
    queryKey: ['ownChallenges'],
    fetchPage: (client, cursor) =>
      client.GET('/challenges', { params: { query: { cursor, limit: 5 } } }),
  });
}

export function useChallenge(challengeId: string): ApiQuery<Schemas['ChallengeDetail']> {
  return useApi().useQuery('get', '/challenges/{challengeId}', {
    params: { path: { challengeId } },
  });
}

export function useCreateChallenge(): ApiMutation<'post', '/challenges'> {
  return useApi().useMutation('post', '/challenges');
}

export function useUpdateChallenge(): ApiMutation<'put', '/challenges/{challengeId}'> {
  return useApi().useMutation('put', '/challenges/{challengeId}');
}

export function useDeleteChallenge(): ApiMutation<'delete', '/challenges/{challengeId}'> {
  return useApi().useMutation('delete', '/challenges/{challengeId}');
}

export function useJoinChallenge(): ApiMutation<'post', '/challenges/{challengeId}/join'> {
  return useApi().useMutation('post', '/challenges/{challengeId}/join');
}
