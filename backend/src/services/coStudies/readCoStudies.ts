import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { coStudies } from '../../db/schema/coStudies.js';
import { planItems } from '../../db/schema/plans.js';
import { userNameUnlessDeleted, users } from '../../db/schema/users.js';
import {
  isBeforeCursor,
  toTimePage,
  toTimePageParameters,
  type Page,
  type TimePageQuery,
} from '../../utils/paging.js';
import { requireStudentAccess } from '../access/studentAccess.js';

export const coStudySchema = z
  .object({
    id: z.uuid(),
    parentUserId: z.uuid(),
    /** Null after the parent's account is deleted. */
    parentName: z.string().nullable(),
    planItemTitle: z.string(),
    minutes: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: 'CoStudy' });

type CoStudy = z.infer<typeof coStudySchema>;

/** Needs `planItems` and the parent's row of `users` joined. */
export const coStudyColumns = {
  id: coStudies.id,
  parentUserId: coStudies.parentUserId,
  parentName: userNameUnlessDeleted,
  planItemTitle: planItems.title,
  minutes: coStudies.minutes,
  createdAt: coStudies.createdAt,
};

/** A condition on `coStudies`: the entry counts for `studentId`. */
export function isCountedCoStudy(studentId: SQLWrapper): SQL {
  return sql`(${coStudies.studentId} = ${studentId} and ${coStudies.voidedAt} is null)`;
}

const coStudyPageQuery = prepareQuery('coStudyPage', (db) =>
  db
    .select(coStudyColumns)
    .from(coStudies)
    .innerJoin(users, eq(users.id, coStudies.parentUserId))
    .innerJoin(planItems, eq(planItems.id, coStudies.planItemId))
    .where(and(isCountedCoStudy(sql.placeholder('studentId')), isBeforeCursor(coStudies)))
    .orderBy(desc(coStudies.createdAt), desc(coStudies.id))
    .limit(sql.placeholder('rowLimit')),
);

export async function listCoStudies(
  context: CallerContext,
  studentId: string,
  query: TimePageQuery,
): Promise<Page<CoStudy>> {
  await requireStudentAccess(context, studentId);
  const rows = await coStudyPageQuery(context.db).execute({
    studentId,
    ...toTimePageParameters(query),
  });
  return toTimePage(rows, query);
}
