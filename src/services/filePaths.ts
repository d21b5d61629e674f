import { randomUUID } from 'expo-crypto';

/** Holds new recordings, picked documents and exports. It is emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** Returns the extension of `path` with its dot, or an empty string if it has none. */
export function getFileExtension(path: string): string {
  return /\.[A-Za-z0-9]+$/.exec(path)?.[0] ?? '';
}

/** Returns a unique path that ends in `fileName`, with reserved characters replaced by hyphens. */
export function createTemporaryPath(fileName: string): string {
  const safeFileName = fileName.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '-');
  return `${TEMPORARY_DIRECTORY}/${randomUUID()}/${safeFileName}`;
}
