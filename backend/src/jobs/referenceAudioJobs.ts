import { runInInstitution } from '../db/transaction.js';
import {
  alignRecording,
  storeAlignment,
  type AlignmentRequest,
} from '../services/referenceAudio/alignRecording.js';
import { enqueueJob, type Job } from './job.js';

/** Fails an alignment whose worker has died. */
const expireAlignmentJob: Job<AlignmentRequest> = {
  name: 'expireReferenceAlignment',
  runner: 'deadline',
  run: (dependencies, institutionId, request) =>
    runInInstitution(dependencies, institutionId, (context) =>
      storeAlignment(context, request, null),
    ),
};

/** Its runner takes one job at a time, so a bulk import occupies at most one analyzer process. */
export const alignRecordingJob: Job<AlignmentRequest> = {
  name: 'alignReferenceRecording',
  runner: 'referenceAlignment',
  async run(dependencies, institutionId, request) {
    // The deadline starts here: after an import, a job can wait longer than the timeout.
    const delayMs = dependencies.config.analysisTimeoutMs;
    await runInInstitution(dependencies, institutionId, (context) =>
      enqueueJob(context, expireAlignmentJob, request, { delayMs }),
    );
    await alignRecording(dependencies, institutionId, request);
  },
};

export const referenceAudioJobs: Job[] = [alignRecordingJob, expireAlignmentJob];
