import { sql, type SQL } from 'drizzle-orm';
import { classes } from '../../db/schema/classes.js';
import { isAssignedToClass } from '../plans/studentPlan.js';

const assignedItemIds = sql`array(
  select plan_items.id from plan_items where ${isAssignedToClass(classes.id, classes.grade)}
)`;

/** For a row of `classes`: the number of items in its plan. */
export const planItemCount = sql<number>`cardinality(${assignedItemIds})`;

/** For a row of `classes`: the passes that `studentIds`, a uuid array, have on its plan's items. */
export function countPassedItems(studentIds: SQL): SQL<number> {
  return sql`(
    select count(*)::int from plan_progress
    where student_id = any(${studentIds})
      and plan_item_id = any(${assignedItemIds})
      and status = 'passed'
  )`;
}
