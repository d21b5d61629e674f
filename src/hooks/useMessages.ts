import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { useUserServices } from '../context/SessionContext';
import {
  getContiguousMessages,
  loadMessagePage,
  syncMessages,
  trimCachedMessages,
  type Message,
} from '../services/messages/messageCache';
import { messageKeys } from '../services/messages/messageKeys';
import { messageQueue, type QueuedMessage } from '../services/queues/messageQueue';
import type { ApiQuery } from './useApi';
import { useIsScreenActive } from './useIsScreenActive';
import { useQueueEntries } from './useQueue';
import { useStore } from './useStore';

/** The loaded history in ascending sequence. Each refetch requests only what is missing. */
export function useMessages(threadId: string): ApiQuery<Message[]> {
  const services = useUserServices();
  const { queryClient } = services;
  useEffect(() => () => trimCachedMessages(queryClient, threadId), [queryClient, threadId]);

  return useQuery<Message[], ApiError>({
    queryKey: messageKeys.messages(threadId),
    queryFn: () => syncMessages(services, threadId),
    // Catches up whenever the chat opens or the app returns to the foreground.
    staleTime: 0,
  });
}

/** Adds the page below the given sequence to `useMessages`. */
export function useLoadOlderMessages(
  threadId: string,
): UseMutationResult<unknown, ApiError, number> {
  const services = useUserServices();
  return useMutation<unknown, ApiError, number>({
    mutationFn: (before) => loadMessagePage(services, threadId, { before }),
    meta: { invalidate: false },
  });
}

export function useQueuedMessages(threadId: string): QueuedMessage[] {
  return useQueueEntries(messageQueue).filter((entry) => entry.payload.threadId === threadId);
}

/** Reports the received messages as read, up to the first gap, while the chat is on screen. */
export function useReadReceipt(thread: Schemas['ThreadDetail'], messages: Message[]): void {
  const { userId, socket } = useUserServices();
  const isScreenActive = useIsScreenActive();
  const isConnected = useStore(socket.connectionState) === 'connected';
  const receivedMessages = getContiguousMessages(messages).filter(
    ({ senderId }) => senderId !== userId,
  );
  const sequence = receivedMessages.at(-1)?.sequence ?? 0;
  const isReceiptDue = isScreenActive && isConnected && sequence > thread.readSequence;

  useEffect(() => {
    if (!isReceiptDue) return;
    // A lost receipt is sent again after a reconnection, or when the chat next becomes active.
    socket.emit('thread:read', { threadId: thread.id, sequence }).catch(() => undefined);
  }, [isReceiptDue, socket, thread.id, sequence]);
}
