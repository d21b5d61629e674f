import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { classes, parentLinks, students } from '../../db/schema/classes.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { MAX_ID_LENGTH } from '../../roster/limits.js';
import { getSchoolLevel } from '../../roster/schoolLevel.js';
import { createLineSchema } from '../../utils/textSchemas.js';
import { listStudentFollowerIds } from '../access/audiences.js';
import { lockStudents } from '../access/studentAccess.js';
import { lockRoster } from '../roster/lockRoster.js';
import { publishRosterChange } from '../roster/publishRosterChange.js';
import {
  activateStudents,
  deactivateStudents,
  updateStudentRecords,
  type StudentRecord,
} from '../roster/writeStudents.js';
import { personNameSchema } from './inputSchemas.js';
import { getAdminClass } from './readClasses.js';
import { getAdminStudent, type AdminStudentDetail } from './readStudents.js';

const studentFieldsSchema = z.object({
  displayName: personNameSchema,
  studentNumber: createLineSchema(MAX_ID_LENGTH).nullable(),
  classId: z.uuid(),
});

export const newStudentSchema = studentFieldsSchema.extend({ id: z.uuid() });
export const studentChangesSchema = studentFieldsSchema.extend({ isActive: z.boolean() }).partial();

/** Refuses a number that another active student has within the school level of `grade`. */
async function requireUnusedStudentNumber(
  { db }: TenantContext,
  { id, studentNumber }: StudentRecord,
  grade: number,
): Promise<void> {
  if (studentNumber === null) return;
  const holders = await db
    .select({ displayName: students.displayName, className: classes.name, grade: classes.grade })
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(
      and(
        eq(students.studentNumber, studentNumber),
        eq(students.isActive, true),
        ne(students.id, id),
      ),
    );
  const holder = holders.find((other) => getSchoolLevel(other.grade) === getSchoolLevel(grade));
  if (holder) throw new ApiError('studentNumberTaken', { studentNumber, ...holder });
}

export async function updateStudent(
  context: TenantContext,
  studentId: string,
  changes: z.infer<typeof studentChangesSchema>,
): Promise<AdminStudentDetail> {
  await lockRoster(context);
  await lockStudents(context, [studentId]);
  const student = { ...(await getAdminStudent(context, studentId)), ...changes };
  const { grade } = await getAdminClass(context, student.classId);
  if (student.isActive) await requireUnusedStudentNumber(context, student, grade);
  const previousFollowerIds = await listStudentFollowerIds(context, [studentId]);

  await updateStudentRecords(context, [student]);
  if (student.isActive) await activateStudents(context, [studentId]);
  else await deactivateStudents(context, [studentId]);

  const followerIds = await listStudentFollowerIds(context, [studentId]);
  await publishRosterChange(context, [...previousFollowerIds, ...followerIds]);
  return getAdminStudent(context, studentId);
}

/** A retry with the same `id` updates the student instead of adding another. */
export async function createStudent(
  context: TenantContext,
  { id, ...fields }: z.infer<typeof newStudentSchema>,
): Promise<AdminStudentDetail> {
  await lockRoster(context);
  const schoolClass = await getAdminClass(context, fields.classId);
  await context.db
    .insert(students)
    .values({ id, displayName: fields.displayName, classId: schoolClass.id })
    .onConflictDoNothing();
  return updateStudent(context, id, fields);
}

/** The parent keeps their account and any other children. */
export async function unlinkParent(
  context: TenantContext,
  { studentId, parentUserId }: { studentId: string; parentUserId: string },
): Promise<void> {
  await lockStudents(context, [studentId]);
  const link = requireRow(
    await context.db
      .delete(parentLinks)
      .where(and(eq(parentLinks.studentId, studentId), eq(parentLinks.parentUserId, parentUserId)))
      .returning(),
  );
  await publishRosterChange(context, [
    link.parentUserId,
    ...(await listStudentFollowerIds(context, [studentId])),
  ]);
}
