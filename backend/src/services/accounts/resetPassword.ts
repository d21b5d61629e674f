import { and, eq, isNull, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies, TenantContext } from '../../context.js';
import { students } from '../../db/schema/classes.js';
import { passwordResets } from '../../db/schema/pins.js';
import { users } from '../../db/schema/users.js';
import { runInInstitution } from '../../db/transaction.js';
import { ApiError, CommittingApiError } from '../../errors/apiError.js';
import { foldText } from '../../utils/foldText.js';
import { isTaughtBy } from '../access/classAccess.js';
import { hashResetPin, pinDigitsSchema } from '../pins/pinDigits.js';
import { clearPasswordAttempts, hashPassword } from '../sessions/passwords.js';
import { createSession, revokeUserSessions, type AuthSession } from '../sessions/sessions.js';
import { signInSchema } from '../sessions/signIn.js';
import { requireInstitutionId } from './checkRegistration.js';
import { newPasswordSchema, signInAfterRetry } from './credentials.js';

const RESET_FAILURE_LIMIT = 5;

export const resetPasswordSchema = z.object({
  ...signInSchema.shape,
  pin: pinDigitsSchema,
  password: newPasswordSchema,
});

type PasswordReset = typeof passwordResets.$inferSelect;

/** Locks the user's row, so that concurrent guesses are counted one after another. */
async function lockLatestReset(
  { db }: TenantContext,
  usernameKey: string,
): Promise<PasswordReset | undefined> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .leftJoin(students, eq(students.userId, users.id))
    .where(and(eq(users.usernameKey, usernameKey), sql`${students.isActive} is not false`))
    .for('no key update', { of: users });
  if (!user) return undefined;

  const [reset] = await db
    .select()
    .from(passwordResets)
    .where(and(eq(passwordResets.userId, user.id), isNull(passwordResets.revokedAt)));
  return reset;
}

/** True if the issuer is a teacher who no longer teaches the student. */
async function hasIssuerLostAccess(
  { db }: TenantContext,
  { issuerId, userId }: PasswordReset,
): Promise<boolean> {
  if (!issuerId) return false;
  const formerTeachers = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(students, eq(students.userId, userId))
    .where(
      and(
        eq(users.id, issuerId),
        eq(users.role, 'teacher'),
        not(isTaughtBy(students.classId, issuerId)),
      ),
    );
  return formerTeachers.length > 0;
}

async function verifyResetPin(
  context: TenantContext,
  usernameKey: string,
  pin: string,
): Promise<PasswordReset> {
  const reset = await lockLatestReset(context, usernameKey);
  if (!reset) throw new ApiError('wrongResetPin');

  if (reset.pinHash !== hashResetPin(context, reset.userId, pin)) {
    await context.db
      .update(passwordResets)
      .set({ failureCount: reset.failureCount + 1 })
      .where(eq(passwordResets.id, reset.id));
    throw new CommittingApiError('wrongResetPin');
  }
  if (reset.failureCount >= RESET_FAILURE_LIMIT || reset.expiresAt <= context.now) {
    throw new ApiError('resetPinVoid');
  }
  if (await hasIssuerLostAccess(context, reset)) throw new ApiError('resetPinVoid');
  return reset;
}

/** Sets the password, signs the user out everywhere and returns a new session. */
export async function resetPassword(
  dependencies: Dependencies,
  input: z.infer<typeof resetPasswordSchema>,
): Promise<AuthSession> {
  const institutionId = await requireInstitutionId(dependencies, input.institutionCode);
  const usernameKey = foldText(input.username);
  const passwordHash = await hashPassword(input.password);

  const session = await runInInstitution(dependencies, institutionId, async (context) => {
    const { db, now } = context;
    const { id, userId, usedAt } = await verifyResetPin(context, usernameKey, input.pin);
    if (usedAt) return null;

    await db.update(passwordResets).set({ usedAt: now }).where(eq(passwordResets.id, id));
    await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await revokeUserSessions(context, [userId]);
    context.afterCommit(() => clearPasswordAttempts(dependencies, { institutionId, usernameKey }));
    return createSession(context, userId);
  });
  return session ?? signInAfterRetry(dependencies, input, new ApiError('resetPinVoid'));
}
