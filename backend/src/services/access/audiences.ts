import { sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { students } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';

/** The users who follow one student. */
export interface StudentAudience {
  studentId: string;
  studentName: string;
  studentUserId: string | null;
  parentUserIds: string[];
  teacherUserIds: string[];
}

/** One audience per active student among `studentIds` or in `classIds`. */
export function listAudiences(
  { db }: TenantContext,
  scope: { studentIds: readonly string[] } | { classIds: readonly string[] },
): Promise<StudentAudience[]> {
  const isInScope =
    'studentIds' in scope
      ? isAnyId(students.id, scope.studentIds)
      : isAnyId(students.classId, scope.classIds);
  return db
    .select({
      studentId: students.id,
      studentName: students.displayName,
      studentUserId: students.userId,
      parentUserIds: sql<string[]>`array(
        select parent_user_id from parent_links where student_id = students.id
      )`,
      teacherUserIds: sql<string[]>`array(
        select teacher_id from class_teachers where class_teachers.class_id = students.class_id
      )`,
    })
    .from(students)
    .where(sql`${students.isActive} and ${isInScope}`);
}

export function collectUserIds(audiences: StudentAudience[]): string[] {
  const userIds = audiences.flatMap((audience) =>
    [audience.studentUserId ?? [], audience.parentUserIds, audience.teacherUserIds].flat(),
  );
  return [...new Set(userIds)];
}
