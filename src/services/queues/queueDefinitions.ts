import type { QueueDefinition } from './QueueRegistry';

/** Every queue listed here starts when a user's session is activated. */
export const queueDefinitions: readonly QueueDefinition<unknown>[] = [];
