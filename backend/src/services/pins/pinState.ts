import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { institutions } from '../../db/schema/institutions.js';
import { registrationPins } from '../../db/schema/pins.js';

const { usedAt, revokedAt, lockedAt, expiresAt } = registrationPins;

/** `locked`: revoked by failures against the holder's name. */
export const pinStateSchema = z
  .enum(['active', 'used', 'expired', 'revoked', 'locked'])
  .meta({ id: 'PinState' });

export type PinState = z.infer<typeof pinStateSchema>;

export function selectPinState(now: Date | Placeholder): SQL<PinState> {
  return sql<PinState>`case
    when ${usedAt} is not null then 'used'
    when ${revokedAt} is not null then 'revoked'
    when ${lockedAt} is not null then 'locked'
    when ${expiresAt} <= ${now} then 'expired'
    else 'active'
  end`;
}

/** Matches `registration_pins_active_index`. */
export function isPinActive(now: Date | Placeholder): SQL {
  return sql`(${usedAt} is null and ${revokedAt} is null and ${lockedAt} is null and ${expiresAt} > ${now})`;
}

/** Matches `registration_pins_locked_index`. */
export function isPinLocked(): SQL {
  return sql`(${lockedAt} is not null and ${revokedAt} is null)`;
}

/** Serializes the institution's PIN attempts and PIN generation on its row in `institutions`. */
export async function acquirePinLock({ db }: TenantContext): Promise<void> {
  await db.select({ id: institutions.id }).from(institutions).for('no key update');
}
