import { eq } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes, students } from '../../db/schema/classes.js';
import type { StoredRoster } from '../../roster/diff/storedRoster.js';

/** Rows are ordered by id, so that an unchanged roster gives an identical diff. */
export async function readStoredRoster({ db }: TenantContext): Promise<StoredRoster> {
  return {
    classes: await db
      .select({
        id: classes.id,
        name: classes.name,
        grade: classes.grade,
        k12ExternalId: classes.k12ExternalId,
      })
      .from(classes)
      .orderBy(classes.id),
    students: await db
      .select({
        id: students.id,
        classId: students.classId,
        className: classes.name,
        grade: classes.grade,
        studentNumber: students.studentNumber,
        displayName: students.displayName,
        k12ExternalId: students.k12ExternalId,
        isActive: students.isActive,
      })
      .from(students)
      .innerJoin(classes, eq(classes.id, students.classId))
      .orderBy(students.id),
  };
}
