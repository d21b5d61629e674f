import type { Job } from './job.js';

export const k12Jobs: Job[] = [];
