import { and } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { students } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { isTaughtBy } from '../access/classAccess.js';
import { lockStudents } from '../access/studentAccess.js';

/** Returns `studentIds` without duplicates, or throws `notFound` unless the caller teaches all. */
export async function lockTaughtStudents(
  context: CallerContext,
  studentIds: string[],
): Promise<string[]> {
  await lockStudents(context, studentIds);
  const taughtCount = await context.db.$count(
    students,
    and(
      isAnyId(students.id, studentIds),
      students.isActive,
      isTaughtBy(students.classId, context.caller.userId),
    ),
  );
  const distinctIds = [...new Set(studentIds)];
  if (taughtCount !== distinctIds.length) throw new ApiError('notFound');
  return distinctIds;
}
