import { eq } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes } from '../../db/schema/classes.js';
import { emitToUsers } from '../../realtime/emit.js';
import { listClassFollowerIds } from '../access/audiences.js';

/** Emits `data:changed` to the students, parents and teachers of `classIds`. */
export async function publishClassChange(
  context: TenantContext,
  classIds: string[],
): Promise<void> {
  emitToUsers(context, await listClassFollowerIds(context, classIds), 'data:changed', {});
}

export async function publishPlanChange(context: TenantContext, grade: number): Promise<void> {
  const gradeClasses = await context.db
    .select({ id: classes.id })
    .from(classes)
    .where(eq(classes.grade, grade));
  await publishClassChange(
    context,
    gradeClasses.map(({ id }) => id),
  );
}
