import { mkdirSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './fileStorage.js';

/** A younger file may belong to an upload or a transaction that is still in progress. */
const ORPHAN_MIN_AGE_MS = 60 * 60_000;

async function flushToDisk(filePath: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(filePath, flags);
  await handle.sync().finally(() => handle.close());
}

async function deleteStaleFiles(
  directory: string,
  excludedFileNames: ReadonlySet<string> = new Set(),
): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    if (excludedFileNames.has(fileName)) continue;
    const filePath = path.join(directory, fileName);
    // Another process may have moved or deleted the file since `readdir`.
    const stats = await stat(filePath).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > ORPHAN_MIN_AGE_MS) {
      await rm(filePath, { force: true });
    }
  }
}

export function createDiskStorage(storageDirectory: string): FileStorage {
  const temporaryDirectory = path.resolve(storageDirectory, 'tmp');
  mkdirSync(temporaryDirectory, { recursive: true, mode: 0o700 });

  const getFilePath = (institutionId: string, fileName: string): string =>
    path.resolve(storageDirectory, institutionId, fileName);

  return {
    temporaryDirectory,
    getFilePath,

    async saveFile(institutionId, fileName, temporaryPath) {
      const directory = path.resolve(storageDirectory, institutionId);
      await mkdir(directory, { recursive: true });
      await flushToDisk(temporaryPath, 'r+');
      await rename(temporaryPath, getFilePath(institutionId, fileName));
      // Windows cannot flush a directory.
      if (process.platform !== 'win32') await flushToDisk(directory, 'r');
    },

    deleteFile: (institutionId, fileName) =>
      rm(getFilePath(institutionId, fileName), { force: true }),

    async deleteOrphanFiles(institutionId, knownFileNames) {
      await deleteStaleFiles(temporaryDirectory);
      await deleteStaleFiles(path.resolve(storageDirectory, institutionId), knownFileNames);
    },
  };
}
