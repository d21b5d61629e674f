import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CallerContext, TenantContext } from '../../context.js';
import { acquireAdvisoryLock } from '../../db/advisoryLock.js';
import { planItems } from '../../db/schema/plans.js';
import { requireRow } from '../../db/sqlHelpers.js';

export type PlanItem = typeof planItems.$inferSelect;

/** A condition on `planItems`: the user teaches a class of the item's grade. */
export function isEditableBy(userId: string | SQLWrapper): SQL {
  return sql`plan_items.grade in (
    select classes.grade from class_teachers
    join classes on classes.id = class_teachers.class_id
    where class_teachers.teacher_id = ${userId}
  )`;
}

/** The item, if the caller may edit it. No row can start to reference it until commit. */
export async function lockEditableItem(
  { db, caller }: CallerContext,
  planItemId: string,
): Promise<PlanItem> {
  return requireRow(
    await db
      .select()
      .from(planItems)
      .where(and(eq(planItems.id, planItemId), isEditableBy(caller.userId)))
      .for('update'),
  );
}

/** Serializes additions to and reorderings of a grade's plan, and returns its items in order. */
export async function lockGradePlan(
  { db, institutionId }: TenantContext,
  grade: number,
): Promise<PlanItem[]> {
  await acquireAdvisoryLock(db, `plan:${institutionId}:${grade}`);
  return db.select().from(planItems).where(eq(planItems.grade, grade)).orderBy(planItems.sortOrder);
}
