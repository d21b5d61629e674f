import type { Job } from './job.js';

export const radarJobs: Job[] = [];
