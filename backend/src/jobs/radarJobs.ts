import { runInInstitution } from '../db/transaction.js';
import { runRadar } from '../services/radar/runRadar.js';
import { writeNextReason } from '../services/radar/writeNextReason.js';
import { enqueueJob, type Job } from './job.js';

/** Writes one reason and enqueues itself, so a shutdown waits for one request at most. */
const writeRadarReasonsJob: Job<null> = {
  name: 'writeRadarReasons',
  runner: 'languageModel',
  // Resumes the chain of jobs after a worker was killed.
  schedule: '10,40 * * * *',
  async run(dependencies, institutionId) {
    if (!(await writeNextReason(dependencies, institutionId))) return;
    await runInInstitution(dependencies, institutionId, (context) =>
      enqueueJob(context, writeRadarReasonsJob, null),
    );
  },
};

export const runRadarJob: Job<void> = {
  name: 'runRadar',
  runner: 'background',
  // The first run after the institution's midnight does the work. Later ones find no class due.
  schedule: '5,20,35,50 * * * *',
  run: (dependencies, institutionId) =>
    runInInstitution(dependencies, institutionId, async (context) => {
      const newAlertCount = await runRadar(context);
      if (newAlertCount > 0) await enqueueJob(context, writeRadarReasonsJob, null);
    }),
};

export const radarJobs: Job[] = [runRadarJob, writeRadarReasonsJob];
