import { deleteOrphanFiles } from '../services/files/storedFiles.js';
import { deleteExpiredSessions } from '../services/sessions/sessions.js';
import type { Job } from './job.js';

export const cleanupJobs: Job[] = [
  {
    name: 'deleteOrphanFiles',
    runner: 'background',
    schedule: '17 * * * *',
    run: deleteOrphanFiles,
  },
  {
    name: 'deleteExpiredSessions',
    runner: 'background',
    schedule: '47 1 * * *',
    run: deleteExpiredSessions,
  },
];
