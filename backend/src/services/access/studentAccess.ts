import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CallerContext, TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, parentLinks, students } from '../../db/schema/classes.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { isTaughtBy } from './classAccess.js';

/** The roles that follow a student's development. Admins manage the roster and see none of it. */
export const JOURNEY_ROLES = ['student', 'parent', 'teacher'] as const;

export interface AccessibleStudent {
  id: string;
  userId: string | null;
  displayName: string;
  points: number;
  classId: string;
  className: string;
  grade: number;
  passingGrade: number;
  moodVisibleToParents: boolean;
}

/** A condition on `students`: the user is that student, their parent or their teacher. */
export function isStudentVisibleTo(userId: string | SQLWrapper): SQL {
  return sql`(${students.isActive} and (
    ${students.userId} = ${userId}
    or ${isTaughtBy(students.classId, userId)}
    or ${students.id} in (select student_id from ${parentLinks} where parent_user_id = ${userId})
  ))`;
}

const accessibleStudentQuery = prepareQuery('accessibleStudent', (db) =>
  db
    .select({
      id: students.id,
      userId: students.userId,
      displayName: students.displayName,
      points: students.points,
      classId: classes.id,
      className: classes.name,
      grade: classes.grade,
      passingGrade: classes.passingGrade,
      moodVisibleToParents: classes.moodVisibleToParents,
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

export async function requireStudentAccess(
  { db, caller }: CallerContext,
  studentId: string,
): Promise<AccessibleStudent> {
  return requireRow(await accessibleStudentQuery(db).execute({ studentId, userId: caller.userId }));
}

export function getOwnStudentId({ caller }: CallerContext): string {
  if (!caller.studentId) throw new ApiError('notFound');
  return caller.studentId;
}

const studentLockQuery = prepareQuery('studentLock', (db) =>
  db
    .select({ id: students.id })
    .from(students)
    .where(isAnyId(students.id, sql.placeholder('studentIds')))
    .orderBy(students.id)
    .for('no key update'),
);

/**
 * Serializes changes to the students' points, progress and daily limits. Take it before any other
 * row lock, and for all students of a transaction at once, so that transactions cannot deadlock.
 */
export async function lockStudents(
  { db }: TenantContext,
  studentIds: readonly string[],
): Promise<void> {
  await studentLockQuery(db).execute({ studentIds });
}

/** Checks access under the lock, so that nothing is written for an account deleted meanwhile. */
export async function lockAccessibleStudent(
  context: CallerContext,
  studentId: string,
): Promise<AccessibleStudent> {
  await lockStudents(context, [studentId]);
  return requireStudentAccess(context, studentId);
}
