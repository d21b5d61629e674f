import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { institutions } from '../../db/schema/institutions.js';
import { k12FailureReasonEnum, k12SyncStatusEnum } from '../../db/schema/rosters.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { importResultSchema, previewCountsSchema } from '../roster/importSchemas.js';

export const k12ConnectionSchema = z
  .object({
    baseUrl: z.string(),
    tokenUrl: z.string(),
    clientId: z.string(),
    status: z.enum(k12SyncStatusEnum.enumValues),
    failureReason: z.enum(k12FailureReasonEnum.enumValues).nullable(),
    lastSucceededAt: z.iso.datetime({ offset: true }).nullable(),
    lastResult: z.union([importResultSchema, z.null()]),
    review: z
      .object({ rosterImportId: z.uuid(), counts: previewCountsSchema })
      .nullable()
      .describe('What the last successful sync left unchanged. Null once the admin has applied it'),
  })
  .meta({ id: 'K12Connection' });

export const k12StatusSchema = z
  .object({ connection: z.union([k12ConnectionSchema, z.null()]) })
  .meta({ id: 'K12Status' });

export type K12Status = z.infer<typeof k12StatusSchema>;

/** A scalar subquery for the institution's connection, without its secret. */
export const k12ConnectionJson = sql<K12Status['connection']>`(
  select json_build_object(
    'baseUrl', base_url, 'tokenUrl', token_url, 'clientId', client_id,
    'status', status, 'failureReason', failure_reason,
    'lastSucceededAt', last_succeeded_at, 'lastResult', last_result,
    'review', (
      select json_build_object('rosterImportId', roster_imports.id, 'counts', counts)
      from roster_imports where source = 'k12' and result is null
    )
  ) from k12_connections
)`;

const k12StatusQuery = prepareQuery('k12Status', (db) =>
  db.select({ connection: k12ConnectionJson }).from(institutions),
);

export async function getK12Status({ db }: TenantContext): Promise<K12Status> {
  return requireRow(await k12StatusQuery(db).execute());
}
