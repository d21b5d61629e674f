import { inClassGradeQueue } from './inClassGradeQueue';
import { messageQueue } from './messageQueue';
import { practiceSessionQueue } from './practiceSessionQueue';
import type { QueueDefinition } from './QueueRegistry';
import { recordingQueue } from './recordingQueue';

/** Every queue listed here runs for each signed-in account, active or not. */
export const queueDefinitions: readonly QueueDefinition<unknown>[] = [
  recordingQueue,
  practiceSessionQueue,
  messageQueue,
  inClassGradeQueue,
];
