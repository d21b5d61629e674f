import type { Role } from '../../db/schema/users.js';
import type { PinRecipient } from './findPins.js';
import type { PinHolder } from './pinHolders.js';

export interface PinPlan {
  /** One entry per new PIN. */
  recipients: PinRecipient[];
  replacedPinIds: string[];
}

interface PinPlanOptions {
  /** How many parents each student should have, counting those who are already linked. */
  parentsPerStudent: number;
  /** Replaces active PINs. Otherwise they stay valid and their holders get no new ones. */
  replaceUnused: boolean;
}

export function countActivePins(holder: PinHolder, role: Role): number {
  return holder.pins.filter((pin) => pin.role === role && pin.state === 'active').length;
}

/** `pinCount` new PINs of `role`, which replace the holder's expired, revoked and locked ones. */
export function planHolderPins(
  holder: PinHolder,
  role: Role,
  { pinCount, replaceUnused }: { pinCount: number; replaceUnused: boolean },
): PinPlan {
  if (pinCount <= 0) return { recipients: [], replacedPinIds: [] };

  const { id: holderId, displayName, className } = holder;
  const replacedPins = holder.pins.filter(
    (pin) => pin.role === role && pin.state !== 'used' && (replaceUnused || pin.state !== 'active'),
  );
  return {
    recipients: Array.from({ length: pinCount }, () => ({
      role,
      holderId,
      displayName,
      className,
    })),
    replacedPinIds: replacedPins.map((pin) => pin.id),
  };
}

export function planOwnPin(holder: PinHolder, replaceUnused: boolean): PinPlan {
  const keepsActivePin = !replaceUnused && countActivePins(holder, holder.role) > 0;
  const pinCount = holder.isRegistered || keepsActivePin ? 0 : 1;
  return planHolderPins(holder, holder.role, { pinCount, replaceUnused });
}

function planParentPins(
  holder: PinHolder,
  { parentsPerStudent, replaceUnused }: PinPlanOptions,
): PinPlan {
  const missingParentCount = parentsPerStudent - holder.parentCount;
  const activePinCount = countActivePins(holder, 'parent');
  const pinCount = replaceUnused
    ? Math.max(missingParentCount, activePinCount)
    : missingParentCount - activePinCount;
  return planHolderPins(holder, 'parent', { pinCount, replaceUnused });
}

/** The PINs that `holders` and their parents need in order to register. */
export function planPins(holders: PinHolder[], options: PinPlanOptions): PinPlan {
  const plans = holders.flatMap((holder) => {
    const ownPlan = planOwnPin(holder, options.replaceUnused);
    return holder.role === 'student' ? [ownPlan, planParentPins(holder, options)] : [ownPlan];
  });
  return {
    recipients: plans.flatMap((plan) => plan.recipients),
    replacedPinIds: plans.flatMap((plan) => plan.replacedPinIds),
  };
}
