import type { PushGateway, PushMessage } from '../../src/push/pushGateway.js';
import { socketPushGateway } from '../../src/push/socketPushGateway.js';

export interface RecordingPushGateway extends PushGateway {
  listMessagesTo(userId: string): PushMessage[];
}

/** Records committed sends for tests, and passes them on so that the inbox works too. */
export function createRecordingPushGateway(): RecordingPushGateway {
  const sentMessages: PushMessage[] = [];
  return {
    ...socketPushGateway,
    listMessagesTo: (userId) => sentMessages.filter((message) => message.userId === userId),
    async send(context, messages) {
      context.afterCommit(() => void sentMessages.push(...messages));
      await socketPushGateway.send(context, messages);
    },
  };
}
