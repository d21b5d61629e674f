import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { materials } from '../../db/schema/materials.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { createLineSchema } from '../../utils/textSchemas.js';
import { deleteStoredFiles, storeFile } from '../files/storedFiles.js';
import { publishAttachedMaterialChange } from './attachments.js';
import type { MaterialFile } from './inspectMaterialFile.js';
import { materialCategorySchema } from './readMaterials.js';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 20_000;

export const materialFieldsSchema = z.object({
  category: materialCategorySchema,
  title: createLineSchema(MAX_TITLE_LENGTH),
  // A multipart form sends line breaks as CRLF.
  body: z
    .string()
    .overwrite((text) => text.replaceAll('\r\n', '\n').trim())
    .max(MAX_BODY_LENGTH)
    .optional(),
});

export const materialChangesSchema = materialFieldsSchema.extend({
  /** Without it the material keeps its file. */
  removeFile: z.boolean().optional(),
});

type Material = typeof materials.$inferSelect;
type FileColumns = Pick<Material, 'fileId' | 'durationMs'>;

async function lockMaterial({ db }: CallerContext, materialId: string): Promise<Material[]> {
  return db.select().from(materials).where(eq(materials.id, materialId)).for('update');
}

/** Creates or updates the material. Without `fileColumns` an existing file is kept. */
async function upsertMaterial(
  context: CallerContext,
  materialId: string,
  { category, title, body }: z.infer<typeof materialFieldsSchema>,
  fileColumns?: FileColumns,
): Promise<void> {
  const { db, caller, now } = context;
  const columns = { category, title, body: body || null, ...fileColumns };
  await db
    .insert(materials)
    .values({ ...columns, id: materialId, createdByUserId: caller.userId, createdAt: now })
    .onConflictDoNothing({ target: materials.id });

  // No row is visible if `materialId` belongs to another institution.
  const { fileId: previousFileId } = requireRow(await lockMaterial(context, materialId));
  const fileId = fileColumns ? fileColumns.fileId : previousFileId;
  if (!body && !fileId) throw new ApiError('materialEmpty');

  await db.update(materials).set(columns).where(eq(materials.id, materialId));
  if (previousFileId && previousFileId !== fileId)
    await deleteStoredFiles(context, [previousFileId]);
  await publishAttachedMaterialChange(context, materialId);
}

/** The phone chooses `materialId`, so a retry creates no second material. */
export function saveMaterial(
  context: CallerContext,
  materialId: string,
  { removeFile, ...fields }: z.infer<typeof materialChangesSchema>,
): Promise<void> {
  const fileColumns = removeFile ? { fileId: null, durationMs: null } : undefined;
  return upsertMaterial(context, materialId, fields, fileColumns);
}

export async function saveMaterialWithFile(
  context: CallerContext,
  materialId: string,
  fields: z.infer<typeof materialFieldsSchema>,
  { temporaryPath, extension, durationMs }: MaterialFile,
): Promise<void> {
  const file = await storeFile(context, temporaryPath, extension);
  await upsertMaterial(context, materialId, fields, { fileId: file.id, durationMs });
}

export async function deleteMaterial(context: CallerContext, materialId: string): Promise<void> {
  const { fileId } = requireRow(await lockMaterial(context, materialId));
  await publishAttachedMaterialChange(context, materialId);
  await context.db.delete(materials).where(eq(materials.id, materialId));
  if (fileId) await deleteStoredFiles(context, [fileId]);
}
