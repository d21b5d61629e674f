import { and, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { registrationPins } from '../../db/schema/pins.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { MS_PER_DAY } from '../../utils/calendar.js';
import { roleSchema } from '../sessions/currentUser.js';
import { isStaffRole } from './findPins.js';
import { generatePinDigits, hashRegistrationPin, hashSlipName } from './pinDigits.js';
import type { PinPlan } from './planPins.js';

const PIN_LIFETIME_MS = 14 * MS_PER_DAY;
/** Half of all six-digit values, so that a free one takes at most two draws on average. */
const MAX_STORED_PIN_COUNT = 500_000;

const pinSlipSchema = z
  .object({
    pin: z.string(),
    role: roleSchema,
    displayName: z.string(),
    className: z.string().nullable(),
  })
  .meta({ id: 'PinSlip' });

/** The only place where the digits exist. */
export const pinBatchSchema = z
  .object({ expiresAt: z.date(), slips: z.array(pinSlipSchema) })
  .meta({ id: 'PinBatch' });

export type PinBatch = z.infer<typeof pinBatchSchema>;

/** Draws digits whose hash is not in `takenHashes`, and adds the hash to it. */
function drawUniquePin(
  context: TenantContext,
  takenHashes: Set<string>,
): { pin: string; pinHash: string } {
  const pin = generatePinDigits();
  const pinHash = hashRegistrationPin(context, pin);
  if (takenHashes.has(pinHash)) return drawUniquePin(context, takenHashes);
  takenHashes.add(pinHash);
  return { pin, pinHash };
}

/** One JSON value is read several times faster than a row per PIN. */
async function loadPinHashes({ db }: TenantContext): Promise<Set<string>> {
  const pinHashes = sql<string[] | null>`json_agg(${registrationPins.pinHash})`;
  return new Set(requireRow(await db.select({ pinHashes }).from(registrationPins)).pinHashes);
}

/** Applies a plan in three statements. The caller holds `acquirePinLock`. */
export async function insertPins(
  context: TenantContext,
  { recipients, replacedPinIds }: PinPlan,
): Promise<PinBatch> {
  const { db, now } = context;
  if (recipients.length === 0) throw new ApiError('noPinsToIssue');

  // Read before the deletion, so that the digits of a replaced slip go to nobody else.
  const takenHashes = await loadPinHashes(context);
  if (takenHashes.size + recipients.length > MAX_STORED_PIN_COUNT) {
    throw new ApiError('tooManyPins', { maxPinCount: MAX_STORED_PIN_COUNT });
  }
  await db
    .delete(registrationPins)
    .where(and(isAnyId(registrationPins.id, replacedPinIds), isNull(registrationPins.usedAt)));

  const slips = recipients.map((recipient) => ({
    ...recipient,
    ...drawUniquePin(context, takenHashes),
  }));
  const rows = slips.map(({ role, holderId, pinHash, displayName }) => ({
    role,
    [isStaffRole(role) ? 'user_id' : 'student_id']: holderId,
    pin_hash: pinHash,
    name_hash: hashSlipName(context, displayName),
  }));
  const expiresAt = new Date(now.getTime() + PIN_LIFETIME_MS);
  await db.execute(sql`
    insert into ${registrationPins}
      (role, student_id, user_id, pin_hash, name_hash, created_at, expires_at)
    select role, student_id, user_id, pin_hash, name_hash, ${now}, ${expiresAt}
    from json_populate_recordset(null::registration_pins, ${JSON.stringify(rows)})`);
  return { expiresAt, slips };
}
