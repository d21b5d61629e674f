import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { threadReadStates, threads } from '../../db/schema/messages.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { isThreadReadable, isThreadStudent } from '../messages/threadAccess.js';

export const unreadCountsSchema = z
  .object({ messageCount: z.int(), notificationCount: z.int() })
  .meta({ id: 'UnreadCounts' });

const userId = sql.placeholder('userId');

const unreadCountsQuery = prepareQuery('unreadCounts', (db) =>
  db
    .select({
      messageCount: sql<number>`coalesce(sum(${threadReadStates.unreadCount}), 0)::int`,
      notificationCount: sql<number>`(
        select count(*)::int from notifications where user_id = ${userId} and read_at is null
      )`,
    })
    .from(threadReadStates)
    .innerJoin(threads, eq(threads.id, threadReadStates.threadId))
    .leftJoin(students, isThreadStudent)
    .where(
      and(
        eq(threadReadStates.userId, userId),
        gt(threadReadStates.unreadCount, 0),
        isThreadReadable,
      ),
    ),
);

export async function getUnreadCounts({
  db,
  caller,
}: CallerContext): Promise<z.infer<typeof unreadCountsSchema>> {
  return requireRow(await unreadCountsQuery(db).execute({ userId: caller.userId }));
}
