import { sql } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { threadReadStates } from '../../db/schema/messages.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { markTargetNotificationsRead } from '../notifications/inbox.js';
import type { ReadReceipt, ThreadReference } from './messageSchemas.js';
import { lockAccessibleThread } from './threadAccess.js';

/** The read position never decreases, and never exceeds the thread's last sequence. */
export async function markThreadRead(
  context: CallerContext,
  input: ThreadReference & { sequence: number },
): Promise<ReadReceipt> {
  const { userId } = context.caller;
  const thread = await lockAccessibleThread(context, input.threadId);
  const threadId = thread.id;
  const sequence = Math.min(input.sequence, thread.lastSequence);

  const { readSequence, unreadCount } = requireRow(
    await context.db
      .insert(threadReadStates)
      .values({ threadId, userId, readSequence: sequence })
      .onConflictDoUpdate({
        target: [threadReadStates.threadId, threadReadStates.userId],
        set: {
          readSequence: sql`greatest(${threadReadStates.readSequence}, ${sequence})`,
          unreadCount: sql`least(${threadReadStates.unreadCount}, (
            select count(*) from messages
            where thread_id = ${threadId} and sequence > ${sequence} and sender_id <> ${userId}
          ))`,
        },
      })
      .returning(),
  );
  if (unreadCount === 0) await markTargetNotificationsRead(context, { type: 'thread', threadId });

  const receipt = { threadId, userId, sequence: readSequence };
  // In a group thread only teachers see receipts. A counterpart who has lost access sees none.
  const observerIds =
    thread.counterpartId && thread.canSend ? [thread.counterpartId] : thread.classTeacherIds;
  emitToUsers(context, [userId, ...observerIds], 'thread:read', receipt);
  return receipt;
}
