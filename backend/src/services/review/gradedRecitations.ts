import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, students } from '../../db/schema/classes.js';
import { planItems } from '../../db/schema/plans.js';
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

const gradedPageQuery = prepareQuery('gradedRecitationPage', (db) =>
  db
    .select({
      id: recitations.id,
      studentName: students.displayName,
      className: classes.name,
      planItemTitle: planItems.title,
      teacherGrade: sql<number>`${recitations.teacherGrade}`,
      passed: sql<boolean>`${recitations.passed}`,
      isInClass: sql<boolean>`${recitations.fileId} is null`,
      gradedAt: sql`${recitations.gradedAt}`.mapWith(recitations.gradedAt),
    })
    .from(recitations)
    .innerJoin(students, eq(students.id, recitations.studentId))
    .innerJoin(classes, eq(classes.id, students.classId))
    .innerJoin(planItems, eq(planItems.id, recitations.planItemId))
    .where(
      and(
        eq(recitations.gradedByUserId, sql.placeholder('userId')),
        matchesScope(recitations.planItemId),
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
