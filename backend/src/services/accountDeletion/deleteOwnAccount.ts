import { eq, or } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { passwordResets, registrationPins } from '../../db/schema/pins.js';
import { rosterImports } from '../../db/schema/rosters.js';
import { lockStudents } from '../access/studentAccess.js';
import { closeUserAccount } from '../admin/closeUserAccount.js';
import { requireOwnPassword } from '../profile/requireOwnPassword.js';
import { lockRoster } from '../roster/lockRoster.js';
import { deleteParentRecords, listChildIds } from './deleteParentRecords.js';
import { deleteStudentRecords } from './deleteStudentRecords.js';
import { deleteTeacherRecords } from './deleteTeacherRecords.js';

async function deleteUserRecords({ db, caller: { userId } }: CallerContext): Promise<void> {
  await db.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await db
    .delete(registrationPins)
    .where(or(eq(registrationPins.userId, userId), eq(registrationPins.usedByUserId, userId)));
  await db.delete(rosterImports).where(eq(rosterImports.uploaderUserId, userId));
}

/** @throws ApiError `wrongPassword`, `rateLimited` or `lastAdmin`. */
export async function deleteOwnAccount(context: CallerContext, password: string): Promise<void> {
  const { userId, role, studentId } = context.caller;
  await requireOwnPassword(context, password);

  // Students are locked before the user's row, in the order in which a grade's notification does.
  await lockRoster(context);
  const studentIds = studentId ? [studentId] : await listChildIds(context);
  await lockStudents(context, studentIds);

  await closeUserAccount(context, userId);
  await deleteUserRecords(context);
  if (studentId) await deleteStudentRecords(context, studentId);
  if (role === 'parent') await deleteParentRecords(context, studentIds);
  if (role === 'teacher') await deleteTeacherRecords(context);
}
