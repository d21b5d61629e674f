import type { TenantContext } from '../../context.js';
import { acquireAdvisoryLock } from '../../db/advisoryLock.js';

/**
 * Serializes changes to the institution's classes, students and staff until the transaction ends.
 * Take it before `lockStudents`.
 */
export async function lockRoster({ db, institutionId }: TenantContext): Promise<void> {
  await acquireAdvisoryLock(db, `roster:${institutionId}`);
}
