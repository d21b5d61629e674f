import { useQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import type { ApiError } from '../api/ApiError';
import { getData, type ApiClient } from '../api/client';
import { fetchAllPages } from '../api/fetchAllPages';
import type { Schemas } from '../api/types';
import { useUserServices } from '../context/SessionContext';
import { messageKeys, type ThreadAddress } from '../services/messages/messageKeys';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { useApi, type ApiMutation, type ApiQuery } from './useApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const THREAD_FILTERS = ['all', 'unread', 'announcements'] as const;

export type ThreadFilter = (typeof THREAD_FILTERS)[number];
type ThreadPages = InfiniteData<{ items: Schemas['ThreadSummary'][] }>;

export function useThreads(
  filter: ThreadFilter,
  search: string,
): PagedQuery<Schemas['ThreadSummary']> {
  return usePagedQuery({
    queryKey: messageKeys.threadList(filter, search),
    fetchPage: (client, cursor) =>
      client.GET('/threads', { params: { query: { filter, search, cursor } } }),
    keepPreviousItems: true,
    meta: { persist: search === '' },
  });
}

export function useThread(threadId: string): ApiQuery<Schemas['ThreadDetail']> {
  const { client } = useUserServices();
  return useQuery<Schemas['ThreadDetail'], ApiError>({
    queryKey: messageKeys.thread(threadId),
    queryFn: () => getData(client.GET('/threads/{threadId}', { params: { path: { threadId } } })),
    staleTime: 0,
  });
}

function findListedThreadId(queryClient: QueryClient, address: ThreadAddress): string | undefined {
  if ('threadId' in address) return address.threadId;
  const threadList = queryClient.getQueryData<ThreadPages>(messageKeys.threadList('all', ''));
  return threadList?.pages
    .flatMap((page) => page.items)
    .find(({ classId, studentId, counterpart }) =>
      'classId' in address
        ? classId === address.classId
        : studentId === address.studentId && counterpart?.userId === address.userId,
    )?.id;
}

async function openThread(
  client: ApiClient,
  address: ThreadAddress,
): Promise<{ threadId: string }> {
  if ('threadId' in address) return address;
  return 'classId' in address
    ? getData(client.PUT('/classes/{classId}/thread', { params: { path: address } }))
    : getData(client.POST('/threads', { body: address }));
}

/** Creates the thread if it does not exist. A thread that is cached needs no connection. */
export function useThreadId(address: ThreadAddress): ApiQuery<string> {
  const { client, queryClient } = useUserServices();
  return useQuery<string, ApiError>({
    queryKey: messageKeys.threadId(address),
    queryFn: async () => (await openThread(client, address)).threadId,
    initialData: () => findListedThreadId(queryClient, address),
    staleTime: 'static',
  });
}

export function useMessageRecipients(
  classId: string | undefined,
  searchText: string,
): PagedQuery<Schemas['MessageRecipient']> {
  const search = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: ['messageRecipients', classId, search],
    fetchPage: (client, cursor) =>
      client.GET('/message-recipients', { params: { query: { classId, search, cursor } } }),
    keepPreviousItems: true,
    meta: { persist: search === '' },
  });
}

/** Those of `studentIds` in `classId` who have registered, and their parents. */
export function useStudentRecipients(
  classId: string,
  studentIds: readonly string[],
): ApiQuery<Schemas['MessageRecipient'][]> {
  const { client } = useUserServices();
  return useQuery<Schemas['MessageRecipient'][], ApiError>({
    queryKey: ['classRecipients', classId],
    queryFn: () =>
      fetchAllPages((page) =>
        client.GET('/message-recipients', { params: { query: { classId, ...page } } }),
      ),
    select: (recipients) => recipients.filter(({ studentId }) => studentIds.includes(studentId)),
  });
}

export function useAnnouncementReaders(
  threadId: string,
): ApiQuery<Schemas['AnnouncementReader'][]> {
  const { client } = useUserServices();
  return useQuery<Schemas['AnnouncementReader'][], ApiError>({
    queryKey: messageKeys.readers(threadId),
    queryFn: () =>
      fetchAllPages((query) =>
        client.GET('/threads/{threadId}/readers', { params: { path: { threadId }, query } }),
      ),
  });
}

export function usePostAnnouncement(): ApiMutation<'post', '/announcements'> {
  return useApi().useMutation('post', '/announcements');
}
