import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { PLAN_ITEM_KINDS } from '../../catalog/planItemContent.js';
import type { CallerContext, TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { disabledPlanItems, planItems } from '../../db/schema/plans.js';
import {
  planProgress,
  progressStatusEnum,
  type ProgressStatus,
} from '../../db/schema/recitations.js';
import { getToday } from '../../utils/calendar.js';
import { requireStudentAccess, type AccessibleStudent } from '../access/studentAccess.js';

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

const planEntriesQuery = prepareQuery('planEntries', (db) =>
  db
    .select({
      planItemId: planItems.id,
      kind: planItems.kind,
      title: planItems.title,
      verseCount: sql<number | null>`${planItems.lastVerse} - ${planItems.firstVerse} + 1`,
      status: sql<ProgressStatus>`coalesce(${planProgress.status}, 'notStarted')`,
      bestScore: planProgress.bestScore,
      isAwaitingTeacher: sql<boolean>`${planProgress.pendingSince} is not null`,
      isReviewDue: sql<boolean>`(${planProgress.reviewDueDate} <= ${sql.placeholder('today')}) is true`,
    })
    .from(planItems)
    .leftJoin(
      planProgress,
      and(
        eq(planProgress.planItemId, planItems.id),
        eq(planProgress.studentId, sql.placeholder('studentId')),
      ),
    )
    .where(isAssignedToClass(sql.placeholder('classId'), sql.placeholder('grade')))
    .orderBy(planItems.sortOrder),
);

export function listPlanEntries(
  context: TenantContext,
  { id: studentId, classId, grade }: Pick<AccessibleStudent, 'id' | 'classId' | 'grade'>,
): Promise<PlanEntry[]> {
  const today = getToday(context);
  return planEntriesQuery(context.db).execute({ studentId, classId, grade, today });
}

export async function getStudentPlan(
  context: CallerContext,
  studentId: string,
): Promise<z.infer<typeof studentPlanSchema>> {
  const student = await requireStudentAccess(context, studentId);
  const entries = await listPlanEntries(context, student);
  const { displayName: studentName, grade, passingGrade } = student;
  return { studentName, grade, passingGrade, entries };
}
