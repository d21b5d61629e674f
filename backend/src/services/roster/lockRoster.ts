import { sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';

/**
 * Serializes changes to the institution's classes, students and staff until the transaction ends.
 * Take it before `lockStudents`.
 */
export async function lockRoster({ db, institutionId }: TenantContext): Promise<void> {
  const lockName = `roster:${institutionId}`;
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
