import { and, eq, isNull, not } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes, classTeachers } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';

async function insertAssignments(
  { db }: TenantContext,
  assignments: (typeof classTeachers.$inferInsert)[],
): Promise<void> {
  if (assignments.length > 0)
    await db.insert(classTeachers).values(assignments).onConflictDoNothing();
}

/** Makes `teacherIds` the only teachers of the class. */
export async function setClassTeachers(
  context: TenantContext,
  classId: string,
  teacherIds: string[],
): Promise<void> {
  const { db } = context;
  const teacherCount = await db.$count(
    users,
    and(isAnyId(users.id, teacherIds), eq(users.role, 'teacher'), isNull(users.deletedAt)),
  );
  if (teacherCount !== new Set(teacherIds).size) throw new ApiError('notFound');

  await db
    .delete(classTeachers)
    .where(
      and(eq(classTeachers.classId, classId), not(isAnyId(classTeachers.teacherId, teacherIds))),
    );
  await insertAssignments(
    context,
    teacherIds.map((teacherId) => ({ classId, teacherId })),
  );
}

/** Makes `classIds` the only classes of the teacher. */
export async function setTeacherClasses(
  context: TenantContext,
  teacherId: string,
  classIds: string[],
): Promise<void> {
  const { db } = context;
  const classCount = await db.$count(classes, isAnyId(classes.id, classIds));
  if (classCount !== new Set(classIds).size) throw new ApiError('notFound');

  await db
    .delete(classTeachers)
    .where(
      and(eq(classTeachers.teacherId, teacherId), not(isAnyId(classTeachers.classId, classIds))),
    );
  await insertAssignments(
    context,
    classIds.map((classId) => ({ classId, teacherId })),
  );
}
