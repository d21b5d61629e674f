import { and, countDistinct, eq, gt, sql } from 'drizzle-orm';
import type { CallerContext, TenantContext } from '../../context.js';
import { acquireAdvisoryLock } from '../../db/advisoryLock.js';
import { prepareQuery } from '../../db/database.js';
import { messages, threadReadStates, threads } from '../../db/schema/messages.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { messageSchema, type Message, type MessageContent } from './messageSchemas.js';

const MAX_MESSAGES_PER_MINUTE = 60;
const RATE_WINDOW_MS = 60_000;

const isFromSender = eq(messages.senderId, sql.placeholder('senderId'));

const storedMessageQuery = prepareQuery('storedMessages', (db) =>
  db
    .select()
    .from(messages)
    .where(and(eq(messages.clientId, sql.placeholder('clientId')), isFromSender)),
);

const recentSendQuery = prepareQuery('recentSendCount', (db) =>
  db
    .select({ sendCount: countDistinct(messages.clientId) })
    .from(messages)
    .where(and(isFromSender, gt(messages.createdAt, sql.placeholder('windowStart')))),
);

/** What earlier attempts of the caller have stored under `clientId`, which must be `body`. */
export async function listStoredMessages(
  { db, caller }: CallerContext,
  { clientId, body }: MessageContent,
): Promise<Message[]> {
  const rows = await storedMessageQuery(db).execute({ clientId, senderId: caller.userId });
  // Encoding as UTF-8 replaces a lone surrogate, as storing `body` does.
  const expectedBody = Buffer.from(body).toString();
  if (rows.some((row) => row.body !== expectedBody)) throw new ApiError('idAlreadyUsed');
  return rows;
}

/** The lock makes the count exact across concurrent requests and processes. */
async function enforceRateLimit({ db, caller, now }: CallerContext): Promise<void> {
  await acquireAdvisoryLock(db, `messageSender:${caller.userId}`);
  const windowStart = new Date(now.getTime() - RATE_WINDOW_MS);
  const { sendCount } = requireRow(
    await recentSendQuery(db).execute({ senderId: caller.userId, windowStart }),
  );
  if (sendCount >= MAX_MESSAGES_PER_MINUTE) {
    throw new ApiError('rateLimited', {
      maxMessagesPerMinute: MAX_MESSAGES_PER_MINUTE,
      retryAfterMinutes: 1,
    });
  }
}

/** Appends `content` to each of the locked `threadIds`. It counts once toward the rate limit. */
export async function appendMessages(
  context: CallerContext,
  threadIds: readonly string[],
  { clientId, body }: MessageContent,
): Promise<Message[]> {
  const { db, caller, now } = context;
  await enforceRateLimit(context);
  const positions = await db
    .update(threads)
    .set({ lastSequence: sql`${threads.lastSequence} + 1`, updatedAt: now })
    .where(isAnyId(threads.id, threadIds))
    .returning({ threadId: threads.id, sequence: threads.lastSequence });

  const sharedColumns = { clientId, body, senderId: caller.userId, createdAt: now };
  const rows = await db
    .insert(messages)
    .values(positions.map((position) => ({ ...position, ...sharedColumns })))
    .returning();
  return rows.map((row) => messageSchema.parse(row));
}

/** Returns the new counts. */
export async function incrementUnreadCounts(
  { db }: TenantContext,
  recipients: { threadId: string; userId: string }[],
): Promise<{ unreadCount: number }[]> {
  if (recipients.length === 0) return [];
  return db
    .insert(threadReadStates)
    .values(recipients.map((recipient) => ({ ...recipient, unreadCount: 1 })))
    .onConflictDoUpdate({
      target: [threadReadStates.threadId, threadReadStates.userId],
      set: { unreadCount: sql`${threadReadStates.unreadCount} + 1` },
    })
    .returning({ unreadCount: threadReadStates.unreadCount });
}
