import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, students } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { collateTurkish, requireRow } from '../../db/sqlHelpers.js';
import {
  offsetPageQuerySchema,
  toOffsetPage,
  toOffsetPageParameters,
  type Page,
} from '../../utils/paging.js';
import { searchTextSchema } from '../../utils/textSchemas.js';

/** A shorter search text cannot use the trigram index. */
const TRIGRAM_LENGTH = 3;

/** Roster data only: admins see no points, moods, recordings, grades or messages. */
export const adminStudentSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    studentNumber: z.string().nullable(),
    classId: z.uuid(),
    className: z.string(),
    isActive: z.boolean(),
    userId: z.uuid().nullable().describe('Null until the student has registered'),
  })
  .meta({ id: 'AdminStudent' });

export const adminStudentDetailSchema = z
  .object({
    ...adminStudentSchema.shape,
    username: z.string().nullable(),
    k12ExternalId: z.string().nullable(),
    parents: z.array(
      z.object({ id: z.uuid(), displayName: z.string(), username: z.string().nullable() }),
    ),
  })
  .meta({ id: 'AdminStudentDetail' });

export const adminStudentQuerySchema = offsetPageQuerySchema.extend({
  classId: z.uuid().optional(),
  status: z.enum(['active', 'inactive']).default('active'),
  search: searchTextSchema.describe('A part of the name, or the start of the student number'),
});

type AdminStudentQuery = z.infer<typeof adminStudentQuerySchema>;
type AdminStudent = z.infer<typeof adminStudentSchema>;
export type AdminStudentDetail = z.infer<typeof adminStudentDetailSchema>;

const studentColumns = {
  id: students.id,
  displayName: students.displayName,
  studentNumber: students.studentNumber,
  classId: students.classId,
  // A subquery runs for the page's rows only, whereas a join would precede the sort.
  className: sql<string>`(select name from classes where classes.id = students.class_id)`,
  isActive: students.isActive,
  userId: students.userId,
};

const studentQuery = prepareQuery('adminStudent', (db) =>
  db
    .select({
      ...studentColumns,
      username: users.username,
      k12ExternalId: students.k12ExternalId,
      parents: sql<AdminStudentDetail['parents']>`array(
        select json_build_object(
          'id', parents.id, 'displayName', parents.display_name, 'username', parents.username
        )
        from parent_links join users as parents on parents.id = parent_links.parent_user_id
        where parent_links.student_id = students.id
        order by parent_links.created_at, parents.id
      )`,
    })
    .from(students)
    .leftJoin(users, eq(users.id, students.userId))
    .where(eq(students.id, sql.placeholder('studentId'))),
);

const search = sql.placeholder('search');
const isActive = sql.placeholder('isActive');
const rowLimit = sql.placeholder('rowLimit');
const offset = sql.placeholder('offset');

function prepareStudentPageQuery(name: string, condition: SQL) {
  return prepareQuery(name, (db) =>
    db
      .select(studentColumns)
      .from(students)
      .where(condition)
      .orderBy(collateTurkish(students.displayName), students.id)
      .limit(rowLimit)
      .offset(offset),
  );
}

/** `search_student_ids` applies the same condition through the trigram index. */
const isMatch = sql`(${students.isActive} = ${isActive} and (
  strpos(${students.searchName}, (select fold_text(${search}))) > 0
  or starts_with(${students.studentNumber}, ${search})
))`;

const schoolPageQuery = prepareStudentPageQuery('adminSchoolStudentPage', isMatch);
const classPageQuery = prepareStudentPageQuery(
  'adminClassStudentPage',
  sql`${students.classId} = ${sql.placeholder('classId')} and ${isMatch}`,
);
const trigramPageQuery = prepareStudentPageQuery(
  'adminTrigramStudentPage',
  sql`${students.id} = any((
    select search_student_ids(${search}, ${isActive}, ${offset}::int + ${rowLimit}::int)
  )::uuid[])`,
);

function choosePageQuery(query: AdminStudentQuery): typeof schoolPageQuery {
  if (query.classId) return classPageQuery;
  return query.search.length >= TRIGRAM_LENGTH ? trigramPageQuery : schoolPageQuery;
}

const classIdQuery = prepareQuery('adminClassId', (db) =>
  db
    .select({ id: classes.id })
    .from(classes)
    .where(eq(classes.id, sql.placeholder('classId'))),
);

export async function getAdminStudent(
  { db }: TenantContext,
  studentId: string,
): Promise<AdminStudentDetail> {
  return requireRow(await studentQuery(db).execute({ studentId }));
}

export async function listAdminStudents(
  { db }: TenantContext,
  query: AdminStudentQuery,
): Promise<Page<AdminStudent>> {
  if (query.classId) requireRow(await classIdQuery(db).execute(query));
  const rows = await choosePageQuery(query)(db).execute({
    ...query,
    isActive: query.status === 'active',
    ...toOffsetPageParameters(query),
  });
  return toOffsetPage(rows, query);
}
