import { challengeJobs } from './challengeJobs.js';
import { cleanupJobs } from './cleanupJobs.js';
import type { Job } from './job.js';
import { k12Jobs } from './k12Jobs.js';
import { radarJobs } from './radarJobs.js';
import { recitationJobs } from './recitationJobs.js';
import { referenceAudioJobs } from './referenceAudioJobs.js';

export const jobs: Job[] = [
  ...recitationJobs,
  ...referenceAudioJobs,
  ...k12Jobs,
  ...challengeJobs,
  ...radarJobs,
  ...cleanupJobs,
];
