import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { emitToUsers } from '../../realtime/emit.js';

/** The admins who can sign in. */
export async function listAdminUserIds({ db }: TenantContext): Promise<string[]> {
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'admin'), isNotNull(users.registeredAt), isNull(users.deletedAt)));
  return admins.map(({ id }) => id);
}

/** Emits `data:changed` to every admin and to `affectedUserIds`. */
export async function publishRosterChange(
  context: TenantContext,
  affectedUserIds: readonly string[] = [],
): Promise<void> {
  const userIds = new Set([...(await listAdminUserIds(context)), ...affectedUserIds]);
  emitToUsers(context, [...userIds], 'data:changed', {});
}
