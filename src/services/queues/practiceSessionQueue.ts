import type { QueueDefinition } from './QueueRegistry';

interface PracticeSessionPayload {
  planItemId: string;
  startedAt: string;
  durationSec: number;
}

export const practiceSessionQueue: QueueDefinition<PracticeSessionPayload> = {
  name: 'practiceSessions',
  version: 1,
  sendEntry: ({ clientId, payload }, { client }) =>
    client.POST('/practice-sessions', { body: { id: clientId, ...payload } }),
};
