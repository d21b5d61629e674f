import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../../api/client';
import type { FileTransfers } from '../../api/FileTransfers';
import type { FileStore } from '../platformServices';
import type { SocketService } from '../SocketService';
import { createStore, type ReadonlyStore } from '../store';
import { PersistentQueue, type QueueEntry } from './PersistentQueue';

/** The services of the user who owns the queue. */
export interface QueueContext {
  userId: string;
  client: ApiClient;
  transfers: FileTransfers;
  socket: SocketService;
  files: FileStore;
  queryClient: QueryClient;
  /** Marks every query stale and refetches the mounted ones. Throttled. */
  invalidateQueries: () => void;
}

export interface QueueDefinition<Payload> {
  /** Part of the storage keys, so it must never change. */
  name: string;
  /** Version of the `Payload` format. Entries of another version stay stored but are not loaded. */
  version: number;
  /** Delays each new entry, so that the user can discard it. A relaunch ends the delay. */
  sendDelayMs?: number;
  /** `false` skips the invalidation of all queries that follows a successful send. */
  invalidate?: boolean;
  /** A retryable `ApiError` keeps the entry pending. Any other rejection marks it as failed. */
  sendEntry(entry: QueueEntry<Payload>, context: QueueContext): Promise<unknown>;
  /** Frees what the entry owns, such as a file, after it was sent or discarded. */
  releaseEntry?(entry: QueueEntry<Payload>, context: QueueContext): Promise<void>;
}

/** Outside the user's key prefix, because sign-out keeps unsent entries. */
export function getQueueKeyPrefix(userId: string): string {
  return `queue.${userId}.`;
}

function createQueue<Payload>(definition: QueueDefinition<Payload>, context: QueueContext) {
  return new PersistentQueue<Payload>({
    keyPrefix: `${getQueueKeyPrefix(context.userId)}${definition.name}.`,
    version: definition.version,
    sendDelayMs: definition.sendDelayMs,
    async sendEntry(entry) {
      await definition.sendEntry(entry, context);
      if (definition.invalidate !== false) context.invalidateQueries();
    },
    releaseEntry: async (entry) => definition.releaseEntry?.(entry, context),
  });
}

/** One user's instance of every queue. */
export class QueueRegistry {
  private readonly countStore = createStore(0);
  /** The number of entries in all queues, including failed ones. */
  readonly unsentCount: ReadonlyStore<number> = this.countStore;
  private readonly queuesByName = new Map<string, PersistentQueue<unknown>>();

  constructor(definitions: readonly QueueDefinition<unknown>[], context: QueueContext) {
    for (const definition of definitions) {
      const queue = createQueue(definition, context);
      queue.entries.subscribe(() => this.updateUnsentCount());
      this.queuesByName.set(definition.name, queue);
    }
  }

  getQueue<Payload>({ name }: QueueDefinition<Payload>): PersistentQueue<Payload> {
    const queue = this.queuesByName.get(name);
    if (!queue) throw new Error(`Queue "${name}" is missing from queueDefinitions`);
    return queue as PersistentQueue<Payload>;
  }

  async restore(): Promise<void> {
    await Promise.all(this.queues.map((queue) => queue.restore()));
  }

  resume(): void {
    this.queues.forEach((queue) => queue.resume());
  }

  dispose(): void {
    this.queues.forEach((queue) => queue.dispose());
  }

  private get queues(): PersistentQueue<unknown>[] {
    return [...this.queuesByName.values()];
  }

  private updateUnsentCount(): void {
    this.countStore.setState(this.queues.flatMap((queue) => queue.entries.getState()).length);
  }
}
