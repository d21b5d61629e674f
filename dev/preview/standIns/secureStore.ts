import type { SecureStore } from '../../../src/services/platformServices';

// Applies expo-secure-store's key rule, so that an invalid key fails in the preview too.
function getStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key "${key}"`);
  return `secureStore:${key}`;
}

export const secureStore: SecureStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(getStorageKey(key))),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(getStorageKey(key), value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(getStorageKey(key))),
};
