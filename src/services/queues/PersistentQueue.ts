import { randomUUID } from 'expo-crypto';

import { ApiError } from '../../api/ApiError';
import { Backoff } from '../Backoff';
import { createStore, type ReadonlyStore } from '../store';
import { createStoredValue, listStorageKeys, type StoredValue } from '../storedValue';

export interface QueueEntry<Payload> {
  /** A UUID. Send it as the idempotency key, because an entry can be sent more than once. */
  clientId: string;
  /** Position in the sending order. */
  sequence: number;
  createdAt: string;
  payload: Payload;
  /** `delayed` lasts for the queue's `sendDelayMs`. It is stored as `pending`. */
  status: 'delayed' | 'pending' | 'sending' | 'failed';
  /** The permanent refusal, if `status` is `failed`. */
  error: Pick<ApiError, 'code' | 'details'> | null;
}

interface PersistentQueueOptions<Payload> {
  keyPrefix: string;
  version: number;
  sendDelayMs?: number;
  sendEntry: (entry: QueueEntry<Payload>) => Promise<void>;
  releaseEntry: (entry: QueueEntry<Payload>) => Promise<void>;
}

export const MAX_RETRY_DELAY_MS = 2 * 60_000;

/** Returns the error if it is permanent. After a forced sign-out an entry stays pending. */
function getRefusal(error: unknown): QueueEntry<unknown>['error'] {
  if (!(error instanceof ApiError)) return { code: 'unknownError', details: undefined };
  if (error.isRetryable || error.code === 'unauthenticated') return null;
  return { code: error.code, details: error.details };
}

/**
 * Sends stored entries in order, one at a time. Each entry has a storage key of its own, so no
 * write can overwrite another entry.
 */
export class PersistentQueue<Payload> {
  private readonly entryStore = createStore<readonly QueueEntry<Payload>[]>([]);
  readonly entries: ReadonlyStore<readonly QueueEntry<Payload>[]> = this.entryStore;
  private readonly backoff = new Backoff(MAX_RETRY_DELAY_MS);
  private readonly delayTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private lastSequence = 0;
  private isSending = false;
  private isDisposed = false;

  constructor(private readonly options: PersistentQueueOptions<Payload>) {}

  /** Loads the stored entries. It must resolve before any other method is called. */
  async restore(): Promise<void> {
    const { keyPrefix } = this.options;
    const keys = await listStorageKeys(keyPrefix);
    const storedEntries = await Promise.all(
      keys.map((key) => this.getStoredEntry(key.slice(keyPrefix.length)).read()),
    );
    const entries = storedEntries.filter((entry) => entry !== null);
    this.lastSequence = Math.max(0, ...entries.map((entry) => entry.sequence));
    this.setEntries(entries);
  }

  /** Resolves once the entry is stored, and rejects if it cannot be stored. */
  async enqueue(payload: Payload, clientId: string = randomUUID()): Promise<QueueEntry<Payload>> {
    this.lastSequence += 1;
    const entry: QueueEntry<Payload> = {
      clientId,
      sequence: this.lastSequence,
      createdAt: new Date().toISOString(),
      payload,
      status: 'pending',
      error: null,
    };
    const { sendDelayMs } = this.options;
    await this.getStoredEntry(clientId).write(entry);
    if (sendDelayMs) this.delayEntry(entry, sendDelayMs);
    else this.submitEntry(entry);
    return entry;
  }

  /** Sends the pending entries now, without waiting for a scheduled retry. */
  resume(): void {
    this.backoff.reset();
    void this.sendPendingEntries();
  }

  async retryEntry(clientId: string): Promise<void> {
    const entry = this.findEntry(clientId);
    if (entry?.status === 'failed') {
      await this.saveEntry({ ...entry, status: 'pending', error: null });
    }
    this.resume();
  }

  /** Removes the entry. A request that is already in flight can still reach the server. */
  async discardEntry(clientId: string): Promise<void> {
    const entry = this.findEntry(clientId);
    if (!entry) return;
    this.clearDelay(clientId);
    await this.getStoredEntry(clientId).remove();
    this.setEntries(this.getOtherEntries(clientId));
    await this.options.releaseEntry(entry);
  }

  /** Stops sending. `enqueue` still stores, for a screen that reports its work as it unmounts. */
  dispose(): void {
    this.isDisposed = true;
    this.backoff.reset();
    this.delayTimers.forEach((timer) => clearTimeout(timer));
  }

  private submitEntry(entry: QueueEntry<Payload>): void {
    this.clearDelay(entry.clientId);
    this.putEntry(entry);
    this.resume();
  }

  private delayEntry(entry: QueueEntry<Payload>, delayMs: number): void {
    this.putEntry({ ...entry, status: 'delayed' });
    this.delayTimers.set(
      entry.clientId,
      setTimeout(() => this.submitEntry(entry), delayMs),
    );
  }

  private clearDelay(clientId: string): void {
    clearTimeout(this.delayTimers.get(clientId));
    this.delayTimers.delete(clientId);
  }

  private async sendPendingEntries(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    try {
      while (!this.isDisposed) {
        const entry = this.entryStore.getState().find(({ status }) => status === 'pending');
        if (!entry) break;
        await this.sendEntry(entry);
        this.backoff.reset();
      }
    } catch {
      if (!this.isDisposed) this.backoff.scheduleRetry(() => void this.sendPendingEntries());
    } finally {
      this.isSending = false;
    }
  }

  /** Rejects, with the entry pending again, after a retryable failure or a storage failure. */
  private async sendEntry(entry: QueueEntry<Payload>): Promise<void> {
    this.putEntry({ ...entry, status: 'sending' });
    try {
      const refusal = await this.attemptSend(entry);
      // After disposal a newer instance may own the stored entry, and sends it again.
      if (this.isDisposed || !this.findEntry(entry.clientId)) return;
      if (refusal) await this.saveEntry({ ...entry, status: 'failed', error: refusal });
      else await this.discardEntry(entry.clientId);
    } catch (error) {
      if (this.findEntry(entry.clientId)) this.putEntry(entry);
      throw error;
    }
  }

  private async attemptSend(entry: QueueEntry<Payload>): Promise<QueueEntry<Payload>['error']> {
    try {
      await this.options.sendEntry(entry);
      return null;
    } catch (error) {
      const refusal = getRefusal(error);
      if (!refusal) throw error;
      return refusal;
    }
  }

  private async saveEntry(entry: QueueEntry<Payload>): Promise<void> {
    await this.getStoredEntry(entry.clientId).write(entry);
    this.putEntry(entry);
  }

  private putEntry(entry: QueueEntry<Payload>): void {
    this.setEntries([...this.getOtherEntries(entry.clientId), entry]);
  }

  private setEntries(entries: QueueEntry<Payload>[]): void {
    this.entryStore.setState(entries.sort((first, second) => first.sequence - second.sequence));
  }

  private findEntry(clientId: string): QueueEntry<Payload> | undefined {
    return this.entryStore.getState().find((entry) => entry.clientId === clientId);
  }

  private getOtherEntries(clientId: string): QueueEntry<Payload>[] {
    return this.entryStore.getState().filter((entry) => entry.clientId !== clientId);
  }

  private getStoredEntry(clientId: string): StoredValue<QueueEntry<Payload>> {
    const { keyPrefix, version } = this.options;
    return createStoredValue({ key: keyPrefix + clientId, version });
  }
}
