import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classTeachers } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { collectUserIds, listAudiences } from '../access/audiences.js';

/** The admins who can sign in. */
export async function listAdminUserIds({ db }: TenantContext): Promise<string[]> {
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'admin'), isNotNull(users.registeredAt), isNull(users.deletedAt)));
  return admins.map(({ id }) => id);
}

/** The accounts of the active students among `studentIds`, of their parents and of their teachers. */
export async function listStudentFollowerIds(
  context: TenantContext,
  studentIds: readonly string[],
): Promise<string[]> {
  return collectUserIds(await listAudiences(context, { studentIds }));
}

/** The teachers of the classes, their active students and those students' parents. */
export async function listClassFollowerIds(
  context: TenantContext,
  classIds: readonly string[],
): Promise<string[]> {
  const teachers = await context.db
    .select({ id: classTeachers.teacherId })
    .from(classTeachers)
    .where(isAnyId(classTeachers.classId, classIds));
  return [
    ...teachers.map(({ id }) => id),
    ...collectUserIds(await listAudiences(context, { classIds })),
  ];
}

/** Emits `data:changed` to every admin and to `affectedUserIds`. */
export async function publishRosterChange(
  context: TenantContext,
  affectedUserIds: readonly string[] = [],
): Promise<void> {
  const userIds = new Set([...(await listAdminUserIds(context)), ...affectedUserIds]);
  emitToUsers(context, [...userIds], 'data:changed', {});
}
