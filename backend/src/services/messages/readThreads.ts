import { and, desc, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJson, selectJsonArray } from '../../db/jsonSelect.js';
import { students } from '../../db/schema/classes.js';
import { messages, threadKindEnum, threadReadStates, threads } from '../../db/schema/messages.js';
import { roleEnum, userNameUnlessDeleted, users } from '../../db/schema/users.js';
import { containsText, requireRow } from '../../db/sqlHelpers.js';
import {
  isBeforeCursor,
  timePageQuerySchema,
  toTimePage,
  toTimePageParameters,
  type Page,
} from '../../utils/paging.js';
import { searchTextSchema } from '../../utils/textSchemas.js';
import {
  canSendToThread,
  counterpartId,
  isThreadReadable,
  isThreadStudent,
} from './threadAccess.js';

const PREVIEW_LENGTH = 120;

export const threadListQuerySchema = timePageQuerySchema.extend({
  /** Part of the name of the counterpart, the student or the class. */
  search: searchTextSchema,
  filter: z.enum(['all', 'unread', 'announcements']).default('all'),
});

const threadMemberSchema = z
  .object({
    userId: z.uuid(),
    /** Null for a deleted account. */
    displayName: z.string().nullable(),
    role: z.enum(roleEnum.enumValues),
  })
  .meta({ id: 'ThreadMember' });

export const threadSummarySchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(threadKindEnum.enumValues),
    /** Set for a group thread. */
    classId: z.uuid().nullable(),
    /** The group thread's class, or the class of the direct thread's student. */
    className: z.string().nullable(),
    studentId: z.uuid().nullable(),
    studentName: z.string().nullable(),
    counterpart: z.union([threadMemberSchema, z.null()]),
    counterpartReadSequence: z.int(),
    unreadCount: z.int(),
    lastMessage: z
      .object({ sequence: z.int(), senderId: z.uuid(), preview: z.string(), createdAt: z.date() })
      .nullable(),
  })
  .meta({ id: 'ThreadSummary' });

export const threadDetailSchema = z
  .object({
    ...threadSummarySchema.shape,
    canSend: z.boolean(),
    readSequence: z.int(),
    /** Everyone who has posted in a group thread. */
    authors: z.array(threadMemberSchema),
  })
  .meta({ id: 'ThreadDetail' });

type ThreadMember = z.infer<typeof threadMemberSchema>;
type ThreadSummary = z.infer<typeof threadSummarySchema>;

const userId = sql.placeholder('userId');
const search = sql.placeholder('search');

const memberObject = buildJsonObject({
  userId: users.id,
  displayName: userNameUnlessDeleted,
  role: users.role,
});

const previewObject = buildJsonObject({
  sequence: messages.sequence,
  senderId: messages.senderId,
  preview: sql`left(${messages.body}, ${PREVIEW_LENGTH})`,
  createdAt: messages.createdAt,
});

function selectReadState(column: SQLWrapper, readerId: SQLWrapper): SQL<number> {
  return sql<number>`coalesce((
    select ${column} from ${threadReadStates}
    where ${threadReadStates.threadId} = ${threads.id} and ${threadReadStates.userId} = ${readerId}
  ), 0)`;
}

// Subqueries, unlike joins, run only for the threads that are on the page.
const summaryColumns = {
  id: threads.id,
  kind: threads.kind,
  classId: threads.classId,
  className: sql<string | null>`(
    select name from classes where id = any(array[${threads.classId}, ${students.classId}])
  )`,
  studentId: threads.studentId,
  studentName: students.displayName,
  counterpart: selectJson<ThreadMember | null>(
    sql`select ${memberObject} from ${users} where ${users.id} = ${counterpartId}`,
  ),
  counterpartReadSequence: selectReadState(threadReadStates.readSequence, counterpartId),
  unreadCount: selectReadState(threadReadStates.unreadCount, userId),
  lastMessage: selectJson<ThreadSummary['lastMessage']>(sql`
    select ${previewObject} from ${messages}
    where ${messages.threadId} = ${threads.id} and ${messages.sequence} = ${threads.lastSequence}
  `),
};

const matchesSearch = sql`(
  ${search} = ''
  or ${containsText(students.displayName, search)}
  or ${containsText(sql`(select display_name from users where id = ${counterpartId})`, search)}
  or ${containsText(summaryColumns.className, search)}
)`;

const matchesFilter = sql`case ${sql.placeholder('filter')}::text
  when 'unread' then ${summaryColumns.unreadCount} > 0
  when 'announcements' then ${threads.kind} = 'group'
  else true
end`;

const threadPageQuery = prepareQuery('threadPage', (db) =>
  db
    .select({ ...summaryColumns, createdAt: threads.updatedAt })
    .from(threads)
    .leftJoin(students, isThreadStudent)
    .where(
      and(
        isThreadReadable,
        gt(threads.lastSequence, 0),
        isBeforeCursor({ createdAt: threads.updatedAt, id: threads.id }),
        matchesFilter,
        matchesSearch,
      ),
    )
    .orderBy(desc(threads.updatedAt), desc(threads.id))
    .limit(sql.placeholder('rowLimit')),
);

const threadDetailQuery = prepareQuery('threadDetail', (db) =>
  db
    .select({
      ...summaryColumns,
      canSend: canSendToThread,
      readSequence: selectReadState(threadReadStates.readSequence, userId),
      authors: selectJsonArray<ThreadMember>(sql`
        select ${memberObject} from ${users}
        where ${threads.kind} = 'group' and ${users.id} = any(array(
          select distinct sender_id from messages where thread_id = ${threads.id}
        ))
      `),
    })
    .from(threads)
    .leftJoin(students, isThreadStudent)
    .where(and(eq(threads.id, sql.placeholder('threadId')), isThreadReadable)),
);

/** The caller's threads that have a message, by the time of their last one. */
export async function listThreads(
  { db, caller }: CallerContext,
  query: z.infer<typeof threadListQuerySchema>,
): Promise<Page<ThreadSummary>> {
  const rows = await threadPageQuery(db).execute({
    userId: caller.userId,
    search: query.search,
    filter: query.filter,
    ...toTimePageParameters(query),
  });
  return toTimePage(rows, query);
}

export async function getThread(
  { db, caller }: CallerContext,
  threadId: string,
): Promise<z.infer<typeof threadDetailSchema>> {
  return requireRow(await threadDetailQuery(db).execute({ threadId, userId: caller.userId }));
}
