import { useQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useUserServices } from '../context/SessionContext';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const HOLDER_PAGE_SIZE = 50;

export type PinTarget = { studentId: string } | { userId: string };

export function useRegistrationSummary(): ApiQuery<Schemas['RegistrationSummary']> {
  return useApi().useQuery('get', '/pins/summary');
}

export function useClassRegistrations(): PagedQuery<Schemas['ClassRegistration']> {
  return usePagedQuery({
    queryKey: ['classRegistrations'],
    fetchPage: (client, cursor) => client.GET('/pins/classes', { params: { query: { cursor } } }),
  });
}

/** The students of `classId`, or without it the staff. */
export function usePinHolders(classId?: string): PagedQuery<Schemas['PinHolder']> {
  return usePagedQuery({
    queryKey: ['pinHolders', classId],
    fetchPage: (client, cursor) =>
      client.GET('/pins/holders', {
        params: { query: { classId, cursor, limit: HOLDER_PAGE_SIZE } },
      }),
  });
}

export function usePinHolder(target: PinTarget): ApiQuery<Schemas['PinHolder']> {
  const { client } = useUserServices();
  return useQuery({
    queryKey: ['pinHolder', target],
    queryFn: () =>
      'studentId' in target
        ? getData(client.GET('/students/{studentId}/pins', { params: { path: target } }))
        : getData(client.GET('/users/{userId}/pins', { params: { path: target } })),
  });
}

// Digits arrive only as mutation results, which the offline cache never stores.

export function useIssuePin(): ApiMutation<'post', '/pins'> {
  return useApi().useMutation('post', '/pins');
}

export function useIssuePinBatch(): ApiMutation<'post', '/pins/batches'> {
  return useApi().useMutation('post', '/pins/batches');
}

export function useReissuePin(): ApiMutation<'post', '/pins/{pinId}/reissue'> {
  return useApi().useMutation('post', '/pins/{pinId}/reissue');
}

export function useReissueLockedPins(): ApiMutation<'post', '/pins/reissue-locked'> {
  return useApi().useMutation('post', '/pins/reissue-locked');
}

export function useRevokePin(): ApiMutation<'post', '/pins/{pinId}/revoke'> {
  return useApi().useMutation('post', '/pins/{pinId}/revoke');
}
