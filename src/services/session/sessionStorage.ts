import { randomUUID } from 'expo-crypto';

import type { Tokens } from '../../api/TokenManager';
import type { Schemas } from '../../api/types';
import type { LockRecord } from '../appLock/AppLock';
import { getUserDirectory, TEMPORARY_DIRECTORY } from '../filePaths';
import type { PlatformServices, SecureStore } from '../platformServices';
import { getQueueKeyPrefix } from '../queues/QueueRegistry';
import { createStoredValue, removeStorageKeys, type StoredValue } from '../storedValue';

export interface DeviceRecord {
  /** Stable for the lifetime of the installation. */
  deviceId: string;
  /** The users who are signed in on this device. */
  accounts: Schemas['CurrentUser'][];
  activeUserId: string | null;
  lastInstitutionCode: string | null;
  /** The user whose session the server ended, until an account is activated. */
  expiredUser: Schemas['CurrentUser'] | null;
}

export const storedDeviceRecord = createStoredValue<DeviceRecord>({ key: 'device', version: 1 });

export async function loadDeviceRecord(): Promise<DeviceRecord> {
  const storedRecord = await storedDeviceRecord.read();
  if (storedRecord) return storedRecord;

  const record: DeviceRecord = {
    deviceId: randomUUID(),
    accounts: [],
    activeUserId: null,
    lastInstitutionCode: null,
    expiredUser: null,
  };
  await storedDeviceRecord.write(record);
  return record;
}

/** AsyncStorage values under such a key are removed when the user signs out. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user.${userId}.${name}`;
}

export function getDownloadDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/downloads`;
}

export function getStoredTokens(storage: SecureStore, userId: string): StoredValue<Tokens> {
  return createStoredValue({ key: getUserStorageKey(userId, 'tokens'), version: 1, storage });
}

export function getStoredLock(storage: SecureStore, userId: string): StoredValue<LockRecord> {
  return createStoredValue({ key: getUserStorageKey(userId, 'appLock'), version: 1, storage });
}

/** Removes the user's tokens, lock, cache, downloads and notifications. Unsent entries remain. */
export async function removeUserData(platform: PlatformServices, userId: string): Promise<void> {
  await Promise.all([
    getStoredTokens(platform.secureStore, userId).remove(),
    getStoredLock(platform.secureStore, userId).remove(),
    removeStorageKeys(getUserStorageKey(userId, '')),
    platform.notifications.dismissForUser(userId),
    platform.files.deleteDirectory(getDownloadDirectory(userId)),
    platform.files.deleteDirectory(`${TEMPORARY_DIRECTORY}/${getDownloadDirectory(userId)}`),
  ]);
}

export async function removeUnsentEntries(
  platform: PlatformServices,
  userId: string,
): Promise<void> {
  await removeStorageKeys(getQueueKeyPrefix(userId));
  await platform.files.deleteDirectory(getUserDirectory(userId));
}
