import type { Job } from './job.js';

export const referenceAudioJobs: Job[] = [];
