import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { notifications } from '../../db/schema/notifications.js';
import { requireRow } from '../../db/sqlHelpers.js';
import type { notificationSchema, NotificationTarget } from '../../push/pushGateway.js';
import {
  isBeforeCursor,
  toTimePage,
  toTimePageParameters,
  type Page,
  type TimePageQuery,
} from '../../utils/paging.js';

const notificationPageQuery = prepareQuery('notificationPage', (db) =>
  db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, sql.placeholder('userId')), isBeforeCursor(notifications)))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(sql.placeholder('rowLimit')),
);

export async function listNotifications(
  { db, caller }: CallerContext,
  query: TimePageQuery,
): Promise<Page<z.infer<typeof notificationSchema>>> {
  const parameters = { userId: caller.userId, ...toTimePageParameters(query) };
  return toTimePage(await notificationPageQuery(db).execute(parameters), query);
}

/** Marks the caller's notifications that match `condition`, by default all of them. */
export async function markNotificationsRead(
  { db, caller, now }: CallerContext,
  condition?: SQL,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(and(eq(notifications.userId, caller.userId), isNull(notifications.readAt), condition));
}

export async function markNotificationRead(
  context: CallerContext,
  notificationId: string,
): Promise<void> {
  const hasId = eq(notifications.id, notificationId);
  requireRow(
    await context.db
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(hasId, eq(notifications.userId, context.caller.userId))),
  );
  await markNotificationsRead(context, hasId);
}

export function markTargetNotificationsRead(
  context: CallerContext,
  target: NotificationTarget,
): Promise<void> {
  return markNotificationsRead(context, eq(notifications.target, target));
}
