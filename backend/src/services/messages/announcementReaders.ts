import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { threadReadStates, threads } from '../../db/schema/messages.js';
import { roleEnum, users } from '../../db/schema/users.js';
import { collateTurkish } from '../../db/sqlHelpers.js';
import {
  toOffsetPage,
  toOffsetPageParameters,
  type OffsetPageQuery,
  type Page,
} from '../../utils/paging.js';
import { family, hasAccount, isFamilyUser, personColumns } from './familyMembers.js';
import { requireThreadAccess } from './threadAccess.js';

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

/** The registered students and parents of a group thread's class, with how far each has read. */
export async function listAnnouncementReaders(
  context: CallerContext,
  threadId: string,
  query: OffsetPageQuery,
): Promise<Page<z.infer<typeof announcementReaderSchema>>> {
  await requireThreadAccess(context, threadId);
  const rows = await readerQuery(context.db).execute({
    threadId,
    ...toOffsetPageParameters(query),
  });
  return toOffsetPage(rows, query);
}
