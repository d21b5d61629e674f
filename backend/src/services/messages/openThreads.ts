import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { classes, students } from '../../db/schema/classes.js';
import { threads } from '../../db/schema/messages.js';
import { users } from '../../db/schema/users.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { isTaughtBy } from '../access/classAccess.js';
import { isStudentVisibleTo } from '../access/studentAccess.js';
import type { ThreadReference } from './messageSchemas.js';

export const directThreadSchema = z.object({
  /** The other member. */
  userId: z.uuid(),
  /** The student whom both members follow. */
  studentId: z.uuid(),
});

/** Finds or creates the thread between a student's teacher and that student or their parent. */
export async function openDirectThread(
  { db, caller, now }: CallerContext,
  { userId, studentId }: z.infer<typeof directThreadSchema>,
): Promise<ThreadReference> {
  const members = await db
    .select({ id: users.id, role: users.role })
    .from(users)
    .innerJoin(students, eq(students.id, studentId))
    .where(
      and(
        isAnyId(users.id, [caller.userId, userId]),
        isNotNull(users.passwordHash),
        isStudentVisibleTo(users.id),
      ),
    );
  const teacherId = requireRow(members.filter(({ role }) => role === 'teacher')).id;
  const familyUserId = requireRow(members.filter(({ role }) => role !== 'teacher')).id;

  return requireRow(
    await db
      .insert(threads)
      .values({ kind: 'direct', teacherId, familyUserId, studentId, updatedAt: now })
      // An update that changes nothing makes the statement return the existing row.
      .onConflictDoUpdate({
        target: [threads.familyUserId, threads.teacherId, threads.studentId],
        set: { kind: 'direct' },
      })
      .returning({ threadId: threads.id }),
  );
}

/** Finds or creates the group thread of each class, and locks them in the order of their classes. */
export async function lockGroupThreads(
  { db, caller, now }: CallerContext,
  classIds: readonly string[],
): Promise<ThreadReference[]> {
  const taughtClasses = await db
    .select({ classId: classes.id })
    .from(classes)
    .where(and(isAnyId(classes.id, classIds), isTaughtBy(classes.id, caller.userId)))
    .orderBy(classes.id);
  if (taughtClasses.length < new Set(classIds).size) throw new ApiError('notFound');

  return db
    .insert(threads)
    .values(
      taughtClasses.map(({ classId }) => ({ kind: 'group' as const, classId, updatedAt: now })),
    )
    .onConflictDoUpdate({ target: threads.classId, set: { kind: 'group' } })
    .returning({ threadId: threads.id });
}

export async function openGroupThread(
  context: CallerContext,
  classId: string,
): Promise<ThreadReference> {
  return requireRow(await lockGroupThreads(context, [classId]));
}
