import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { declareTenantKey, isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';

export const roleEnum = pgEnum('user_role', ['student', 'teacher', 'parent', 'admin']);
export const languageEnum = pgEnum('user_language', ['tr', 'en']);
export const notificationCategoryEnum = pgEnum('notification_category', [
  'message',
  'announcement',
  'grade',
  'deposit',
  'radar',
  'security',
]);

export type Role = (typeof roleEnum.enumValues)[number];
export type Language = (typeof languageEnum.enumValues)[number];
export type NotificationCategory = (typeof notificationCategoryEnum.enumValues)[number];

/** A condition on `users`. A query that includes it can use `users_current_staff_index`. */
export const isCurrentStaff = sql`role in ('teacher', 'admin') and deleted_at is null`;

/**
 * Staff have a row, without credentials, from the moment an admin adds them. A deleted account
 * keeps a row without name or credentials, which its messages and grades still reference.
 */
export const users = pgTable(
  'users',
  {
    ...tenantColumns,
    role: roleEnum().notNull(),
    displayName: text().notNull(),
    username: text(),
    /** `foldText(username)`. */
    usernameKey: text(),
    passwordHash: text(),
    language: languageEnum().notNull().default('tr'),
    mutedCategories: notificationCategoryEnum().array().notNull().default([]),
    createdAt: timestamptz().notNull(),
    registeredAt: timestamptz(),
    deletedAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    unique('users_username_unique').on(table.institutionId, table.usernameKey),
    // Row-level security keeps a comparison of enums out of index conditions, but not predicates.
    index('users_current_staff_index')
      .on(
        table.institutionId,
        sql`display_name collate "tr-x-icu"`,
        table.id,
        table.role,
        table.registeredAt,
      )
      .where(isCurrentStaff),
  ],
);

/** The name of a row of `users`. Null for a deleted account. */
export const userNameUnlessDeleted = sql<string | null>`nullif(${users.displayName}, '')`;

export const sessions = pgTable(
  'sessions',
  {
    ...tenantColumns,
    userId: uuid().notNull(),
    refreshTokenHash: text().notNull(),
    previousRefreshTokenHash: text(),
    /** Identifies the phone to the `PushGateway`. It is deleted with the session. */
    deviceToken: text(),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.userId, users),
    index().on(table.userId),
  ],
);
