import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { MATERIAL_CATEGORIES } from '../../catalog/starterMaterials.js';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { materials } from '../../db/schema/materials.js';
import { storedFiles } from '../../db/schema/storedFiles.js';
import { userNameUnlessDeleted, users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import type { Download } from '../../storage/fileStorage.js';
import {
  isBeforeCursor,
  timePageQuerySchema,
  toTimePage,
  toTimePageParameters,
  type Page,
} from '../../utils/paging.js';
import { searchTextSchema } from '../../utils/textSchemas.js';
import { storedFileColumns, storedFileSchema, toDownload } from '../files/storedFiles.js';

const EXCERPT_LENGTH = 160;

export const materialCategorySchema = z.enum(MATERIAL_CATEGORIES).meta({ id: 'MaterialCategory' });

const materialShape = {
  id: z.uuid(),
  category: materialCategorySchema,
  title: z.string(),
  file: z.union([storedFileSchema, z.null()]),
  /** Set for an audio file. */
  durationMs: z.int().nullable(),
};

export const materialSummarySchema = z
  .object({ ...materialShape, excerpt: z.string().nullable() })
  .meta({ id: 'MaterialSummary' });

export const materialDetailSchema = z
  .object({ ...materialShape, body: z.string().nullable(), authorName: z.string().nullable() })
  .meta({ id: 'MaterialDetail' });

export const materialQuerySchema = timePageQuerySchema.extend({
  category: materialCategorySchema.optional(),
  /** Every word must occur in the title or the body. */
  search: searchTextSchema,
});

export type MaterialSummary = z.infer<typeof materialSummarySchema>;

const materialColumns = {
  id: materials.id,
  category: materials.category,
  title: materials.title,
  file: storedFileColumns,
  durationMs: materials.durationMs,
};

export const materialSummaryColumns = {
  ...materialColumns,
  excerpt: sql<string | null>`split_part(left(${materials.body}, ${EXCERPT_LENGTH}), chr(10), 1)`,
};

const containsSearchWords = sql`not exists (
  select from string_to_table(replace(fold_text(${sql.placeholder('search')}), '''', ''), ' ') word
  where strpos(${materials.searchText}, word) = 0
)`;

const materialPageQuery = prepareQuery('materialPage', (db) =>
  db
    .select({ ...materialSummaryColumns, createdAt: materials.createdAt })
    .from(materials)
    .leftJoin(storedFiles, eq(storedFiles.id, materials.fileId))
    .where(
      and(
        isBeforeCursor(materials),
        sql`coalesce(${materials.category} = ${sql.placeholder('category')}, true)`,
        containsSearchWords,
      ),
    )
    .orderBy(desc(materials.createdAt), desc(materials.id))
    .limit(sql.placeholder('rowLimit')),
);

const materialQuery = prepareQuery('materialDetail', (db) =>
  db
    .select({
      ...materialColumns,
      body: materials.body,
      authorName: userNameUnlessDeleted,
    })
    .from(materials)
    .leftJoin(storedFiles, eq(storedFiles.id, materials.fileId))
    .leftJoin(users, eq(users.id, materials.createdByUserId))
    .where(eq(materials.id, sql.placeholder('materialId'))),
);

export async function listMaterials(
  { db }: CallerContext,
  query: z.infer<typeof materialQuerySchema>,
): Promise<Page<MaterialSummary>> {
  const { category = null, search } = query;
  const parameters = { ...toTimePageParameters(query), category, search };
  return toTimePage(await materialPageQuery(db).execute(parameters), query);
}

export async function getMaterial(
  { db }: CallerContext,
  materialId: string,
): Promise<z.infer<typeof materialDetailSchema>> {
  return requireRow(await materialQuery(db).execute({ materialId }));
}

export async function getMaterialDownload(
  context: CallerContext,
  materialId: string,
): Promise<Download> {
  const { file } = await getMaterial(context, materialId);
  if (!file) throw new ApiError('notFound');
  return toDownload(context, file);
}
