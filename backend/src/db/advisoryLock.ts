import { sql } from 'drizzle-orm';
import type { Database } from './database.js';

/** Waits for the lock named `lockName`, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(db: Database, lockName: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
