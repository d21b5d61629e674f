import { eq } from 'drizzle-orm';
import { errors as joseErrors } from 'jose';
import type { Dependencies, TenantContext } from '../../context.js';
import { k12Connections, rosterImports } from '../../db/schema/rosters.js';
import { runInInstitution } from '../../db/transaction.js';
import { K12Error } from '../../k12/k12Client.js';
import { diffRoster } from '../../roster/diff/diffRoster.js';
import { planUnattendedChanges } from '../../roster/diff/planChanges.js';
import type { Roster } from '../../roster/roster.js';
import { lockRoster } from '../roster/lockRoster.js';
import { publishRosterChange } from '../roster/publishRosterChange.js';
import { readStoredRoster } from '../roster/readStoredRoster.js';
import { insertPreview } from '../roster/storePreview.js';
import { writeRosterChanges } from '../roster/writeRosterChanges.js';
import { decryptClientSecret } from './clientSecret.js';

/** The client's five minutes for the download, and one for queueing and writing. */
export const K12_SYNC_TIMEOUT_MS = 6 * 60_000;

export interface K12SyncPayload {
  syncId: string;
}

type StoredConnection = typeof k12Connections.$inferSelect;
type FailureReason = NonNullable<StoredConnection['failureReason']>;

/** Undefined if the sync has ended, or the connection has been edited or deleted meanwhile. */
async function findSyncingConnection(
  { db }: TenantContext,
  syncId: string,
): Promise<StoredConnection | undefined> {
  const [connection] = await db
    .select()
    .from(k12Connections)
    .where(eq(k12Connections.runningSyncId, syncId));
  return connection;
}

async function completeSync(context: TenantContext, syncId: string, roster: Roster): Promise<void> {
  await lockRoster(context);
  if (!(await findSyncingConnection(context, syncId))) return;

  const diff = diffRoster(await readStoredRoster(context), roster);
  const lastResult = await writeRosterChanges(context, planUnattendedChanges(diff));
  // What still differs becomes a preview, which the admin decides on as for a file.
  await context.db.delete(rosterImports).where(eq(rosterImports.source, 'k12'));
  await insertPreview(context, roster, { source: 'k12' });
  await context.db
    .update(k12Connections)
    .set({ status: 'succeeded', runningSyncId: null, lastSucceededAt: context.now, lastResult });
}

async function failSync(
  context: TenantContext,
  syncId: string,
  failureReason: FailureReason,
): Promise<void> {
  await lockRoster(context);
  if (!(await findSyncingConnection(context, syncId))) return;
  await context.db
    .update(k12Connections)
    .set({ status: 'failed', runningSyncId: null, failureReason });
  await publishRosterChange(context);
}

function getFailureReason(error: unknown): FailureReason {
  if (error instanceof K12Error) return error.code;
  return error instanceof joseErrors.JWEDecryptionFailed ? 'k12SecretUnreadable' : 'k12Interrupted';
}

/** Downloads the whole roster outside any transaction, and then writes it in one. */
export async function runK12Sync(
  dependencies: Dependencies,
  institutionId: string,
  { syncId }: K12SyncPayload,
): Promise<void> {
  const { config, k12Client, logger } = dependencies;
  const connection = await runInInstitution(dependencies, institutionId, (context) =>
    findSyncingConnection(context, syncId),
  );
  if (!connection) return;

  try {
    const { baseUrl, tokenUrl, clientId, encryptedClientSecret } = connection;
    const clientSecret = await decryptClientSecret(config, encryptedClientSecret);
    const roster = await k12Client.fetchRoster(
      { baseUrl, tokenUrl, clientId, clientSecret },
      AbortSignal.timeout(K12_SYNC_TIMEOUT_MS),
    );
    await runInInstitution(dependencies, institutionId, (context) =>
      completeSync(context, syncId, roster),
    );
  } catch (error) {
    logger[error instanceof K12Error ? 'info' : 'error'](
      { err: error, institutionId },
      'K12 sync failed',
    );
    await runInInstitution(dependencies, institutionId, (context) =>
      failSync(context, syncId, getFailureReason(error)),
    );
  }
}

export function expireK12Sync(
  dependencies: Dependencies,
  institutionId: string,
  { syncId }: K12SyncPayload,
): Promise<void> {
  return runInInstitution(dependencies, institutionId, (context) =>
    failSync(context, syncId, 'k12Interrupted'),
  );
}
