import type { Job } from './job.js';

export const challengeJobs: Job[] = [];
