import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { declareTenantKey, isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { classes, students } from './classes.js';
import { users } from './users.js';

export const threadKindEnum = pgEnum('thread_kind', ['direct', 'group']);

/** A direct thread has `teacherId` and `familyUserId`. A group thread has `classId`. */
export const threads = pgTable(
  'threads',
  {
    ...tenantColumns,
    kind: threadKindEnum().notNull(),
    classId: uuid().unique(),
    teacherId: uuid(),
    /** The student's own account, or one of their parents. */
    familyUserId: uuid(),
    /** The student whom a direct thread is about. Null once `familyUserId` is deleted. */
    studentId: uuid(),
    lastSequence: integer().notNull().default(0),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    referenceTenantRow(table, table.classId, classes).onDelete('cascade'),
    referenceTenantRow(table, table.teacherId, users),
    referenceTenantRow(table, table.familyUserId, users),
    referenceTenantRow(table, table.studentId, students),
    unique('threads_members_unique').on(table.familyUserId, table.teacherId, table.studentId),
    index().on(table.teacherId),
    check(
      'threads_kind_columns',
      sql`case ${table.kind}
        when 'direct' then ${table.classId} is null and num_nulls(${table.teacherId}, ${table.familyUserId}) = 0
        else ${table.classId} is not null and num_nulls(${table.teacherId}, ${table.familyUserId}) = 2
      end`,
    ),
  ],
);

export const messages = pgTable(
  'messages',
  {
    ...tenantColumns,
    threadId: uuid().notNull(),
    /** Counts from 1 within the thread, without gaps. */
    sequence: integer().notNull(),
    senderId: uuid().notNull(),
    /** The sender's idempotency key. The copies of one announcement share it. */
    clientId: uuid().notNull(),
    body: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.threadId, threads).onDelete('cascade'),
    referenceTenantRow(table, table.senderId, users),
    unique().on(table.threadId, table.sequence),
    unique().on(table.clientId, table.senderId, table.threadId),
    index().on(table.senderId, table.createdAt),
  ],
);

/** One user's position in one thread. A row grants no access. */
export const threadReadStates = pgTable(
  'thread_read_states',
  {
    ...tenantColumns,
    threadId: uuid().notNull(),
    userId: uuid().notNull(),
    readSequence: integer().notNull().default(0),
    /** Excludes announcements that were posted before the user joined the class. */
    unreadCount: integer().notNull().default(0),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.threadId, threads).onDelete('cascade'),
    referenceTenantRow(table, table.userId, users),
    unique().on(table.threadId, table.userId),
    index().on(table.userId, table.unreadCount),
  ],
);
