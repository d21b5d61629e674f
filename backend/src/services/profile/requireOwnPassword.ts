import { eq } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { verifyPassword } from '../sessions/passwords.js';

/** Shares the account's attempt limit with sign-in. Returns the hash that `password` matched. */
export async function requireOwnPassword(
  { db, dependencies, institutionId, caller }: CallerContext,
  password: string,
): Promise<string> {
  const { usernameKey, passwordHash } = requireRow(
    await db.select().from(users).where(eq(users.id, caller.userId)),
  );
  if (usernameKey === null || passwordHash === null) throw new ApiError('unauthenticated');

  const account = { institutionId, usernameKey, passwordHash };
  if (!(await verifyPassword(dependencies, account, password))) throw new ApiError('wrongPassword');
  return passwordHash;
}
