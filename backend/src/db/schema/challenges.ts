import { date, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { declareTenantKey, isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { classes, students } from './classes.js';

export const challengeMetricEnum = pgEnum('challenge_metric', [
  'itemsPassed',
  'practiceMinutes',
  'recitations',
]);
export const medalEnum = pgEnum('medal', ['gold', 'silver', 'bronze']);

export const challenges = pgTable(
  'challenges',
  {
    ...tenantColumns,
    classId: uuid().notNull(),
    /** The students who may join. Null opens the challenge to the whole class. */
    groupStudentIds: uuid().array(),
    title: text().notNull(),
    metric: challengeMetricEnum().notNull(),
    target: integer().notNull(),
    startDate: date().notNull(),
    /** Inclusive. */
    endDate: date().notNull(),
    createdAt: timestamptz().notNull(),
    /** When the medals were awarded. Entries do not change afterwards. */
    finalizedAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    referenceTenantRow(table, table.classId, classes).onDelete('cascade'),
    index().on(table.classId, table.endDate),
  ],
);

/** A student's participation, from the moment of joining. */
export const challengeEntries = pgTable(
  'challenge_entries',
  {
    ...tenantColumns,
    challengeId: uuid().notNull(),
    studentId: uuid().notNull(),
    /** Derived from the student's activity by `refreshChallengeEntries`. */
    value: integer().notNull().default(0),
    /** Null while `value` is below the challenge's target. */
    completedAt: timestamptz(),
    medal: medalEnum(),
    medalAwardedAt: timestamptz(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.challengeId, challenges).onDelete('cascade'),
    referenceTenantRow(table, table.studentId, students),
    unique().on(table.challengeId, table.studentId),
    index().on(table.studentId),
  ],
);
