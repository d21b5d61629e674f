import { sql } from 'drizzle-orm';
import {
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
import { RADAR_ALERT_TYPES, type RadarEvidence } from '../../radar/evidence.js';
import type { RadarReason } from '../../radar/reasonGenerator.js';
import { timestamptz } from '../columns.js';
import { declareTenantKey, isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { classes, students } from './classes.js';
import { users } from './users.js';

export const radarAlertTypeEnum = pgEnum('radar_alert_type', RADAR_ALERT_TYPES);

/** The latest run for each class. */
export const radarRuns = pgTable(
  'radar_runs',
  { ...tenantColumns, classId: uuid().notNull().unique(), date: date().notNull() },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.classId, classes).onDelete('cascade'),
  ],
);

export const radarAlerts = pgTable(
  'radar_alerts',
  {
    ...tenantColumns,
    classId: uuid().notNull(),
    type: radarAlertTypeEnum().notNull(),
    /** Null until the reason job has run. It holds no names. */
    reason: jsonb().$type<RadarReason>(),
    /** The number of students that `reason` describes. */
    reasonStudentCount: integer(),
    createdAt: timestamptz().notNull(),
    handledAt: timestamptz(),
    handledByUserId: uuid(),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    referenceTenantRow(table, table.classId, classes).onDelete('cascade'),
    referenceTenantRow(table, table.handledByUserId, users),
    index('radar_alerts_page_index').on(
      table.classId,
      table.createdAt,
      table.type,
      table.id,
      table.institutionId,
      table.handledAt,
    ),
    index('radar_alerts_open_index')
      .on(table.classId)
      .where(sql`handled_at is null`),
    index('radar_alerts_missing_reason_index')
      .on(table.institutionId)
      .where(sql`reason is null`),
  ],
);

/** One student in one alert. */
export const radarFlags = pgTable(
  'radar_flags',
  {
    ...tenantColumns,
    alertId: uuid().notNull(),
    studentId: uuid().notNull(),
    evidence: jsonb().$type<RadarEvidence>().notNull(),
    /** Identify the facts behind `evidence`. A key that no earlier flag has is new evidence. */
    evidenceKeys: text().array().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.alertId, radarAlerts).onDelete('cascade'),
    referenceTenantRow(table, table.studentId, students),
    unique().on(table.alertId, table.studentId),
    index().on(table.studentId),
  ],
);
