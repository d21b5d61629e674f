import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, classTeachers, students } from '../../db/schema/classes.js';
import { threadReadStates, threads } from '../../db/schema/messages.js';
import { roleEnum, users } from '../../db/schema/users.js';
import { collateTurkish, containsText } from '../../db/sqlHelpers.js';
import {
  offsetPageQuerySchema,
  toOffsetPage,
  type OffsetPageQuery,
  type Page,
} from '../../utils/paging.js';
import { searchTextSchema } from '../../utils/searchText.js';
import { isTaughtBy, requireTaughtClass } from '../access/classAccess.js';
import { isOwnStudent, requireThreadAccess } from './threadAccess.js';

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

export const announcementReaderSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    role: z.enum(roleEnum.enumValues),
    /** A parent can have several children in one class. */
    studentNames: z.array(z.string()),
    readSequence: z.int(),
  })
  .meta({ id: 'AnnouncementReader' });

const personColumns = { userId: users.id, displayName: users.displayName, role: users.role };

const recipientColumns = {
  ...personColumns,
  studentId: students.id,
  studentName: students.displayName,
  className: classes.name,
};

/** Joined to `students`, one row for the student's account and one for each parent. */
const family = sql`lateral (
  select ${students.userId}
  union all select parent_user_id from parent_links where student_id = ${students.id}
) as family`;

const isFamilyUser = eq(users.id, sql`family.user_id`);
const hasAccount = isNotNull(users.passwordHash);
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

const readerQuery = prepareQuery('announcementReaderPage', (db) =>
  db
    .select({
      ...personColumns,
      studentNames: sql<string[]>`array_agg(
        ${students.displayName} order by ${collateTurkish(students.displayName)}
      )`,
      readSequence: sql<number>`coalesce(max(${threadReadStates.readSequence}), 0)`,
    })
    .from(threads)
    .innerJoin(students, eq(students.classId, threads.classId))
    .crossJoin(family)
    .innerJoin(users, isFamilyUser)
    .leftJoin(
      threadReadStates,
      and(eq(threadReadStates.threadId, threads.id), eq(threadReadStates.userId, users.id)),
    )
    .where(and(eq(threads.id, sql.placeholder('threadId')), students.isActive, hasAccount))
    .groupBy(users.id)
    .orderBy(collateTurkish(users.displayName), users.id)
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
    offset: query.cursor,
    rowLimit: query.limit + 1,
  });
  return toOffsetPage(rows, query);
}

/** The registered students and parents of a group thread's class, with how far each has read. */
export async function listAnnouncementReaders(
  context: CallerContext,
  threadId: string,
  query: OffsetPageQuery,
): Promise<Page<z.infer<typeof announcementReaderSchema>>> {
  await requireThreadAccess(context, threadId);
  const rows = await readerQuery(context.db).execute({
    threadId,
    offset: query.cursor,
    rowLimit: query.limit + 1,
  });
  return toOffsetPage(rows, query);
}
