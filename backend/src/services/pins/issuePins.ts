import { eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { registrationPins } from '../../db/schema/pins.js';
import { ApiError } from '../../errors/apiError.js';
import { findPins } from './findPins.js';
import { insertPins, type PinBatch } from './insertPins.js';
import {
  getPinHolder,
  listClassHolders,
  listStaffHolders,
  listStudentHolders,
  type PinHolder,
} from './pinHolders.js';
import { acquirePinLock, isPinLocked } from './pinState.js';
import { countActivePins, planHolderPins, planOwnPin, planPins } from './planPins.js';
import { requireUnusedPin } from './revokePins.js';

const MAX_ACTIVE_PARENT_PIN_COUNT = 4;

const pinScopeSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('class'), classId: z.uuid() }),
    z.object({ type: z.literal('staff') }),
    z.object({ type: z.literal('institution') }),
  ])
  .meta({ id: 'PinScope' });

export const pinBatchRequestSchema = z.object({
  scope: pinScopeSchema,
  parentsPerStudent: z.int().min(0).max(2).default(1),
  replaceUnused: z.boolean().default(false),
});

export const pinRequestSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('student'), studentId: z.uuid() }),
    z.object({ type: z.literal('parent'), studentId: z.uuid() }),
    z.object({ type: z.literal('staff'), userId: z.uuid() }),
  ])
  .meta({ id: 'PinRequest' });

export type PinRequest = z.infer<typeof pinRequestSchema>;

async function listHoldersInScope(
  context: TenantContext,
  scope: z.infer<typeof pinScopeSchema>,
): Promise<PinHolder[]> {
  if (scope.type === 'class') return listClassHolders(context, scope.classId);
  const staff = await listStaffHolders(context);
  return scope.type === 'staff' ? staff : [...(await listStudentHolders(context)), ...staff];
}

export async function issuePinBatch(
  context: TenantContext,
  { scope, ...options }: z.infer<typeof pinBatchRequestSchema>,
): Promise<PinBatch> {
  await acquirePinLock(context);
  return insertPins(context, planPins(await listHoldersInScope(context, scope), options));
}

/** One PIN that leaves the holder's active PINs valid. */
export async function issuePin(context: TenantContext, request: PinRequest): Promise<PinBatch> {
  await acquirePinLock(context);
  const holder = await getPinHolder(context, request);
  if (request.type !== 'parent') return insertPins(context, planOwnPin(holder, false));

  if (countActivePins(holder, 'parent') >= MAX_ACTIVE_PARENT_PIN_COUNT) {
    throw new ApiError('tooManyParentPins', { maxPinCount: MAX_ACTIVE_PARENT_PIN_COUNT });
  }
  const plan = planHolderPins(holder, 'parent', { pinCount: 1, replaceUnused: false });
  return insertPins(context, plan);
}

async function replacePins(context: TenantContext, condition: SQL): Promise<PinBatch> {
  const pins = await findPins(context, condition);
  return insertPins(context, { recipients: pins, replacedPinIds: pins.map((pin) => pin.id) });
}

export async function reissuePin(context: TenantContext, pinId: string): Promise<PinBatch> {
  await acquirePinLock(context);
  await requireUnusedPin(context, pinId);
  return replacePins(context, eq(registrationPins.id, pinId));
}

export async function reissueLockedPins(context: TenantContext): Promise<PinBatch> {
  await acquirePinLock(context);
  return replacePins(context, isPinLocked());
}
