import { index, integer, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { declareTenantKey, isolateTenant, tenantColumns } from '../tenancy.js';

export const fileExtensionEnum = pgEnum('file_extension', ['m4a', 'mp3', 'wav', 'pdf']);

export type FileExtension = (typeof fileExtensionEnum.enumValues)[number];

/** One row per file in storage. A file without a row is an orphan and is swept. */
export const storedFiles = pgTable(
  'stored_files',
  { ...tenantColumns, extension: fileExtensionEnum().notNull(), byteCount: integer().notNull() },
  (table) => [isolateTenant(), declareTenantKey(table), index().on(table.institutionId)],
);
