import { and, eq, isNull, or } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { passwordResets, registrationPins } from '../../db/schema/pins.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';

/** Locks the PIN's row, so that it cannot be used before the transaction ends. */
export async function requireUnusedPin({ db }: TenantContext, pinId: string): Promise<void> {
  const { usedAt } = requireRow(
    await db
      .select({ usedAt: registrationPins.usedAt })
      .from(registrationPins)
      .where(eq(registrationPins.id, pinId))
      .for('update'),
  );
  if (usedAt) throw new ApiError('pinUsed');
}

export async function revokePin(context: TenantContext, pinId: string): Promise<void> {
  await requireUnusedPin(context, pinId);
  await context.db
    .update(registrationPins)
    .set({ revokedAt: context.now })
    .where(eq(registrationPins.id, pinId));
}

/**
 * For people who leave the institution. A student's parent PINs are included, and so are the
 * reset PINs issued to or by a user.
 */
export async function revokeUnusedPins(
  { db, now }: TenantContext,
  scope: { studentIds: readonly string[] } | { userIds: readonly string[] },
): Promise<void> {
  const isInScope =
    'studentIds' in scope
      ? isAnyId(registrationPins.studentId, scope.studentIds)
      : isAnyId(registrationPins.userId, scope.userIds);
  await db
    .update(registrationPins)
    .set({ revokedAt: now })
    .where(and(isInScope, isNull(registrationPins.usedAt), isNull(registrationPins.revokedAt)));
  if ('studentIds' in scope) return;

  const involvesUsers = or(
    isAnyId(passwordResets.userId, scope.userIds),
    isAnyId(passwordResets.issuerId, scope.userIds),
  );
  await db
    .update(passwordResets)
    .set({ revokedAt: now })
    .where(and(involvesUsers, isNull(passwordResets.revokedAt)));
}
