import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { createStore, type ReadonlyStore } from '../store';
import type { StoredValue } from '../storedValue';

export const LOCK_PIN_LENGTH = 4;
export const MAX_LOCK_ATTEMPT_COUNT = 5;

export interface LockRecord {
  salt: string;
  pinHash: string;
  /** Wrong attempts since the last correct one. */
  failureCount: number;
}

interface AppLockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** At zero the PIN is refused, and only a sign-in with the password opens the account. */
  remainingAttemptCount: number;
}

/** Four digits cannot resist an offline search: the secure store and the attempt limit protect them. */
function hashPin(salt: string, pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

function deriveState(record: LockRecord | null, isLockRequested: boolean): AppLockState {
  const isEnabled = record !== null;
  const remainingAttemptCount = MAX_LOCK_ATTEMPT_COUNT - (record?.failureCount ?? 0);
  const isLocked = isEnabled && (isLockRequested || remainingAttemptCount === 0);
  return { isEnabled, isLocked, remainingAttemptCount };
}

/** One account's lock PIN on this device. */
export class AppLock {
  readonly state: ReadonlyStore<AppLockState>;
  private readonly stateStore;

  private constructor(
    private readonly storedRecord: StoredValue<LockRecord>,
    private record: LockRecord | null,
  ) {
    this.stateStore = createStore(deriveState(record, true));
    this.state = this.stateStore;
  }

  /** An account with a PIN starts locked. */
  static async restore(storedRecord: StoredValue<LockRecord>): Promise<AppLock> {
    return new AppLock(storedRecord, await storedRecord.read());
  }

  async setPin(pin: string): Promise<void> {
    const salt = randomUUID();
    await this.unlockWithRecord({ salt, pinHash: await hashPin(salt, pin), failureCount: 0 });
  }

  removePin(): Promise<void> {
    return this.unlockWithRecord(null);
  }

  /** Does nothing without a PIN. */
  lock(): void {
    this.publishState(true);
  }

  /** Unlocks and resolves to true if `pin` is correct and an attempt remains. */
  async verifyPin(pin: string): Promise<boolean> {
    const { record } = this;
    if (!record || record.failureCount >= MAX_LOCK_ATTEMPT_COUNT) return false;

    // The attempt is stored before the comparison, so that ending the process cannot undo it.
    this.record = { ...record, failureCount: record.failureCount + 1 };
    await this.storedRecord.write(this.record);

    const isCorrect = (await hashPin(record.salt, pin)) === record.pinHash;
    if (isCorrect) await this.unlockWithRecord({ ...record, failureCount: 0 });
    else this.publishState(this.stateStore.getState().isLocked);
    return isCorrect;
  }

  private async unlockWithRecord(record: LockRecord | null): Promise<void> {
    await (record ? this.storedRecord.write(record) : this.storedRecord.remove());
    this.record = record;
    this.publishState(false);
  }

  private publishState(isLockRequested: boolean): void {
    this.stateStore.setState(deriveState(this.record, isLockRequested));
  }
}
