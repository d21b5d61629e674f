import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller, CallerContext } from '../../context.js';
import { classes } from '../../db/schema/classes.js';
import { threads } from '../../db/schema/messages.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { sendNotifications, type NotificationRequest } from '../notifications/sendNotifications.js';
import { messageContentSchema, type Message } from './messageSchemas.js';
import { lockGroupThreads } from './openThreads.js';
import { appendMessages, incrementUnreadCounts, listStoredMessages } from './storeMessages.js';

const MAX_CLASS_COUNT = 40;

export const newAnnouncementSchema = messageContentSchema.extend({
  classIds: z.array(z.uuid()).min(1).max(MAX_CLASS_COUNT),
});

interface GroupAudience {
  threadId: string;
  className: string;
  /** The class's students, parents and teachers, without the author. */
  userIds: string[];
}

function listGroupAudiences(
  { db, caller }: CallerContext,
  threadIds: readonly string[],
): Promise<GroupAudience[]> {
  return db
    .select({
      threadId: threads.id,
      className: classes.name,
      userIds: sql<string[]>`array(
        select user_id from students
        where class_id = ${classes.id} and is_active and user_id is not null
        union select parent_user_id from parent_links join students on students.id = student_id
        where students.class_id = ${classes.id} and is_active
        union select teacher_id from class_teachers
        where class_id = ${classes.id} and teacher_id <> ${caller.userId}
      )`,
    })
    .from(threads)
    .innerJoin(classes, eq(classes.id, threads.classId))
    .where(isAnyId(threads.id, threadIds));
}

function buildNotification(
  author: Caller,
  { threadId, className, userIds }: GroupAudience,
): NotificationRequest {
  return {
    category: 'announcement',
    target: { type: 'thread', threadId },
    subjectUserId: author.userId,
    userIds,
    text: {
      tr: { title: `Duyuru · ${className}`, body: `${author.displayName} bir duyuru paylaştı.` },
      en: {
        title: `Announcement · ${className}`,
        body: `${author.displayName} posted an announcement.`,
      },
    },
  };
}

async function deliverAnnouncement(context: CallerContext, copies: Message[]): Promise<void> {
  const { caller } = context;
  const threadIds = copies.map((message) => message.threadId);
  const audiences = await listGroupAudiences(context, threadIds);
  await incrementUnreadCounts(
    context,
    audiences.flatMap(({ threadId, userIds }) => userIds.map((userId) => ({ threadId, userId }))),
  );
  for (const { threadId, userIds } of audiences) {
    const message = requireRow(copies.filter((copy) => copy.threadId === threadId));
    emitToUsers(context, [caller.userId, ...userIds], 'announcement:new', message);
  }
  await sendNotifications(
    context,
    audiences.map((audience) => buildNotification(caller, audience)),
  );
}

/** Posts a copy to each of `classIds`, or to none if the caller does not teach all. */
export async function postAnnouncement(
  context: CallerContext,
  input: z.infer<typeof newAnnouncementSchema>,
): Promise<{ messages: Message[] }> {
  const groupThreads = await lockGroupThreads(context, input.classIds);
  const threadIds = groupThreads.map(({ threadId }) => threadId);
  const storedMessages = await listStoredMessages(context, input);
  const storedCopies = storedMessages.filter(({ threadId }) => threadIds.includes(threadId));
  const remainingThreadIds = threadIds.filter(
    (threadId) => !storedCopies.some((copy) => copy.threadId === threadId),
  );
  if (remainingThreadIds.length === 0) return { messages: storedCopies };

  const newCopies = await appendMessages(context, remainingThreadIds, input);
  await deliverAnnouncement(context, newCopies);
  return { messages: [...storedCopies, ...newCopies] };
}
