import { eq } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes, classTeachers } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { collectUserIds, listAudiences } from '../access/audiences.js';

/** Emits `data:changed` to the students, parents and teachers of `classIds`. */
export async function publishClassChange(
  context: TenantContext,
  classIds: string[],
): Promise<void> {
  // A class without students has teachers but no audience.
  const teachers = await context.db
    .selectDistinct({ id: classTeachers.teacherId })
    .from(classTeachers)
    .where(isAnyId(classTeachers.classId, classIds));
  const audienceUserIds = collectUserIds(await listAudiences(context, { classIds }));
  emitToUsers(context, [...teachers.map(({ id }) => id), ...audienceUserIds], 'data:changed', {});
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
