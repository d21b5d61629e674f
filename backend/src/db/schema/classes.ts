import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns.js';
import { declareTenantKey, isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { users } from './users.js';

export const classes = pgTable(
  'classes',
  {
    ...tenantColumns,
    name: text().notNull(),
    grade: integer().notNull(),
    passingGrade: integer().notNull().default(70),
    moodVisibleToParents: boolean().notNull().default(false),
    k12ExternalId: text('k12_external_id'),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    unique('classes_name_unique').on(table.institutionId, table.name),
    unique().on(table.institutionId, table.k12ExternalId),
    index('classes_name_order_index').on(
      table.institutionId,
      table.grade,
      sql`name collate "tr-x-icu"`,
    ),
    check('classes_grade_range', sql`${table.grade} between 1 and 12`),
    check('classes_passing_grade_range', sql`${table.passingGrade} between 0 and 100`),
  ],
);

export const classTeachers = pgTable(
  'class_teachers',
  { ...tenantColumns, classId: uuid().notNull(), teacherId: uuid().notNull() },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.classId, classes).onDelete('cascade'),
    referenceTenantRow(table, table.teacherId, users),
    unique().on(table.classId, table.teacherId),
    index().on(table.teacherId),
  ],
);

/** A roster row. `userId` is set once the student has registered. */
export const students = pgTable(
  'students',
  {
    ...tenantColumns,
    userId: uuid().unique(),
    classId: uuid().notNull(),
    displayName: text().notNull(),
    searchName: text().generatedAlwaysAs(sql`fold_text(display_name)`),
    /** Not unique: a campus's middle and high schools number separately. */
    studentNumber: text(),
    k12ExternalId: text('k12_external_id'),
    isActive: boolean().notNull().default(true),
    /** The sum of the student's point entries, maintained by `setSourcePoints`. */
    points: integer().notNull().default(0),
    /** The number of the student's rows in `parentLinks`, maintained by a trigger. */
    parentCount: integer().notNull().default(0),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    referenceTenantRow(table, table.userId, users),
    referenceTenantRow(table, table.classId, classes),
    unique().on(table.institutionId, table.k12ExternalId),
    index().on(table.classId),
    index('students_search_index').using(
      'gin',
      table.searchName.op('gin_trgm_ops'),
      table.studentNumber.op('gin_trgm_ops'),
    ),
    index('students_name_order_index').on(
      table.institutionId,
      sql`display_name collate "tr-x-icu"`,
      table.id,
    ),
  ],
);

/**
 * Counts of active students, maintained by triggers on `students`. An institution's count is the
 * sum of its rows: concurrent transactions each write a row of their own, so none waits.
 */
export const studentCounts = pgTable(
  'student_counts',
  {
    ...tenantColumns,
    activeCount: integer().notNull(),
    registeredCount: integer().notNull(),
    /** Students with at least one parent. */
    linkedCount: integer().notNull(),
  },
  (table) => [isolateTenant(), index().on(table.institutionId)],
);

export const parentLinks = pgTable(
  'parent_links',
  {
    ...tenantColumns,
    parentUserId: uuid().notNull(),
    studentId: uuid().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.parentUserId, users),
    referenceTenantRow(table, table.studentId, students),
    unique().on(table.parentUserId, table.studentId),
    index().on(table.institutionId, table.studentId),
  ],
);
