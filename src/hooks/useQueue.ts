import { useUserServices } from '../context/SessionContext';
import type { PersistentQueue, QueueEntry } from '../services/queues/PersistentQueue';
import type { QueueDefinition } from '../services/queues/QueueRegistry';
import { useStore } from './useStore';

/** The active user's instance of a queue. */
export function useQueue<Payload>(definition: QueueDefinition<Payload>): PersistentQueue<Payload> {
  return useUserServices().queues.getQueue(definition);
}

/** The queue's unsent entries, oldest first. */
export function useQueueEntries<Payload>(
  definition: QueueDefinition<Payload>,
): readonly QueueEntry<Payload>[] {
  return useStore(useQueue(definition).entries);
}
