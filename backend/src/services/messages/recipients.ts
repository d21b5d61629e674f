import { and, eq, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, classTeachers, students } from '../../db/schema/classes.js';
import { roleEnum, users } from '../../db/schema/users.js';
import { collateTurkish, containsText } from '../../db/sqlHelpers.js';
import {
  offsetPageQuerySchema,
  toOffsetPage,
  toOffsetPageParameters,
  type Page,
} from '../../utils/paging.js';
import { searchTextSchema } from '../../utils/textSchemas.js';
import { isTaughtBy, requireTaughtClass } from '../access/classAccess.js';
import { family, hasAccount, isFamilyUser, personColumns } from './familyMembers.js';
import { isOwnStudent } from './threadAccess.js';

export const recipientQuerySchema = offsetPageQuerySchema.extend({
  /** For a teacher. Defaults to all of their classes. */
  classId: z.uuid().optional(),
  /** Part of the recipient's or the student's name. */
  search: searchTextSchema,
});

/** A person, with the student through whom the caller may message them. */
export const recipientSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    role: z.enum(roleEnum.enumValues),
    studentId: z.uuid(),
    studentName: z.string(),
    className: z.string(),
  })
  .meta({ id: 'MessageRecipient' });

const recipientColumns = {
  ...personColumns,
  studentId: students.id,
  studentName: students.displayName,
  className: classes.name,
};

const search = sql.placeholder('search');

const matchesSearch = or(
  sql`${search} = ''`,
  containsText(users.displayName, search),
  containsText(students.displayName, search),
);

const familyRecipientQuery = prepareQuery('familyRecipientPage', (db) =>
  db
    .select(recipientColumns)
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .crossJoin(family)
    .innerJoin(users, isFamilyUser)
    .where(
      and(
        students.isActive,
        isTaughtBy(classes.id, sql.placeholder('userId')),
        sql`(${classes.id} = ${sql.placeholder('classId')}) is not false`,
        hasAccount,
        matchesSearch,
      ),
    )
    .orderBy(collateTurkish(students.displayName), students.id, users.role, users.id)
    .offset(sql.placeholder('offset'))
    .limit(sql.placeholder('rowLimit')),
);

const teacherRecipientQuery = prepareQuery('teacherRecipientPage', (db) =>
  db
    .select(recipientColumns)
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .innerJoin(classTeachers, eq(classTeachers.classId, students.classId))
    .innerJoin(users, eq(users.id, classTeachers.teacherId))
    .where(and(isOwnStudent, hasAccount, matchesSearch))
    .orderBy(
      collateTurkish(students.displayName),
      students.id,
      collateTurkish(users.displayName),
      users.id,
    )
    .offset(sql.placeholder('offset'))
    .limit(sql.placeholder('rowLimit')),
);

/** The registered people whom the caller may message, ordered by student. */
export async function listRecipients(
  context: CallerContext,
  query: z.infer<typeof recipientQuerySchema>,
): Promise<Page<z.infer<typeof recipientSchema>>> {
  const { db, caller } = context;
  if (query.classId) await requireTaughtClass(context, query.classId);
  const recipientQuery = caller.role === 'teacher' ? familyRecipientQuery : teacherRecipientQuery;
  const rows = await recipientQuery(db).execute({
    userId: caller.userId,
    classId: query.classId ?? null,
    search: query.search,
    ...toOffsetPageParameters(query),
  });
  return toOffsetPage(rows, query);
}
