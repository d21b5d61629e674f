import { date, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { students } from './classes.js';
import { planItems } from './plans.js';
import { users } from './users.js';

export const coStudies = pgTable(
  'co_studies',
  {
    ...tenantColumns,
    parentUserId: uuid().notNull(),
    studentId: uuid().notNull(),
    planItemId: uuid().notNull(),
    minutes: integer().notNull(),
    date: date().notNull(),
    createdAt: timestamptz().notNull(),
    voidedAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.parentUserId, users),
    referenceTenantRow(table, table.studentId, students),
    referenceTenantRow(table, table.planItemId, planItems),
    index('co_studies_totals_index').on(
      table.studentId,
      table.date,
      table.institutionId,
      table.voidedAt,
      table.minutes,
    ),
    index().on(table.planItemId),
    index().on(table.studentId, table.createdAt, table.id),
  ],
);
