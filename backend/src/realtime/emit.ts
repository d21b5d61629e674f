import { sql } from 'drizzle-orm';
import type { TenantContext } from '../context.js';
import { prepareQuery } from '../db/database.js';
import { sessions } from '../db/schema/users.js';
import { isAnyId } from '../db/sqlHelpers.js';
import type { ServerEvents } from './serverEvents.js';

export interface PendingEvent {
  userIds: readonly string[];
  name: keyof ServerEvents;
  payload: unknown;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/**
 * Emits after commit. There are no class or thread rooms: callers query the recipients each time,
 * so that a lost permission takes effect on open sockets at once.
 */
export function emitToUsers<Name extends keyof ServerEvents>(
  context: TenantContext,
  userIds: readonly string[],
  name: Name,
  payload: ServerEvents[Name],
): void {
  if (userIds.length > 0) context.pendingEvents.push({ userIds, name, payload });
}

const userSessionsQuery = prepareQuery('userSessions', (db) =>
  db
    .select({ userId: sessions.userId, sessionIds: sql<string[]>`json_agg(${sessions.id})` })
    .from(sessions)
    .where(isAnyId(sessions.userId, sql.placeholder('userIds')))
    .groupBy(sessions.userId),
);

/**
 * The last step before a commit: addresses the events to the recipients' current sessions. A revoked
 * session therefore receives nothing, even if `disconnectSessions` did not reach its process.
 */
export async function addressPendingEvents(context: TenantContext): Promise<void> {
  const { db, dependencies, pendingEvents } = context;
  if (pendingEvents.length === 0) return;
  const rows = await userSessionsQuery(db).execute({
    userIds: pendingEvents.flatMap((event) => event.userIds),
  });
  const sessionIdsByUserId = new Map(rows.map((row) => [row.userId, row.sessionIds]));

  for (const { userIds, name, payload } of pendingEvents) {
    const sessionIds = userIds.flatMap((userId) => sessionIdsByUserId.get(userId) ?? []);
    // Socket.IO treats an empty room list as every socket.
    if (sessionIds.length === 0) continue;
    context.afterCommit(() => {
      dependencies.socketServer.to(sessionIds.map(getSessionRoom)).emit<string>(name, payload);
    });
  }
}

export function disconnectSessions(context: TenantContext, sessionIds: readonly string[]): void {
  if (sessionIds.length === 0) return;
  context.afterCommit(() => {
    context.dependencies.socketServer.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
  });
}
