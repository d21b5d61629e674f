import { availableParallelism } from 'node:os';
import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from '../context.js';
import { listInstitutionIds } from '../services/institutions/institutionLookup.js';
import { jobs } from './index.js';
import type { Job, JobEnvelope, RunnerName } from './job.js';

const CONCURRENCY_BY_RUNNER: Record<RunnerName, number> = {
  analysis: availableParallelism(),
  referenceAlignment: 1,
  deadline: 1,
  background: 3,
  languageModel: 1,
};

export interface Worker {
  /** Waits for running jobs to finish. */
  stop(): Promise<void>;
}

function createTask(dependencies: Dependencies, job: Job): Task {
  return async (envelope) => {
    const { institutionId, payload } = envelope as Partial<JobEnvelope>;
    const institutionIds = institutionId ? [institutionId] : await listInstitutionIds(dependencies);

    let failureCount = 0;
    for (const id of institutionIds) {
      await job.run(dependencies, id, payload).catch((error: unknown) => {
        failureCount += 1;
        dependencies.logger.error({ err: error, job: job.name, institutionId: id }, 'Job failed');
      });
    }
    // The queue stores this message, so it omits the original error and its query parameters.
    if (failureCount > 0) throw new Error(`${job.name} failed for ${failureCount} institution(s)`);
  };
}

export async function startWorker(
  dependencies: Dependencies,
  systemPool: pg.Pool,
): Promise<Worker> {
  const queueLogger = new Logger(() => (level: string, message: string) => {
    dependencies.logger[level === 'error' ? 'error' : 'debug'](message);
  });

  const runners = await Promise.all(
    [...new Set(jobs.map((job) => job.runner))].map((runnerName) => {
      const runnerJobs = jobs.filter((job) => job.runner === runnerName);
      return run({
        pgPool: systemPool,
        logger: queueLogger,
        concurrency: CONCURRENCY_BY_RUNNER[runnerName],
        noHandleSignals: true,
        taskList: Object.fromEntries(
          runnerJobs.map((job) => [job.name, createTask(dependencies, job)]),
        ),
        parsedCronItems: parseCronItems(
          runnerJobs.flatMap(({ name, schedule }) =>
            schedule && dependencies.config.runsScheduledJobs
              ? { task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1 } }
              : [],
          ),
        ),
      });
    }),
  );

  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
