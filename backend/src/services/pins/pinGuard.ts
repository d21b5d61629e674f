import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { pinFailures, registrationPins } from '../../db/schema/pins.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError, CommittingApiError, type ErrorResponse } from '../../errors/apiError.js';
import { MS_PER_DAY } from '../../utils/calendar.js';
import { findPins, type StoredPin } from './findPins.js';
import { hashRegistrationPin, hashSlipName, pinDigitsSchema } from './pinDigits.js';
import { acquirePinLock, isPinActive } from './pinState.js';

const DEVICE_FAILURE_LIMIT = 5;
const DEVICE_LOCK_MINUTES = 15;
const NAME_FAILURE_LIMIT = 10;
const FAILURE_WINDOW_MS = 14 * MS_PER_DAY;
/** At this `failureCount × activePinCount`, guessing has had a 1% chance of finding a PIN. */
const NAME_STEP_THRESHOLD = 10_000;

export const pinAttemptSchema = z.object({
  deviceId: z.string().min(1).max(100),
  pin: pinDigitsSchema,
  slipName: z
    .string()
    .trim()
    .max(300)
    .optional()
    .describe('The name printed on the slip. Ignored unless the institution requires it.'),
});

export type PinAttempt = z.infer<typeof pinAttemptSchema>;

function getRefusalCode(pin: StoredPin | undefined): 'pinUsed' | 'pinExpired' | 'wrongPin' {
  if (pin?.state === 'used') return 'pinUsed';
  return pin?.state === 'expired' ? 'pinExpired' : 'wrongPin';
}

/** `pin` lets a service recognize the retry of a request that succeeded. It is never sent. */
export class PinRefusedError extends CommittingApiError {
  constructor(
    readonly pin: StoredPin | undefined,
    details?: ErrorResponse['details'],
  ) {
    super(getRefusalCode(pin), details);
  }
}

function getFailureWindowStart(now: Date): Date {
  return new Date(now.getTime() - FAILURE_WINDOW_MS);
}

export async function isSlipNameRequired({ db, now }: TenantContext): Promise<boolean> {
  // A factor above the threshold cannot change the result, so neither count reads more rows.
  const { rows } = await db.execute<{ product: number }>(sql`
    with recent_failures as (
      select from ${pinFailures}
      where ${pinFailures.createdAt} > ${getFailureWindowStart(now)}
      limit ${NAME_STEP_THRESHOLD}
    ), active_pins as (
      select from ${registrationPins} where ${isPinActive(now)} limit ${NAME_STEP_THRESHOLD}
    )
    select ((select count(*) from recent_failures) * (select count(*) from active_pins))::int
      as product`);
  return requireRow(rows).product >= NAME_STEP_THRESHOLD;
}

/** Throws `deviceLocked` during a lock, which every fifth failure of a device starts. */
async function requireUnlockedDevice(
  { db, now }: TenantContext,
  deviceId: string,
): Promise<{ failureCount: number }> {
  const [lastFailure] = await db
    .select({ sequenceNumber: pinFailures.sequenceNumber, createdAt: pinFailures.createdAt })
    .from(pinFailures)
    .where(eq(pinFailures.deviceId, deviceId))
    .orderBy(desc(pinFailures.sequenceNumber))
    .limit(1);
  if (!lastFailure) return { failureCount: 0 };

  // A transaction that waited for the PIN lock can have begun before the last failure.
  const elapsedMinutes = Math.max(now.getTime() - lastFailure.createdAt.getTime(), 0) / 60_000;
  const retryAfterMinutes = Math.ceil(DEVICE_LOCK_MINUTES - elapsedMinutes);
  if (lastFailure.sequenceNumber % DEVICE_FAILURE_LIMIT === 0 && retryAfterMinutes > 0) {
    throw new ApiError('deviceLocked', { retryAfterMinutes });
  }
  return { failureCount: lastFailure.sequenceNumber };
}

/** Returns the refusal's details: the attempts that remain, or the length of the new lock. */
async function recordDeviceFailure(
  { db, now }: TenantContext,
  deviceId: string,
  sequenceNumber: number,
): Promise<ErrorResponse['details']> {
  await db.delete(pinFailures).where(lte(pinFailures.createdAt, getFailureWindowStart(now)));
  await db.insert(pinFailures).values({ deviceId, sequenceNumber, createdAt: now });

  const failuresSinceLock = sequenceNumber % DEVICE_FAILURE_LIMIT;
  if (failuresSinceLock === 0) return { retryAfterMinutes: DEVICE_LOCK_MINUTES };
  return { remainingAttemptCount: DEVICE_FAILURE_LIMIT - failuresSinceLock };
}

/** A guess is tried against all namesakes, so it counts against all of them. */
async function recordNameFailure({ db, now }: TenantContext, nameHash: string): Promise<void> {
  const isAffected = and(eq(registrationPins.nameHash, nameHash), isPinActive(now));
  const pins = await db
    .update(registrationPins)
    .set({ nameFailureCount: sql`${registrationPins.nameFailureCount} + 1` })
    .where(isAffected)
    .returning({ nameFailureCount: registrationPins.nameFailureCount });
  if (pins.some((pin) => pin.nameFailureCount >= NAME_FAILURE_LIMIT)) {
    await db.update(registrationPins).set({ lockedAt: now }).where(isAffected);
  }
}

/**
 * The only lookup of a registration PIN by its digits. Returns the active PIN, or counts the
 * failure and throws `PinRefusedError`, which commits the transaction.
 */
export async function verifyPin(
  context: TenantContext,
  { deviceId, pin, slipName }: PinAttempt,
): Promise<StoredPin> {
  await acquirePinLock(context);
  const { failureCount } = await requireUnlockedDevice(context, deviceId);

  let nameHash: string | undefined;
  if (await isSlipNameRequired(context)) {
    if (!slipName) throw new ApiError('slipNameRequired');
    nameHash = hashSlipName(context, slipName);
  }

  const [storedPin] = await findPins(
    context,
    and(
      eq(registrationPins.pinHash, hashRegistrationPin(context, pin)),
      nameHash ? eq(registrationPins.nameHash, nameHash) : undefined,
    ),
  );
  if (storedPin?.state === 'active') return storedPin;

  const details = await recordDeviceFailure(context, deviceId, failureCount + 1);
  if (nameHash && !storedPin) await recordNameFailure(context, nameHash);
  throw new PinRefusedError(storedPin, details);
}
