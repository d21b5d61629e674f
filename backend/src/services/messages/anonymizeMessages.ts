import { eq, or } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { threadReadStates, threads } from '../../db/schema/messages.js';
import { notifications } from '../../db/schema/notifications.js';
import { emitToUsers } from '../../realtime/emit.js';

/**
 * Detaches the user's threads from their student, and deletes the user's read states and every
 * notification to or about them. The messages stay. Call it before updating the `users` row:
 * a concurrent send locks its thread first and its users second.
 */
export async function anonymizeMessages(context: TenantContext, userId: string): Promise<void> {
  const { db } = context;
  const directThreads = await db
    .select({ teacherId: threads.teacherId, familyUserId: threads.familyUserId })
    .from(threads)
    .where(or(eq(threads.teacherId, userId), eq(threads.familyUserId, userId)))
    .orderBy(threads.id)
    .for('update');

  await db.update(threads).set({ studentId: null }).where(eq(threads.familyUserId, userId));
  await db.delete(threadReadStates).where(eq(threadReadStates.userId, userId));
  await db
    .delete(notifications)
    .where(or(eq(notifications.userId, userId), eq(notifications.subjectUserId, userId)));

  const counterpartIds = directThreads.flatMap(
    ({ teacherId, familyUserId }) => (teacherId === userId ? familyUserId : teacherId) ?? [],
  );
  emitToUsers(context, counterpartIds, 'data:changed', {});
}
