import type { Role, Schemas } from '../../api/types';
import type { Tone } from '../../theme';

type PinStatus = Schemas['PinState'] | 'registered' | 'none';

export const PIN_STATUS_TONES: Record<PinStatus, Tone> = {
  registered: 'green',
  used: 'green',
  active: 'blue',
  expired: 'amber',
  locked: 'red',
  revoked: 'neutral',
  none: 'neutral',
};

const UNUSED_STATES_BY_PRIORITY = ['active', 'locked', 'expired', 'revoked'] as const;

/** The roles that register with the holder's PINs. */
export function listHolderRoles(holder: Schemas['PinHolder']): Role[] {
  return holder.role === 'student' ? ['student', 'parent'] : [holder.role];
}

/** How far the holder, or with the `parent` role their family, is from having an account. */
export function getPinStatus(holder: Schemas['PinHolder'], role: Role): PinStatus {
  if (role === 'parent' ? holder.parentCount > 0 : holder.isRegistered) return 'registered';
  const states = holder.pins.filter((pin) => pin.role === role).map((pin) => pin.state);
  return UNUSED_STATES_BY_PRIORITY.find((state) => states.includes(state)) ?? 'none';
}
