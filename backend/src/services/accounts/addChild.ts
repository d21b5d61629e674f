import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { parentLinks } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import type { StoredPin } from '../pins/findPins.js';
import { PinRefusedError, verifyPin, type PinAttempt } from '../pins/pinGuard.js';
import { redeemPin } from '../pins/redeemPin.js';

export const addedChildSchema = z.object({ studentId: z.uuid(), displayName: z.string() });

async function linkChild(context: CallerContext, attempt: PinAttempt): Promise<StoredPin> {
  const { db, caller, now } = context;
  const pin = await verifyPin(context, attempt);
  if (pin.role !== 'parent') throw new ApiError('parentPinRequired');

  await redeemPin(context, pin, async () => {
    // The account may have been deleted since the transaction began.
    const isOpenAccount = and(eq(users.id, caller.userId), isNull(users.deletedAt));
    requireRow(await db.select({ id: users.id }).from(users).where(isOpenAccount).for('share'));

    const { rowCount } = await db
      .insert(parentLinks)
      .values({ parentUserId: caller.userId, studentId: pin.holderId, createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ApiError('childAlreadyLinked');
    return caller.userId;
  });
  return pin;
}

/** True if the caller has used `pin` and is still linked, as in a retry after a lost reply. */
async function isRetry({ db, caller }: CallerContext, pin: StoredPin): Promise<boolean> {
  if (pin.usedByUserId !== caller.userId) return false;
  const isCallersLink = and(
    eq(parentLinks.parentUserId, caller.userId),
    eq(parentLinks.studentId, pin.holderId),
  );
  return (await db.$count(parentLinks, isCallersLink)) > 0;
}

export async function addChild(
  context: CallerContext,
  attempt: PinAttempt,
): Promise<z.infer<typeof addedChildSchema>> {
  const pin = await linkChild(context, attempt).catch(async (error: unknown) => {
    const refusedPin = error instanceof PinRefusedError ? error.pin : undefined;
    if (refusedPin && (await isRetry(context, refusedPin))) return refusedPin;
    throw error;
  });
  return { studentId: pin.holderId, displayName: pin.displayName };
}
