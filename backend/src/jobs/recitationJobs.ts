import {
  analyzeRecitation,
  expireAnalysis,
  expireOverdueAnalyses,
} from '../services/recitations/analyzeRecitation.js';
import type { Job } from './job.js';

export const analyzeRecitationJob: Job<{ recitationId: string }> = {
  name: 'analyzeRecitation',
  runner: 'analysis',
  run: analyzeRecitation,
};

/** Enforces the analysis timeout even if the worker that ran the analysis has died. */
export const expireAnalysisJob: Job<{ recitationId: string }> = {
  name: 'expireAnalysis',
  runner: 'deadline',
  run: expireAnalysis,
};

export const recitationJobs: Job[] = [
  analyzeRecitationJob,
  expireAnalysisJob,
  {
    name: 'expireOverdueAnalyses',
    runner: 'deadline',
    schedule: '* * * * *',
    run: expireOverdueAnalyses,
  },
];
