import { expireK12Sync, runK12Sync, type K12SyncPayload } from '../services/k12/runK12Sync.js';
import { deleteExpiredRosterImports } from '../services/roster/previewRosterFile.js';
import type { Job } from './job.js';

export const runK12SyncJob: Job<K12SyncPayload> = {
  name: 'runK12Sync',
  runner: 'background',
  run: runK12Sync,
};

/** Ends a sync as failed even if the worker that ran it has died. */
export const expireK12SyncJob: Job<K12SyncPayload> = {
  name: 'expireK12Sync',
  runner: 'deadline',
  run: expireK12Sync,
};

export const k12Jobs: Job[] = [
  runK12SyncJob,
  expireK12SyncJob,
  {
    name: 'deleteExpiredRosterImports',
    runner: 'background',
    schedule: '37 * * * *',
    run: deleteExpiredRosterImports,
  },
];
