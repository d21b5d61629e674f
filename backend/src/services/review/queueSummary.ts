import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { selectJsonArray } from '../../db/jsonSelect.js';
import { classes } from '../../db/schema/classes.js';
import { collateTurkish } from '../../db/sqlHelpers.js';
import { isTaughtBy } from '../access/classAccess.js';

const pendingItemSchema = z.object({ id: z.uuid(), title: z.string(), entryCount: z.int() });

export const queueSummarySchema = z
  .object({
    entryCount: z.int(),
    classes: z.array(
      z.object({
        id: z.uuid(),
        name: z.string(),
        grade: z.int(),
        entryCount: z.int(),
        /** The items that have an entry in the queue, in plan order. */
        items: z.array(pendingItemSchema),
      }),
    ),
  })
  .meta({ id: 'ReviewQueueSummary' });

const summaryQuery = prepareQuery('reviewQueueSummary', (db) =>
  db
    .select({
      id: classes.id,
      name: classes.name,
      grade: classes.grade,
      items: selectJsonArray<z.infer<typeof pendingItemSchema>>(sql`
        select json_build_object('id', item.id, 'title', item.title, 'entryCount', count(*))
        from students
        join plan_progress on student_id = students.id and pending_since is not null
        join plan_items item on item.id = plan_item_id
        where students.class_id = classes.id and students.is_active
        group by item.id
        order by item.grade, item.sort_order
      `),
    })
    .from(classes)
    .where(isTaughtBy(classes.id, sql.placeholder('userId')))
    .orderBy(classes.grade, collateTurkish(classes.name)),
);

function sumEntryCounts(groups: { entryCount: number }[]): number {
  return groups.reduce((sum, group) => sum + group.entryCount, 0);
}

/** The size of the caller's queue, in total, per class and per item. */
export async function getQueueSummary({
  db,
  caller,
}: CallerContext): Promise<z.infer<typeof queueSummarySchema>> {
  const rows = await summaryQuery(db).execute({ userId: caller.userId });
  const taughtClasses = rows.map((row) => ({ ...row, entryCount: sumEntryCounts(row.items) }));
  return { entryCount: sumEntryCounts(taughtClasses), classes: taughtClasses };
}
