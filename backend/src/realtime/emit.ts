import type { TenantContext } from '../context.js';
import type { ServerEvents } from './serverEvents.js';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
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
  // Socket.IO treats an empty room list as every socket.
  if (userIds.length === 0) return;
  context.afterCommit(() => {
    context.dependencies.socketServer.to(userIds.map(getUserRoom)).emit<string>(name, payload);
  });
}

export function disconnectSessions(context: TenantContext, sessionIds: readonly string[]): void {
  if (sessionIds.length === 0) return;
  context.afterCommit(() => {
    context.dependencies.socketServer.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
  });
}
