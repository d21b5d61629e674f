import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AnalysisResult } from '../../analysis/analyzer.js';
import { timestamptz } from '../columns.js';
import { isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { students } from './classes.js';
import { planItems } from './plans.js';
import { storedFiles } from './storedFiles.js';
import { users } from './users.js';

/** `uploading` exists only in the phone's queue. */
export const recitationStatusEnum = pgEnum('recitation_status', [
  'analyzing',
  'awaitingReview',
  'graded',
  'analysisFailed',
]);
export const analysisFailureReasonEnum = pgEnum('analysis_failure_reason', [
  'noSpeech',
  'unreadableAudio',
  'analyzerError',
  'timeout',
]);
export const progressStatusEnum = pgEnum('progress_status', [
  'notStarted',
  'practicing',
  'submitted',
  'passed',
  'failed',
]);

export type ProgressStatus = (typeof progressStatusEnum.enumValues)[number];
export type AiFeedback = Pick<AnalysisResult, 'errors' | 'strengths' | 'wordTimings' | 'waveform'>;

export const recitations = pgTable(
  'recitations',
  {
    ...tenantColumns,
    studentId: uuid().notNull(),
    planItemId: uuid().notNull(),
    /** Counts from 1 per student and item. */
    attemptNumber: integer().notNull(),
    /** Null for a recitation that the teacher heard in class. */
    fileId: uuid().unique(),
    durationMs: integer(),
    status: recitationStatusEnum().notNull(),
    failureReason: analysisFailureReasonEnum(),
    aiScore: integer(),
    aiFeedback: jsonb().$type<AiFeedback>(),
    teacherGrade: integer(),
    teacherComment: text(),
    passOverride: boolean(),
    appliedPassingGrade: integer(),
    passed: boolean().generatedAlwaysAs(
      sql`coalesce(pass_override, coalesce(teacher_grade, ai_score) >= applied_passing_grade)`,
    ),
    /** Whether the attempt is in the review queue, maintained by `refreshPlanProgress`. */
    isPendingReview: boolean().notNull().default(false),
    gradedByUserId: uuid(),
    gradedAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    referenceTenantRow(table, table.planItemId, planItems),
    referenceTenantRow(table, table.fileId, storedFiles),
    referenceTenantRow(table, table.gradedByUserId, users),
    unique().on(table.studentId, table.planItemId, table.attemptNumber),
    index().on(table.studentId, table.createdAt, table.id),
    index().on(table.planItemId),
    index('recitations_analyzing_index')
      .on(table.institutionId)
      .where(sql`status = 'analyzing'`),
    index('recitations_timeline_index').on(
      table.studentId,
      sql`coalesce(graded_at, created_at)`,
      table.id,
    ),
    index('recitations_results_index').on(
      table.studentId,
      table.institutionId,
      table.planItemId,
      table.createdAt,
      table.passed,
      table.teacherGrade,
      table.aiScore,
      table.attemptNumber,
    ),
    index().on(table.gradedByUserId, table.gradedAt, table.id),
    index('recitations_pending_review_index')
      .on(table.studentId, table.planItemId, table.attemptNumber)
      .where(sql`is_pending_review`),
  ],
);

/** Derived from the item's recitations by `refreshPlanProgress`. No row means `notStarted`. */
export const planProgress = pgTable(
  'plan_progress',
  {
    ...tenantColumns,
    studentId: uuid().notNull(),
    planItemId: uuid().notNull(),
    status: progressStatusEnum().notNull(),
    bestScore: integer(),
    /** When the oldest attempt in the review queue was sent. Null if none is queued. */
    pendingSince: timestamptz(),
    /** When the first passing attempt was sent. */
    passedAt: timestamptz(),
    /** The day on which a passed item comes back for review. */
    reviewDueDate: date(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    referenceTenantRow(table, table.planItemId, planItems).onDelete('cascade'),
    unique().on(table.studentId, table.planItemId),
    index('plan_progress_passed_index')
      .on(table.studentId, table.planItemId, table.institutionId)
      .where(sql`status = 'passed'`),
    index('plan_progress_pending_index')
      .on(table.studentId)
      .where(sql`pending_since is not null`),
  ],
);

export const practiceSessions = pgTable(
  'practice_sessions',
  {
    ...tenantColumns,
    studentId: uuid().notNull(),
    /** The calendar day of `startedAt` in the institution's time zone. */
    date: date().notNull(),
    startedAt: timestamptz().notNull(),
    /** The part of the session that fits under the daily limit. */
    countedSeconds: integer().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.studentId, students),
    index('practice_sessions_totals_index').on(
      table.studentId,
      table.date,
      table.institutionId,
      table.countedSeconds,
    ),
  ],
);
