import { getData } from '../../api/client';
import type { Schemas } from '../../api/types';
import { cacheMessage } from '../messages/messageCache';
import type { QueueEntry } from './PersistentQueue';
import type { QueueDefinition } from './QueueRegistry';

interface MessagePayload {
  threadId: string;
  body: string;
  /** Labels the message while its thread is missing from the thread list. */
  recipient: Schemas['ThreadMember'];
}

export type QueuedMessage = QueueEntry<MessagePayload>;

export const messageQueue: QueueDefinition<MessagePayload> = {
  name: 'messages',
  version: 1,
  invalidate: false,
  async sendEntry({ clientId, payload: { threadId, body } }, { client, socket, queryClient }) {
    // The queue of an inactive account runs without a socket.
    const message =
      socket.connectionState.getState() === 'connected'
        ? await socket.emit('message:send', { threadId, clientId, body })
        : await getData(
            client.POST('/threads/{threadId}/messages', {
              params: { path: { threadId } },
              body: { clientId, body },
            }),
          );
    cacheMessage(queryClient, message);
  },
};
