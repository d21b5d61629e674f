import { and, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classTeachers, students } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';

/** The users who follow one student. */
export interface StudentAudience {
  studentId: string;
  studentName: string;
  studentUserId: string | null;
  parentUserIds: string[];
  teacherUserIds: string[];
}

function prepareAudienceQuery(scopeColumn: 'id' | 'classId') {
  return prepareQuery(`audiencesBy:${scopeColumn}`, (db) =>
    db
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
      .where(and(students.isActive, isAnyId(students[scopeColumn], sql.placeholder('ids')))),
  );
}

const studentAudienceQuery = prepareAudienceQuery('id');
const classAudienceQuery = prepareAudienceQuery('classId');

/** One audience per active student among `studentIds` or in `classIds`. */
export function listAudiences(
  { db }: TenantContext,
  scope: { studentIds: readonly string[] } | { classIds: readonly string[] },
): Promise<StudentAudience[]> {
  return 'studentIds' in scope
    ? studentAudienceQuery(db).execute({ ids: scope.studentIds })
    : classAudienceQuery(db).execute({ ids: scope.classIds });
}

export function collectUserIds(audiences: StudentAudience[]): string[] {
  const userIds = audiences.flatMap((audience) =>
    [audience.studentUserId ?? [], audience.parentUserIds, audience.teacherUserIds].flat(),
  );
  return [...new Set(userIds)];
}

/** The accounts of the active students among `studentIds`, of their parents and of their teachers. */
export async function listStudentFollowerIds(
  context: TenantContext,
  studentIds: readonly string[],
): Promise<string[]> {
  return collectUserIds(await listAudiences(context, { studentIds }));
}

/** The teachers of the classes, their active students and those students' parents. */
export async function listClassFollowerIds(
  context: TenantContext,
  classIds: readonly string[],
): Promise<string[]> {
  const teachers = await context.db
    .select({ id: classTeachers.teacherId })
    .from(classTeachers)
    .where(isAnyId(classTeachers.classId, classIds));
  return [
    ...teachers.map(({ id }) => id),
    ...collectUserIds(await listAudiences(context, { classIds })),
  ];
}

/** Refreshes the screens of everyone who follows the students. */
export async function emitStudentChange(
  context: TenantContext,
  studentIds: readonly string[],
): Promise<StudentAudience[]> {
  const audiences = await listAudiences(context, { studentIds });
  emitToUsers(context, collectUserIds(audiences), 'data:changed', {});
  return audiences;
}
