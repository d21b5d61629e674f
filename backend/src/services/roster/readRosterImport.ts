import { and, eq, gte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { rosterImports, rosterPreviewRows, rosterSourceEnum } from '../../db/schema/rosters.js';
import { requireRow } from '../../db/sqlHelpers.js';
import {
  offsetPageQuerySchema,
  toOffsetPage,
  toOffsetPageParameters,
  type Page,
} from '../../utils/paging.js';
import {
  importResultSchema,
  previewCountsSchema,
  previewSectionSchema,
  type PreviewRow,
} from './importSchemas.js';

export const rosterImportSchema = z
  .object({
    id: z.uuid(),
    source: z.enum(rosterSourceEnum.enumValues),
    revision: z.string(),
    counts: previewCountsSchema,
    result: z.union([importResultSchema, z.null()]).describe('Null until applied'),
  })
  .meta({ id: 'RosterImport' });

export const previewRowQuerySchema = offsetPageQuerySchema.extend({
  section: previewSectionSchema,
});

export type RosterImport = z.infer<typeof rosterImportSchema>;

const rosterImportQuery = prepareQuery('rosterImport', (db) =>
  db
    .select({
      id: rosterImports.id,
      source: rosterImports.source,
      revision: rosterImports.revision,
      counts: rosterImports.counts,
      result: rosterImports.result,
    })
    .from(rosterImports)
    .where(eq(rosterImports.id, sql.placeholder('rosterImportId'))),
);

const previewRowsQuery = prepareQuery('rosterPreviewRows', (db) =>
  db
    .select({ content: rosterPreviewRows.content })
    .from(rosterPreviewRows)
    .where(
      and(
        eq(rosterPreviewRows.rosterImportId, sql.placeholder('rosterImportId')),
        eq(rosterPreviewRows.section, sql.placeholder('section')),
        gte(rosterPreviewRows.rowIndex, sql.placeholder('offset')),
      ),
    )
    .orderBy(rosterPreviewRows.rowIndex)
    .limit(sql.placeholder('rowLimit')),
);

export async function getRosterImport(
  { db }: TenantContext,
  rosterImportId: string,
): Promise<RosterImport> {
  return requireRow(await rosterImportQuery(db).execute({ rosterImportId }));
}

export async function listPreviewRows(
  context: TenantContext,
  rosterImportId: string,
  query: z.infer<typeof previewRowQuerySchema>,
): Promise<Page<PreviewRow>> {
  await getRosterImport(context, rosterImportId);
  const rows = await previewRowsQuery(context.db).execute({
    ...query,
    rosterImportId,
    ...toOffsetPageParameters(query),
  });
  return toOffsetPage(
    rows.map(({ content }) => content),
    query,
  );
}
