import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes } from '../../db/schema/classes.js';
import { collateTurkish, requireRow } from '../../db/sqlHelpers.js';
import {
  toOffsetPage,
  toOffsetPageParameters,
  type OffsetPageQuery,
  type Page,
} from '../../utils/paging.js';

export const adminClassSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    grade: z.int(),
    studentCount: z.int().describe('Active students'),
    registeredStudentCount: z.int(),
    inactiveStudentCount: z.int(),
    teachers: z.array(z.object({ id: z.uuid(), displayName: z.string() })),
  })
  .meta({ id: 'AdminClass' });

export type AdminClass = z.infer<typeof adminClassSchema>;

/** The `AdminClass` of the current row of `classes`. */
export const adminClassJson = sql<AdminClass>`(
  select json_build_object(
    'id', classes.id, 'name', classes.name, 'grade', classes.grade,
    'studentCount', count(*) filter (where is_active),
    'registeredStudentCount', count(user_id) filter (where is_active),
    'inactiveStudentCount', count(*) filter (where not is_active),
    'teachers', array(
      select json_build_object('id', users.id, 'displayName', users.display_name)
      from class_teachers join users on users.id = class_teachers.teacher_id
      where class_teachers.class_id = classes.id
      order by users.display_name collate "tr-x-icu"
    )
  ) from students where students.class_id = classes.id
)`;

const classQuery = prepareQuery('adminClass', (db) =>
  db
    .select({ schoolClass: adminClassJson })
    .from(classes)
    .where(eq(classes.id, sql.placeholder('classId'))),
);

const classPageQuery = prepareQuery('adminClassPage', (db) =>
  db
    .select({ schoolClass: adminClassJson })
    .from(classes)
    .orderBy(classes.grade, collateTurkish(classes.name))
    .limit(sql.placeholder('rowLimit'))
    .offset(sql.placeholder('offset')),
);

export async function getAdminClass({ db }: TenantContext, classId: string): Promise<AdminClass> {
  return requireRow(await classQuery(db).execute({ classId })).schoolClass;
}

export async function listAdminClasses(
  { db }: TenantContext,
  query: OffsetPageQuery,
): Promise<Page<AdminClass>> {
  const rows = await classPageQuery(db).execute(toOffsetPageParameters(query));
  return toOffsetPage(
    rows.map(({ schoolClass }) => schoolClass),
    query,
  );
}
