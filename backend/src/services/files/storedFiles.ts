import { stat } from 'node:fs/promises';
import { z } from 'zod';
import type { Dependencies, TenantContext } from '../../context.js';
import { fileExtensionEnum, storedFiles, type FileExtension } from '../../db/schema/storedFiles.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { runInInstitution } from '../../db/transaction.js';
import type { Download } from '../../storage/fileStorage.js';

/** A file's content never changes, so the app caches it as `id.extension`. */
export const storedFileSchema = z
  .object({ id: z.uuid(), extension: z.enum(fileExtensionEnum.enumValues), byteCount: z.int() })
  .meta({ id: 'StoredFile' });

export type StoredFile = z.infer<typeof storedFileSchema>;

export const storedFileColumns = {
  id: storedFiles.id,
  extension: storedFiles.extension,
  byteCount: storedFiles.byteCount,
};

function getFileName({ id, extension }: StoredFile): string {
  return `${id}.${extension}`;
}

/** Moves a temporary file into storage. It is deleted again if the transaction rolls back. */
export async function storeFile(
  context: TenantContext,
  temporaryPath: string,
  extension: FileExtension,
): Promise<StoredFile> {
  const { storage } = context.dependencies;
  const { size: byteCount } = await stat(temporaryPath);
  const file = requireRow(
    await context.db
      .insert(storedFiles)
      .values({ extension, byteCount })
      .returning(storedFileColumns),
  );
  context.afterRollback(() => storage.deleteFile(context.institutionId, getFileName(file)));
  await storage.saveFile(context.institutionId, getFileName(file), temporaryPath);
  return file;
}

/** Deletes the rows now and the files after commit. Remove the referencing rows first. */
export async function deleteStoredFiles(context: TenantContext, fileIds: string[]): Promise<void> {
  const { storage } = context.dependencies;
  const files = await context.db
    .delete(storedFiles)
    .where(isAnyId(storedFiles.id, fileIds))
    .returning(storedFileColumns);
  for (const file of files) {
    context.afterCommit(() => storage.deleteFile(context.institutionId, getFileName(file)));
  }
}

export function getStoredFilePath(context: TenantContext, file: StoredFile): string {
  return context.dependencies.storage.getFilePath(context.institutionId, getFileName(file));
}

export function toDownload(context: TenantContext, file: StoredFile): Download {
  return { fileName: getFileName(file), path: getStoredFilePath(context, file) };
}

/** Removes files that a crashed process left behind. */
export async function deleteOrphanFiles(
  dependencies: Dependencies,
  institutionId: string,
): Promise<void> {
  const files = await runInInstitution(dependencies, institutionId, ({ db }) =>
    db.select(storedFileColumns).from(storedFiles),
  );
  await dependencies.storage.deleteOrphanFiles(institutionId, new Set(files.map(getFileName)));
}
