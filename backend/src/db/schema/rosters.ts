import { index, integer, json, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { K12_ERROR_CODES } from '../../k12/k12Client.js';
import type { Roster } from '../../roster/roster.js';
import type {
  ImportResult,
  PreviewCounts,
  PreviewRow,
  PreviewSection,
} from '../../services/roster/importSchemas.js';
import { timestamptz } from '../columns.js';
import { declareTenantKey, isolateTenant, referenceTenantRow, tenantColumns } from '../tenancy.js';
import { users } from './users.js';

export const rosterSourceEnum = pgEnum('roster_source', ['file', 'k12']);
export const k12SyncStatusEnum = pgEnum('k12_sync_status', [
  'notStarted',
  'running',
  'succeeded',
  'failed',
]);
export const k12FailureReasonEnum = pgEnum('k12_failure_reason', [
  ...K12_ERROR_CODES,
  'k12SecretUnreadable',
  'k12Interrupted',
]);

/** A parsed roster that awaits the admin's decision, or the result of having applied it. */
export const rosterImports = pgTable(
  'roster_imports',
  {
    ...tenantColumns,
    source: rosterSourceEnum().notNull(),
    /** Null for a K12 sync. */
    uploaderUserId: uuid(),
    /** Null once applied. */
    roster: json().$type<Roster>(),
    /** The hash of the diff that the preview shows. */
    revision: text().notNull(),
    counts: json().$type<PreviewCounts>().notNull(),
    /** Null until applied. */
    result: json().$type<ImportResult>(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    isolateTenant(),
    declareTenantKey(table),
    referenceTenantRow(table, table.uploaderUserId, users),
    index().on(table.institutionId, table.source),
  ],
);

export const rosterPreviewRows = pgTable(
  'roster_preview_rows',
  {
    ...tenantColumns,
    rosterImportId: uuid().notNull(),
    section: text().$type<PreviewSection>().notNull(),
    rowIndex: integer().notNull(),
    content: json().$type<PreviewRow>().notNull(),
  },
  (table) => [
    isolateTenant(),
    referenceTenantRow(table, table.rosterImportId, rosterImports).onDelete('cascade'),
    index('roster_preview_rows_page_index').on(table.rosterImportId, table.section, table.rowIndex),
  ],
);

/** An institution's K12 system, and the state of its latest sync. */
export const k12Connections = pgTable(
  'k12_connections',
  {
    ...tenantColumns,
    baseUrl: text().notNull(),
    tokenUrl: text().notNull(),
    clientId: text().notNull(),
    encryptedClientSecret: text().notNull(),
    status: k12SyncStatusEnum().notNull().default('notStarted'),
    /** Set while `status` is `running`. A job with another id is outdated and changes nothing. */
    runningSyncId: uuid(),
    failureReason: k12FailureReasonEnum(),
    lastSucceededAt: timestamptz(),
    lastResult: json().$type<ImportResult>(),
  },
  (table) => [isolateTenant(), unique().on(table.institutionId)],
);
