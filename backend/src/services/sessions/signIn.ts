import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies, TenantContext } from '../../context.js';
import { students } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { runInInstitution } from '../../db/transaction.js';
import { ApiError } from '../../errors/apiError.js';
import { foldText } from '../../utils/foldText.js';
import { institutionCodeSchema } from '../institutions/institutionCode.js';
import { findInstitutionId } from '../institutions/institutionLookup.js';
import { verifyPassword } from './passwords.js';
import { createSession, type AuthSession } from './sessions.js';

export const signInSchema = z.object({
  institutionCode: institutionCodeSchema,
  username: z.string().min(1).max(100),
  password: z.string().min(1).max(200),
});

async function findActiveAccount(
  { db }: TenantContext,
  usernameKey: string,
): Promise<{ id: string; passwordHash: string | null } | undefined> {
  const [account] = await db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .leftJoin(students, eq(students.userId, users.id))
    .where(and(eq(users.usernameKey, usernameKey), sql`${students.isActive} is not false`))
    .for('share', { of: users });
  return account;
}

export async function signIn(
  dependencies: Dependencies,
  { institutionCode, username, password }: z.infer<typeof signInSchema>,
): Promise<AuthSession> {
  const institutionId = await findInstitutionId(dependencies, institutionCode);
  if (!institutionId) throw new ApiError('invalidCredentials');

  // Hashing is slow, so it runs between two transactions and holds no connection.
  const usernameKey = foldText(username);
  const account = await runInInstitution(dependencies, institutionId, (context) =>
    findActiveAccount(context, usernameKey),
  );
  const passwordHash = account?.passwordHash ?? null;
  const credentials = { institutionId, usernameKey, passwordHash };
  if (!(await verifyPassword(dependencies, credentials, password))) {
    throw new ApiError('invalidCredentials');
  }

  return runInInstitution(dependencies, institutionId, async (context) => {
    // The password may have been reset, or the account deleted, during hashing.
    const currentAccount = await findActiveAccount(context, usernameKey);
    if (currentAccount?.passwordHash !== passwordHash) throw new ApiError('invalidCredentials');
    return createSession(context, currentAccount.id);
  });
}
