import { sql } from 'drizzle-orm';
import type { Dependencies, TenantContext } from '../context.js';

/** Each runner has workers of its own, so slow jobs on one cannot delay those on another. */
export type RunnerName =
  'analysis' | 'referenceAlignment' | 'deadline' | 'background' | 'languageModel';

/** A job runs for one institution and opens its own transactions. It must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  runner: RunnerName;
  /** A crontab pattern in UTC. A scheduled job runs for every institution, without a payload. */
  schedule?: string;
  run(dependencies: Dependencies, institutionId: string, payload: Payload): Promise<void>;
}

export interface JobEnvelope {
  institutionId: string;
  payload: unknown;
}

/** Enqueues in the context's transaction: the job exists if and only if that commits. */
export async function enqueueJob<Payload>(
  context: TenantContext,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0 }: { delayMs?: number } = {},
): Promise<void> {
  const envelope: JobEnvelope = { institutionId: context.institutionId, payload };
  await context.db.execute(
    sql`select enqueue_job(${job.name}, ${JSON.stringify(envelope)}, ${delayMs})`,
  );
}
