import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { students } from './classes.js';
import { roleEnum, users } from './users.js';

export const registrationPins = pgTable(
  'registration_pins',
  {
    ...tenantColumns,
    role: roleEnum().notNull(),
    /** The holder of a student or parent PIN. */
    studentId: uuid(),
    /** The holder of a teacher or admin PIN. */
    userId: uuid(),
    pinHash: text().notNull(),
    /** Of the name printed on the slip, so that a later rename does not invalidate the slip. */
    nameHash: text().notNull(),
    nameFailureCount: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    usedAt: timestamptz(),
    usedByUserId: uuid(),
    revokedAt: timestamptz(),
    /** Set when failures against the name revoke the PIN. */
    lockedAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students).onDelete('cascade'),
    referenceTenantRow(table, table.userId, users).onDelete('cascade'),
    referenceTenantRow(table, table.usedByUserId, users),
    unique().on(table.pinHash, table.institutionId),
    index().on(table.nameHash),
    index().on(table.studentId),
    index()
      .on(table.userId)
      .where(sql`user_id is not null`),
    index('registration_pins_active_index')
      .on(table.institutionId, table.studentId, table.expiresAt)
      .where(sql`used_at is null and revoked_at is null and locked_at is null`),
    index('registration_pins_locked_index')
      .on(table.institutionId)
      .where(sql`locked_at is not null and revoked_at is null`),
    check(
      'registration_pins_holder',
      sql`num_nonnulls(student_id, user_id) = 1 and (student_id is not null) = (role in ('student', 'parent'))`,
    ),
  ],
);

/** One row per refused registration PIN. */
export const pinFailures = pgTable(
  'pin_failures',
  {
    ...tenantColumns,
    deviceId: text().notNull(),
    /** Counts the device's failures from 1. */
    sequenceNumber: integer().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    unique().on(table.deviceId, table.institutionId, table.sequenceNumber),
    index().on(table.institutionId, table.createdAt),
  ],
);

/** A reset PIN, kept afterwards as the record of who issued it. */
export const passwordResets = pgTable(
  'password_resets',
  {
    ...tenantColumns,
    userId: uuid().notNull(),
    /** Null if the operator's command issued it. */
    issuerId: uuid(),
    pinHash: text().notNull(),
    failureCount: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    usedAt: timestamptz(),
    /** Null only on the user's latest reset. */
    revokedAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.userId, users),
    referenceTenantRow(table, table.issuerId, users),
    index().on(table.userId, table.createdAt),
  ],
);

/** The only table without an institution: a setup code exists before its institution does. */
export const setupCodes = pgTable('setup_codes', {
  codeHash: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
  /** The code of the institution that was created with it. Null while unused. */
  institutionCode: text(),
});
