import { eq } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { registrationPins } from '../../db/schema/pins.js';
import { users } from '../../db/schema/users.js';
import { emitToUsers } from '../../realtime/emit.js';
import { lockStudents } from '../access/studentAccess.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { listAdminUserIds } from '../roster/publishRosterChange.js';
import { findPins, isStaffRole, type StoredPin } from './findPins.js';
import { PinRefusedError } from './pinGuard.js';

const STAFF_PIN_TITLES = {
  teacher: { tr: "Öğretmen PIN'i kullanıldı", en: 'A teacher PIN was used' },
  admin: { tr: "Yönetici PIN'i kullanıldı", en: 'An admin PIN was used' },
};

/** Locks the holder before the PIN, in the order in which removing a person locks them. */
async function lockActivePin(context: TenantContext, pin: StoredPin): Promise<void> {
  const { db } = context;
  if (isStaffRole(pin.role)) {
    await db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, pin.holderId))
      .for('no key update');
  } else {
    await lockStudents(context, [pin.holderId]);
  }
  const isThisPin = eq(registrationPins.id, pin.id);
  await db
    .select({ id: registrationPins.id })
    .from(registrationPins)
    .where(isThisPin)
    .for('update');

  const [currentPin] = await findPins(context, isThisPin);
  if (currentPin?.state !== 'active') throw new PinRefusedError(currentPin);
}

async function notifyAdmins(context: TenantContext, pin: StoredPin, userId: string): Promise<void> {
  const adminIds = (await listAdminUserIds(context)).filter((adminId) => adminId !== userId);
  emitToUsers(context, adminIds, 'data:changed', {});
  if (!isStaffRole(pin.role)) return;

  const titles = STAFF_PIN_TITLES[pin.role];
  await sendNotifications(context, [
    {
      userIds: adminIds,
      category: 'security',
      target: { type: 'staff' },
      subjectUserId: userId,
      text: {
        tr: { title: titles.tr, body: `${pin.displayName} adına bir hesap açıldı.` },
        en: { title: titles.en, body: `An account was created for ${pin.displayName}.` },
      },
    },
  ]);
}

/**
 * Uses up a PIN that `verifyPin` returned, unless it has been used or revoked since. `bindUser`
 * makes the change that the PIN grants and returns the id of the user who received it.
 */
export async function redeemPin(
  context: TenantContext,
  pin: StoredPin,
  bindUser: () => Promise<string>,
): Promise<string> {
  await lockActivePin(context, pin);
  const userId = await bindUser();
  await context.db
    .update(registrationPins)
    .set({ usedAt: context.now, usedByUserId: userId })
    .where(eq(registrationPins.id, pin.id));
  await notifyAdmins(context, pin, userId);
  return userId;
}
