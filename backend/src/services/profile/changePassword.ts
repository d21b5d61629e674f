import { and, eq, isNull, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { passwordResets } from '../../db/schema/pins.js';
import { sessions, users } from '../../db/schema/users.js';
import { ApiError } from '../../errors/apiError.js';
import { newPasswordSchema } from '../accounts/credentials.js';
import { hashPassword } from '../sessions/passwords.js';
import { deleteSessions } from '../sessions/sessions.js';
import { signInSchema } from '../sessions/signIn.js';
import { requireOwnPassword } from './requireOwnPassword.js';

export const passwordChangeSchema = z.object({
  currentPassword: signInSchema.shape.password,
  newPassword: newPasswordSchema,
});

/** Also revokes the caller's other sessions and any outstanding reset PIN. */
export async function changePassword(
  context: CallerContext,
  { currentPassword, newPassword }: z.infer<typeof passwordChangeSchema>,
): Promise<void> {
  const { db, now } = context;
  const { userId, sessionId } = context.caller;
  const verifiedHash = await requireOwnPassword(context, currentPassword);

  // The password may have been reset, or the account deleted, during hashing.
  const { rowCount } = await db
    .update(users)
    .set({ passwordHash: await hashPassword(newPassword) })
    .where(and(eq(users.id, userId), eq(users.passwordHash, verifiedHash)));
  if (rowCount === 0) throw new ApiError('wrongPassword');

  await db
    .update(passwordResets)
    .set({ revokedAt: now })
    .where(and(eq(passwordResets.userId, userId), isNull(passwordResets.revokedAt)));
  await deleteSessions(context, and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
}
