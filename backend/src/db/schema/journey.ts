import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { students } from './classes.js';
import { users } from './users.js';

export const moodEnum = pgEnum('mood', ['great', 'good', 'okay', 'sad', 'upset']);
export const virtueEnum = pgEnum('virtue', [
  'honesty',
  'kindness',
  'respect',
  'diligence',
  'generosity',
  'patience',
]);

export const moodEntries = pgTable(
  'mood_entries',
  {
    ...tenantColumns,
    studentId: uuid().notNull(),
    date: date().notNull(),
    mood: moodEnum().notNull(),
    note: text(),
    /** The class's `moodVisibleToParents` when the mood was logged. */
    isSharedWithParents: boolean().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    unique().on(table.studentId, table.date),
  ],
);

export const goals = pgTable(
  'goals',
  {
    ...tenantColumns,
    studentId: uuid().notNull(),
    title: text().notNull(),
    targetDate: date(),
    completedAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    index().on(table.studentId),
  ],
);

export const characterDeposits = pgTable(
  'character_deposits',
  {
    ...tenantColumns,
    studentId: uuid().notNull(),
    teacherId: uuid().notNull(),
    virtue: virtueEnum().notNull(),
    points: integer().notNull(),
    note: text(),
    createdAt: timestamptz().notNull(),
    voidedAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    referenceTenantRow(table, table.teacherId, users),
    index().on(table.studentId, table.createdAt, table.id),
    index('character_deposits_totals_index')
      .on(table.studentId, table.institutionId, table.virtue, table.createdAt, table.points)
      .where(sql`voided_at is null`),
  ],
);

export const mentorships = pgTable(
  'mentorships',
  {
    ...tenantColumns,
    menteeStudentId: uuid().notNull().unique(),
    mentorStudentId: uuid().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.menteeStudentId, students),
    referenceTenantRow(table, table.mentorStudentId, students),
    index().on(table.mentorStudentId),
  ],
);

export const studentBadges = pgTable(
  'student_badges',
  {
    ...tenantColumns,
    studentId: uuid().notNull(),
    /** The key of an entry in `BADGES`. */
    badgeKey: text().notNull(),
    awardedAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    unique().on(table.studentId, table.badgeKey),
  ],
);

/** The badges, medals and ranks whose celebration the student has seen. */
export const celebratedRewards = pgTable(
  'celebrated_rewards',
  { ...tenantColumns, studentId: uuid().notNull(), rewardKey: text().notNull() },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    unique().on(table.studentId, table.rewardKey),
  ],
);
