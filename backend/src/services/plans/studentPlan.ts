import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { PLAN_ITEM_KINDS } from '../../catalog/planItemContent.js';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { classes, students } from '../../db/schema/classes.js';
import { disabledPlanItems, planItems } from '../../db/schema/plans.js';
import { planProgress, progressStatusEnum } from '../../db/schema/recitations.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { getToday } from '../../utils/calendar.js';
import { isStudentVisibleTo } from '../access/studentAccess.js';

export const planItemKindSchema = z.enum(PLAN_ITEM_KINDS).meta({ id: 'PlanItemKind' });
export const progressStatusSchema = z
  .enum(progressStatusEnum.enumValues)
  .meta({ id: 'ProgressStatus' });

export const planEntrySchema = z
  .object({
    planItemId: z.uuid(),
    kind: planItemKindSchema,
    title: z.string(),
    /** Null for a prayer. */
    verseCount: z.int().nullable(),
    status: progressStatusSchema,
    bestScore: z.int().nullable(),
    isAwaitingTeacher: z.boolean(),
    isReviewDue: z.boolean(),
  })
  .meta({ id: 'PlanEntry' });

export const studentPlanSchema = z
  .object({
    studentName: z.string(),
    grade: z.int(),
    passingGrade: z.int(),
    entries: z.array(planEntrySchema),
  })
  .meta({ id: 'StudentPlan' });

export type PlanEntry = z.infer<typeof planEntrySchema>;

/** A condition on `planItems`: the item is in the class's plan. */
export function isAssignedToClass(classId: string | SQLWrapper, grade: number | SQLWrapper): SQL {
  return sql`(
    ${planItems.grade} = ${grade}
    and ${planItems.archivedAt} is null
    and ${planItems.id} not in (
      select disabled.plan_item_id from ${disabledPlanItems} disabled
      where disabled.class_id = ${classId}
    )
  )`;
}

const planEntryObject = buildJsonObject({
  planItemId: planItems.id,
  kind: planItems.kind,
  title: planItems.title,
  verseCount: sql`${planItems.lastVerse} - ${planItems.firstVerse} + 1`,
  status: sql`coalesce(${planProgress.status}, 'notStarted')`,
  bestScore: planProgress.bestScore,
  isAwaitingTeacher: sql`${planProgress.pendingSince} is not null`,
  isReviewDue: sql`(${planProgress.reviewDueDate} <= ${sql.placeholder('today')}) is true`,
});

/** A student's plan, for a query on `students` with `classes` joined. Placeholder: `today`. */
export function selectPlanEntries(): SQL<PlanEntry[]> {
  return selectJsonArray(sql`
    select ${planEntryObject}
    from ${planItems} left join ${planProgress}
      on ${planProgress.planItemId} = ${planItems.id} and ${planProgress.studentId} = ${students.id}
    where ${isAssignedToClass(classes.id, classes.grade)}
    order by ${planItems.sortOrder}
  `);
}

const studentPlanQuery = prepareQuery('studentPlan', (db) =>
  db
    .select({
      studentName: students.displayName,
      grade: classes.grade,
      passingGrade: classes.passingGrade,
      entries: selectPlanEntries(),
    })
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(
      and(
        eq(students.id, sql.placeholder('studentId')),
        isStudentVisibleTo(sql.placeholder('userId')),
      ),
    ),
);

export async function getStudentPlan(
  context: CallerContext,
  studentId: string,
): Promise<z.infer<typeof studentPlanSchema>> {
  const parameters = { studentId, userId: context.caller.userId, today: getToday(context) };
  return requireRow(await studentPlanQuery(context.db).execute(parameters));
}
