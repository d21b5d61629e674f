import type { Schemas } from '../../../api/types';
import type { Message } from '../../../services/messages/messageCache';
import type { QueuedMessage } from '../../../services/queues/messageQueue';
import { toCalendarDate } from '../../../utils/calendarDate';

export type DeliveryStatus = 'sending' | 'sent' | 'read' | 'failed';

export interface ChatMessage extends Omit<Message, 'sequence'> {
  /** Null while the message is in the queue. */
  sequence: number | null;
  /** Null for another user's message. */
  status: DeliveryStatus | null;
  error: QueuedMessage['error'];
}

export interface ChatItem {
  /** Stays the same when a queued message is sent. */
  key: string;
  message: ChatMessage;
  startsDay: boolean;
  /** The previous message has another sender. */
  startsGroup: boolean;
}

type ReadPosition = Pick<Schemas['ThreadSummary'], 'counterpartReadSequence'>;

interface ChatState extends ReadPosition {
  userId: string;
  messages: readonly Message[];
  queuedMessages: readonly QueuedMessage[];
}

export function getQueuedStatus({ status }: QueuedMessage): DeliveryStatus {
  return status === 'failed' ? 'failed' : 'sending';
}

export function getSentStatus(
  { sequence }: Pick<Message, 'sequence'>,
  { counterpartReadSequence }: ReadPosition,
): DeliveryStatus {
  return sequence <= counterpartReadSequence ? 'read' : 'sent';
}

export function toQueuedChatMessage(entry: QueuedMessage, senderId: string): ChatMessage {
  const { clientId, createdAt, error } = entry;
  const { threadId, body } = entry.payload;
  const status = getQueuedStatus(entry);
  return { threadId, clientId, senderId, body, createdAt, sequence: null, status, error };
}

function getMessageKey({ senderId, clientId }: ChatMessage): string {
  return `${senderId}:${clientId}`;
}

/** The stored messages, oldest first, and then the queued ones that the server has not stored. */
export function buildChatItems(state: ChatState): ChatItem[] {
  const { userId, messages, queuedMessages } = state;
  const storedMessages = messages.map((message): ChatMessage => ({
    ...message,
    status: message.senderId === userId ? getSentStatus(message, state) : null,
    error: null,
  }));
  const storedKeys = new Set(storedMessages.map(getMessageKey));
  const unsentMessages = queuedMessages
    .map((entry) => toQueuedChatMessage(entry, userId))
    .filter((message) => !storedKeys.has(getMessageKey(message)));

  return [...storedMessages, ...unsentMessages].map((message, index, chatMessages) => {
    const previous = chatMessages[index - 1];
    return {
      key: getMessageKey(message),
      message,
      startsDay:
        !previous || toCalendarDate(previous.createdAt) !== toCalendarDate(message.createdAt),
      startsGroup: previous?.senderId !== message.senderId,
    };
  });
}
