import { randomUUID } from 'node:crypto';
import type { TenantContext } from '../../context.js';
import { k12Connections } from '../../db/schema/rosters.js';
import { ApiError } from '../../errors/apiError.js';
import { enqueueJob } from '../../jobs/job.js';
import { expireK12SyncJob, runK12SyncJob } from '../../jobs/k12Jobs.js';
import { lockRoster } from '../roster/lockRoster.js';
import { publishRosterChange } from '../roster/publishRosterChange.js';
import { getK12Status, type K12Status } from './k12Status.js';
import { K12_SYNC_TIMEOUT_MS } from './runK12Sync.js';

/** Starts no second sync while one is running. */
export async function startK12Sync(context: TenantContext): Promise<K12Status> {
  await lockRoster(context);
  const { connection } = await getK12Status(context);
  if (!connection) throw new ApiError('k12NotConnected');
  if (connection.status === 'running') return { connection };

  const syncId = randomUUID();
  await context.db
    .update(k12Connections)
    .set({ status: 'running', runningSyncId: syncId, failureReason: null });
  await enqueueJob(context, runK12SyncJob, { syncId });
  await enqueueJob(context, expireK12SyncJob, { syncId }, { delayMs: K12_SYNC_TIMEOUT_MS });
  await publishRosterChange(context);
  return getK12Status(context);
}
