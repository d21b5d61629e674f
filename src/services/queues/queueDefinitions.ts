import { practiceSessionQueue } from './practiceSessionQueue';
import type { QueueDefinition } from './QueueRegistry';
import { recordingQueue } from './recordingQueue';

/** Every queue listed here starts when a user's session is activated. */
export const queueDefinitions: readonly QueueDefinition<unknown>[] = [
  recordingQueue,
  practiceSessionQueue,
];
