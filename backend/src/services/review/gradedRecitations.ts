import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { recitations } from '../../db/schema/recitations.js';
import {
  isBeforeCursor,
  toTimePage,
  toTimePageParameters,
  type Page,
  type TimePageQuery,
} from '../../utils/paging.js';
import { matchesScope, resolveScopeParameters, type reviewScopeSchema } from './reviewScope.js';

export const gradedRecitationSchema = z
  .object({
    id: z.uuid(),
    studentName: z.string(),
    className: z.string(),
    planItemTitle: z.string(),
    teacherGrade: z.int(),
    passed: z.boolean(),
    isInClass: z.boolean(),
    gradedAt: z.date(),
  })
  .meta({ id: 'GradedRecitation' });

// `limit 1` keeps this a per-row lookup, so the scan of the `graded_at` index stops after one page.
const visibleNames = sql`(
  select students.display_name as student_name, classes.name as class_name, plan_items.title
  from students
  join classes on classes.id = students.class_id
  join plan_items on plan_items.id = recitations.plan_item_id
  where students.id = recitations.student_id and ${matchesScope(recitations.planItemId)}
  limit 1
) names`;

const gradedPageQuery = prepareQuery('gradedRecitationPage', (db) =>
  db
    .select({
      id: recitations.id,
      studentName: sql<string>`names.student_name`,
      className: sql<string>`names.class_name`,
      planItemTitle: sql<string>`names.title`,
      teacherGrade: sql<number>`${recitations.teacherGrade}`,
      passed: sql<boolean>`${recitations.passed}`,
      isInClass: sql<boolean>`${recitations.fileId} is null`,
      gradedAt: sql`${recitations.gradedAt}`.mapWith(recitations.gradedAt),
    })
    .from(recitations)
    .crossJoinLateral(visibleNames)
    .where(
      and(
        eq(recitations.gradedByUserId, sql.placeholder('userId')),
        isBeforeCursor({ createdAt: recitations.gradedAt, id: recitations.id }),
      ),
    )
    .orderBy(desc(recitations.gradedAt), desc(recitations.id))
    .limit(sql.placeholder('rowLimit')),
);

/** The caller's own grades for the students whom they still teach, latest first. */
export async function listGradedRecitations(
  context: CallerContext,
  query: z.infer<typeof reviewScopeSchema> & TimePageQuery,
): Promise<Page<z.infer<typeof gradedRecitationSchema>>> {
  const rows = await gradedPageQuery(context.db).execute({
    ...(await resolveScopeParameters(context, query)),
    ...toTimePageParameters(query),
  });
  return toTimePage(
    rows.map((row) => ({ ...row, createdAt: row.gradedAt })),
    query,
  );
}
