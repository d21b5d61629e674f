import { sql } from 'drizzle-orm';
import { pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';

export const institutions = pgTable(
  'institutions',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    code: text().notNull().unique(),
    timeZone: text().notNull().default('Europe/Istanbul'),
    createdAt: timestamptz().notNull(),
  },
  () => [pgPolicy('tenant_isolation', { using: sql`id = current_institution_id()` })],
);
