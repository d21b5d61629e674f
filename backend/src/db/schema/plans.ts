import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AnalysisResult } from '../../analysis/analyzer.js';
import { PLAN_ITEM_KINDS, type PlanItemContent } from '../../catalog/planItemContent.js';
import { timestamptz } from '../columns.js';
import { declareTenantKey, isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { classes } from './classes.js';
import { storedFiles } from './storedFiles.js';
import { users } from './users.js';

export const planItemKindEnum = pgEnum('plan_item_kind', PLAN_ITEM_KINDS);
export const alignmentStatusEnum = pgEnum('alignment_status', [
  'pending',
  'matched',
  'mismatched',
  'failed',
]);

export const planItems = pgTable(
  'plan_items',
  {
    ...tenantColumns,
    grade: integer().notNull(),
    sortOrder: integer().notNull(),
    kind: planItemKindEnum().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    transliteration: text(),
    meaning: jsonb().$type<PlanItemContent['meaning']>(),
    surahNumber: integer(),
    firstVerse: integer(),
    lastVerse: integer(),
    prayerKey: text(),
    archivedAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    index().on(table.institutionId, table.grade, table.sortOrder),
  ],
);

/** Items of a class's grade that are switched off for that class. */
export const disabledPlanItems = pgTable(
  'disabled_plan_items',
  { ...tenantColumns, classId: uuid().notNull(), planItemId: uuid().notNull() },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.classId, classes).onDelete('cascade'),
    referenceTenantRow(table, table.planItemId, planItems).onDelete('cascade'),
    unique().on(table.classId, table.planItemId),
  ],
);

export const referenceRecordings = pgTable(
  'reference_recordings',
  {
    ...tenantColumns,
    planItemId: uuid().notNull().unique(),
    fileId: uuid().notNull().unique(),
    durationMs: integer().notNull(),
    /** The teacher who recorded it in the app. Null for an uploaded or imported file. */
    reciterUserId: uuid(),
    /** Set for computer-generated speech, which Practice labels as such. */
    isSynthetic: boolean().notNull().default(false),
    /** Set by the operator's import, which a later import may replace. */
    isImported: boolean().notNull().default(false),
    /** Changes with the file and the text, so that an earlier job's result is ignored. */
    alignmentRequestId: uuid().notNull().unique().defaultRandom(),
    alignmentStatus: alignmentStatusEnum().notNull().default('pending'),
    alignment: jsonb().$type<AnalysisResult>(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.planItemId, planItems),
    referenceTenantRow(table, table.fileId, storedFiles),
    referenceTenantRow(table, table.reciterUserId, users),
  ],
);
