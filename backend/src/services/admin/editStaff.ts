import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { ApiError } from '../../errors/apiError.js';
import { listClassFollowerIds } from '../access/audiences.js';
import { lockRoster } from '../roster/lockRoster.js';
import { publishRosterChange } from '../roster/publishRosterChange.js';
import { closeUserAccount } from './closeUserAccount.js';
import { assignedIdsSchema, personNameSchema } from './inputSchemas.js';
import { getStaffMember, staffRoleSchema, type StaffMember } from './readStaff.js';
import { setTeacherClasses } from './teacherAssignments.js';

const staffFieldsSchema = z.object({
  displayName: personNameSchema,
  classIds: assignedIdsSchema.describe('Empty for an admin'),
});

export const newStaffMemberSchema = staffFieldsSchema.extend({
  id: z.uuid(),
  role: staffRoleSchema,
});
export const staffChangesSchema = staffFieldsSchema.partial();

export async function updateStaffMember(
  context: TenantContext,
  userId: string,
  { displayName, classIds }: z.infer<typeof staffChangesSchema>,
): Promise<StaffMember> {
  await lockRoster(context);
  const stored = await getStaffMember(context, userId);
  if (stored.role === 'admin' && classIds?.length) throw new ApiError('adminCannotTeach');

  if (displayName) await context.db.update(users).set({ displayName }).where(eq(users.id, userId));
  if (classIds) await setTeacherClasses(context, userId, classIds);

  const affectedClassIds = [...stored.classes.map(({ id }) => id), ...(classIds ?? [])];
  await publishRosterChange(context, [
    stored.id,
    ...(await listClassFollowerIds(context, affectedClassIds)),
  ]);
  return getStaffMember(context, userId);
}

/** Adds a user without credentials. A retry with the same `id` updates all but their role. */
export async function createStaffMember(
  context: TenantContext,
  { id, role, ...fields }: z.infer<typeof newStaffMemberSchema>,
): Promise<StaffMember> {
  await lockRoster(context);
  await context.db
    .insert(users)
    .values({ id, role, displayName: fields.displayName, createdAt: context.now })
    .onConflictDoNothing();
  if ((await getStaffMember(context, id)).role !== role) throw new ApiError('idAlreadyUsed');
  return updateStaffMember(context, id, fields);
}

export async function removeStaffMember(context: TenantContext, userId: string): Promise<void> {
  const member = await getStaffMember(context, userId);
  await closeUserAccount(context, member.id);
}
