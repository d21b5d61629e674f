import { sql } from 'drizzle-orm';
import {
  foreignKey,
  pgPolicy,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PgPolicy,
  type UniqueConstraintBuilder,
} from 'drizzle-orm/pg-core';
import { institutions } from './schema/institutions.js';

interface TenantRow {
  id: AnyPgColumn;
  institutionId: AnyPgColumn;
}

/** `institutionId` defaults to the transaction's institution, so inserts leave it out. */
export const tenantColumns = {
  id: uuid().primaryKey().defaultRandom(),
  institutionId: uuid()
    .notNull()
    .default(sql`current_institution_id()`)
    .references(() => institutions.id),
};

/** Row-level security: only rows of the transaction's institution can be read or written. */
export function isolateTenant(): PgPolicy {
  return pgPolicy('tenant_isolation', {
    // The subquery is evaluated once per statement instead of once per row.
    using: sql`institution_id = (select current_institution_id())`,
  });
}

/** The key that `referenceTenantRow` points to. */
export function declareTenantKey(table: TenantRow): UniqueConstraintBuilder {
  return unique().on(table.id, table.institutionId);
}

/** Foreign key checks bypass row-level security, so the key includes the institution. */
export function referenceTenantRow(
  table: TenantRow,
  column: AnyPgColumn,
  target: TenantRow,
): ForeignKeyBuilder {
  return foreignKey({
    columns: [column, table.institutionId],
    foreignColumns: [target.id, target.institutionId],
  });
}
