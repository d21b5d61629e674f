import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { MATERIAL_CATEGORIES } from '../../catalog/starterMaterials.js';
import { timestamptz } from '../columns.js';
import { declareTenantKey, isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { planItems } from './plans.js';
import { storedFiles } from './storedFiles.js';
import { users } from './users.js';

export const materialCategoryEnum = pgEnum('material_category', MATERIAL_CATEGORIES);

export const materials = pgTable(
  'materials',
  {
    ...tenantColumns,
    category: materialCategoryEnum().notNull(),
    title: text().notNull(),
    body: text(),
    /** Without apostrophes, so that `kuran` finds `Kur'an`. */
    searchText: text().generatedAlwaysAs(
      sql`replace(fold_text(title || ' ' || coalesce(body, '')), '''', '')`,
    ),
    fileId: uuid().unique(),
    /** Set for an audio file. */
    durationMs: integer(),
    /** Null for a starter material. */
    createdByUserId: uuid(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    referenceTenantRow(table, table.fileId, storedFiles),
    referenceTenantRow(table, table.createdByUserId, users),
    index().on(table.institutionId, table.createdAt, table.id),
  ],
);

export const materialAttachments = pgTable(
  'material_attachments',
  { ...tenantColumns, planItemId: uuid().notNull(), materialId: uuid().notNull() },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.planItemId, planItems).onDelete('cascade'),
    referenceTenantRow(table, table.materialId, materials).onDelete('cascade'),
    unique().on(table.planItemId, table.materialId),
    index().on(table.materialId),
  ],
);
