import type { CallerContext } from '../../context.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { emitToUsers } from '../../realtime/emit.js';
import { sendNotifications, type NotificationRequest } from '../notifications/sendNotifications.js';
import type { Message, MessageContent, ThreadReference } from './messageSchemas.js';
import { appendMessages, incrementUnreadCounts, listStoredMessages } from './storeMessages.js';
import { lockAccessibleThread } from './threadAccess.js';

function buildNotificationText(title: string, unreadCount: number): NotificationRequest['text'] {
  const isSingle = unreadCount === 1;
  return {
    tr: {
      title,
      body: isSingle ? 'Yeni bir mesaj gönderdi.' : `${unreadCount} yeni mesaj gönderdi.`,
    },
    en: { title, body: isSingle ? 'Sent a new message.' : `Sent ${unreadCount} new messages.` },
  };
}

/** Sends a message to a direct thread. */
export async function sendMessage(
  context: CallerContext,
  input: ThreadReference & MessageContent,
): Promise<Message> {
  const { caller } = context;
  const thread = await lockAccessibleThread(context, input.threadId);
  const { id: threadId, counterpartId } = thread;
  if (counterpartId === null) throw new ApiError('threadReadOnly');

  const [storedMessage] = await listStoredMessages(context, input);
  if (storedMessage?.threadId === threadId) return storedMessage;
  // The rate limit counts client ids, so reusing one would evade it.
  if (storedMessage) throw new ApiError('idAlreadyUsed');
  if (!thread.canSend) throw new ApiError('recipientUnavailable');

  const message = requireRow(await appendMessages(context, [threadId], input));
  const { unreadCount } = requireRow(
    await incrementUnreadCounts(context, [{ threadId, userId: counterpartId }]),
  );
  emitToUsers(context, [caller.userId, counterpartId], 'message:new', message);
  await sendNotifications(context, [
    {
      category: 'message',
      target: { type: 'thread', threadId },
      collapseKey: `thread:${threadId}`,
      subjectUserId: caller.userId,
      userIds: [counterpartId],
      text: buildNotificationText(caller.displayName, unreadCount),
    },
  ]);
  return message;
}
