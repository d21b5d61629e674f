import { finalizeEndedChallenges } from '../services/challenges/finalizeChallenges.js';
import type { Job } from './job.js';

export const challengeJobs: Job[] = [
  {
    name: 'finalizeEndedChallenges',
    runner: 'background',
    // Every time zone's offset is a multiple of 15 minutes, so one run follows each midnight.
    schedule: '1,16,31,46 * * * *',
    run: finalizeEndedChallenges,
  },
];
