import { eq, sql } from 'drizzle-orm';
import { notifications } from '../db/schema/notifications.js';
import { sessions } from '../db/schema/users.js';
import { emitToUsers } from '../realtime/emit.js';
import { notificationSchema, type PushGateway } from './pushGateway.js';

/** Stores each notification for the inbox and delivers it to open sockets. Wakes no closed app. */
export const socketPushGateway: PushGateway = {
  async registerDevice({ db, caller }, deviceToken) {
    await db.update(sessions).set({ deviceToken }).where(eq(sessions.id, caller.sessionId));
  },

  async send(context, messages) {
    const rows = await context.db
      .insert(notifications)
      .values(messages.map((message) => ({ ...message, createdAt: context.now })))
      .onConflictDoUpdate({
        target: [notifications.userId, notifications.collapseKey],
        set: {
          title: sql`excluded.title`,
          body: sql`excluded.body`,
          createdAt: context.now,
          readAt: null,
        },
      })
      .returning();
    for (const row of rows) {
      emitToUsers(context, [row.userId], 'notification:new', notificationSchema.parse(row));
    }
  },
};
