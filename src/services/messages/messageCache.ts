import type { QueryClient } from '@tanstack/react-query';

import { getData, type ApiClient } from '../../api/client';
import { MAX_PAGE_SIZE } from '../../api/sharedLimits';
import type { Schemas } from '../../api/types';
import type { Unsubscribe } from '../platformServices';
import { QueryInvalidator } from '../query/QueryInvalidator';
import type { SocketService } from '../SocketService';
import { messageKeys } from './messageKeys';

export type Message = Schemas['Message'];

interface MessageServices {
  client: ApiClient;
  queryClient: QueryClient;
}

/** How many messages of a closed chat stay readable offline. */
const RETAINED_MESSAGE_COUNT = 100;

/** The union of both lists in ascending sequence. It can have gaps. */
export function mergeMessages(cached: readonly Message[], received: readonly Message[]): Message[] {
  const messagesBySequence = new Map(
    [...cached, ...received].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** The messages before the first gap in their sequences. */
export function getContiguousMessages(messages: readonly Message[]): Message[] {
  const firstSequence = messages[0]?.sequence ?? 0;
  return messages.filter(({ sequence }, index) => sequence === firstSequence + index);
}

/** Adds `message` to its thread's history, if that history has been loaded. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<Message[]>(
    messageKeys.messages(message.threadId),
    (cached) => cached && mergeMessages(cached, [message]),
  );
}

export function trimCachedMessages(queryClient: QueryClient, threadId: string): void {
  const queryKey = messageKeys.messages(threadId);
  const cached = queryClient.getQueryData<Message[]>(queryKey) ?? [];
  if (cached.length > RETAINED_MESSAGE_COUNT) {
    queryClient.setQueryData(queryKey, cached.slice(-RETAINED_MESSAGE_COUNT));
  }
}

/** Fetches one page and merges it into the cache. `messages` is the whole cached history. */
export async function loadMessagePage(
  { client, queryClient }: MessageServices,
  threadId: string,
  query: { after?: number; before?: number; limit?: number },
): Promise<{ messages: Message[]; hasMore: boolean }> {
  const { items, hasMore } = await getData(
    client.GET('/threads/{threadId}/messages', { params: { path: { threadId }, query } }),
  );
  const queryKey = messageKeys.messages(threadId);
  const messages = mergeMessages(queryClient.getQueryData<Message[]>(queryKey) ?? [], items);
  queryClient.setQueryData(queryKey, messages);
  return { messages, hasMore };
}

/** Loads the newest page of an uncached thread, or everything from the cache's first gap on. */
export async function syncMessages(
  services: MessageServices,
  threadId: string,
): Promise<Message[]> {
  const cached = services.queryClient.getQueryData<Message[]>(messageKeys.messages(threadId));
  if (!cached) return (await loadMessagePage(services, threadId, {})).messages;

  const after = getContiguousMessages(cached).at(-1)?.sequence ?? 0;
  const page = await loadMessagePage(services, threadId, { after, limit: MAX_PAGE_SIZE });
  return page.hasMore ? syncMessages(services, threadId) : page.messages;
}

/** Shows each delivered message at once. The refetch that follows it fills any gap. */
export function subscribeToMessageEvents(
  socket: SocketService,
  queryClient: QueryClient,
): Unsubscribe {
  const invalidator = new QueryInvalidator(queryClient, messageKeys.all);
  const invalidateQueries = () => invalidator.invalidateQueries();

  function receiveMessage(message: Message) {
    cacheMessage(queryClient, message);
    invalidateQueries();
  }

  const subscriptions = [
    socket.subscribe('message:new', receiveMessage),
    socket.subscribe('announcement:new', receiveMessage),
    socket.subscribe('thread:read', invalidateQueries),
    socket.subscribe('notification:new', invalidateQueries),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    invalidator.dispose();
  };
}
