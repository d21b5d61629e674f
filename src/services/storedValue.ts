import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStore } from './platformServices';

export interface StoredValue<Value> {
  /** Resolves to null if the value is missing, corrupt or stored under another version. */
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

interface StoredValueOptions {
  key: string;
  /** Increase it when the format of the value changes incompatibly. */
  version: number;
  /** Defaults to AsyncStorage. */
  storage?: SecureStore;
}

function parseValue<Value>(text: string, expectedVersion: number): Value | null {
  try {
    const { version, value } = JSON.parse(text) as { version: number; value: Value };
    return version === expectedVersion ? value : null;
  } catch {
    return null;
  }
}

/** A JSON value that is stored together with the version of its format. */
export function createStoredValue<Value>({
  key,
  version,
  storage = AsyncStorage,
}: StoredValueOptions): StoredValue<Value> {
  return {
    async read() {
      const text = await storage.getItem(key);
      return text === null ? null : parseValue<Value>(text, version);
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version, value })),
    remove: () => storage.removeItem(key),
  };
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeStorageKeys(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(prefix));
}
