import { index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { students } from './classes.js';

export const pointSourceEnum = pgEnum('point_source', [
  'itemPassed',
  'recitationGraded',
  'mood',
  'deposit',
  'challenge',
]);

export type PointSource = (typeof pointSourceEnum.enumValues)[number];

/** Append-only: a reversal is a second entry with negative points. */
export const pointEntries = pgTable(
  'point_entries',
  {
    ...tenantColumns,
    studentId: uuid().notNull(),
    source: pointSourceEnum().notNull(),
    /** The id of the plan item, recitation, mood entry, deposit or challenge. */
    sourceId: uuid().notNull(),
    points: integer().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    index().on(table.studentId, table.sourceId),
    index('point_entries_history_index').on(
      table.studentId,
      table.createdAt,
      table.id,
      table.institutionId,
      table.source,
      table.points,
    ),
  ],
);
