import { sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { students } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { revokeUnusedPins } from '../pins/revokePins.js';
import { revokeUserSessions } from '../sessions/sessions.js';

export type StudentRecord = Pick<
  typeof students.$inferSelect,
  'id' | 'classId' | 'displayName' | 'studentNumber' | 'k12ExternalId'
>;

/** A table named `records`. One array per column keeps 20,000 rows within the parameter limit. */
function unnestRecords(records: StudentRecord[]): SQL {
  const toArray = (field: keyof StudentRecord) => sql.param(records.map((record) => record[field]));
  return sql`unnest(
    ${toArray('id')}::uuid[], ${toArray('classId')}::uuid[], ${toArray('displayName')}::text[],
    ${toArray('studentNumber')}::text[], ${toArray('k12ExternalId')}::text[]
  ) as records (id, class_id, display_name, student_number, k12_external_id)`;
}

export async function insertStudentRecords(
  { db }: TenantContext,
  records: StudentRecord[],
): Promise<void> {
  await db.execute(sql`
    insert into students (id, class_id, display_name, student_number, k12_external_id)
    select * from ${unnestRecords(records)}`);
}

/** A renamed student's account is renamed too. Requires `lockStudents`. */
export async function updateStudentRecords(
  { db }: TenantContext,
  records: StudentRecord[],
): Promise<void> {
  await db.execute(sql`
    update users set display_name = records.display_name
    from ${unnestRecords(records)} join students on students.id = records.id
    where users.id = students.user_id and students.display_name <> records.display_name`);
  await db.execute(sql`
    update students
    set class_id = records.class_id, display_name = records.display_name,
      student_number = records.student_number, k12_external_id = records.k12_external_id
    from ${unnestRecords(records)}
    where students.id = records.id`);
}

/** Requires `lockStudents`. */
export async function activateStudents({ db }: TenantContext, studentIds: string[]): Promise<void> {
  await db
    .update(students)
    .set({ isActive: true })
    .where(sql`not ${students.isActive} and ${isAnyId(students.id, studentIds)}`);
}

/** Signs the students out and revokes their PINs. Their progress stays. Requires `lockStudents`. */
export async function deactivateStudents(
  context: TenantContext,
  studentIds: string[],
): Promise<void> {
  const rows = await context.db
    .update(students)
    .set({ isActive: false })
    .where(isAnyId(students.id, studentIds))
    .returning({ userId: students.userId });
  await revokeUnusedPins(context, { studentIds });
  await revokeUserSessions(
    context,
    rows.flatMap(({ userId }) => userId ?? []),
  );
}
