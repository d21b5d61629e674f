import { eq } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classTeachers } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { ApiError } from '../../errors/apiError.js';
import { listClassFollowerIds } from '../access/audiences.js';
import { anonymizeMessages } from '../messages/anonymizeMessages.js';
import { revokeUnusedPins } from '../pins/revokePins.js';
import { lockRoster } from '../roster/lockRoster.js';
import { listAdminUserIds, publishRosterChange } from '../roster/publishRosterChange.js';
import { revokeUserSessions } from '../sessions/sessions.js';

/**
 * Removes a user's name, credentials, sessions, unused PINs, notifications and classes, and
 * disconnects their sockets. The row stays for the grades and messages that reference it.
 * It takes `lockRoster`, so call it before `lockStudents`.
 * @throws ApiError `lastAdmin` if no other admin can sign in.
 */
export async function closeUserAccount(context: TenantContext, userId: string): Promise<void> {
  const { db, now } = context;
  await lockRoster(context);
  const adminUserIds = await listAdminUserIds(context);
  if (adminUserIds.length === 1 && adminUserIds.includes(userId)) throw new ApiError('lastAdmin');

  await anonymizeMessages(context, userId);
  await db
    .update(users)
    .set({ displayName: '', username: null, usernameKey: null, passwordHash: null, deletedAt: now })
    .where(eq(users.id, userId));
  await revokeUnusedPins(context, { userIds: [userId] });
  await revokeUserSessions(context, [userId]);

  const assignments = await db
    .delete(classTeachers)
    .where(eq(classTeachers.teacherId, userId))
    .returning({ classId: classTeachers.classId });
  const classIds = assignments.map(({ classId }) => classId);
  await publishRosterChange(context, await listClassFollowerIds(context, classIds));
}
