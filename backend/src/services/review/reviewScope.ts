import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { students } from '../../db/schema/classes.js';
import { isTaughtBy, requireTaughtClass } from '../access/classAccess.js';

/** Narrows a teacher's list, which otherwise covers all of their classes and items. */
export const reviewScopeSchema = z.object({
  classId: z.uuid().optional(),
  planItemId: z.uuid().optional(),
});

/** Needs `students` joined, and the parameters of `resolveScopeParameters`. */
export function matchesScope(planItemId: SQLWrapper): SQL {
  return sql`(
    ${students.isActive}
    and ${isTaughtBy(students.classId, sql.placeholder('userId'))}
    and (${students.classId} = ${sql.placeholder('classId')}) is not false
    and (${planItemId} = ${sql.placeholder('planItemId')}) is not false
  )`;
}

/** Throws `notFound` for a `classId` that the caller does not teach. */
export async function resolveScopeParameters(
  context: CallerContext,
  { classId, planItemId }: z.infer<typeof reviewScopeSchema>,
): Promise<{ userId: string; classId: string | null; planItemId: string | null }> {
  if (classId) await requireTaughtClass(context, classId);
  return {
    userId: context.caller.userId,
    classId: classId ?? null,
    planItemId: planItemId ?? null,
  };
}
