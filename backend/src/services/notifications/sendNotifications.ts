import { and, isNotNull } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { users, type Language } from '../../db/schema/users.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import type { PushMessage } from '../../push/pushGateway.js';

export interface NotificationRequest extends Pick<
  PushMessage,
  'category' | 'target' | 'subjectUserId' | 'collapseKey'
> {
  userIds: readonly string[];
  /** Shown on lock screens: never a mood or a message body. */
  text: Record<Language, { title: string; body: string }>;
}

/** Notifies each registered recipient in their language, unless they muted the category. */
export async function sendNotifications(
  context: TenantContext,
  requests: NotificationRequest[],
): Promise<void> {
  const recipientIds = requests.flatMap((request) => request.userIds);
  const recipients = await context.db
    .select({ id: users.id, language: users.language, mutedCategories: users.mutedCategories })
    .from(users)
    .where(and(isAnyId(users.id, recipientIds), isNotNull(users.passwordHash)));
  const recipientById = new Map(recipients.map((recipient) => [recipient.id, recipient]));

  const messages = requests.flatMap(({ userIds, text, ...message }) =>
    userIds.flatMap((userId) => {
      const recipient = recipientById.get(userId);
      if (!recipient || recipient.mutedCategories.includes(message.category)) return [];
      return { ...message, ...text[recipient.language], userId };
    }),
  );
  if (messages.length > 0) await context.dependencies.pushGateway.send(context, messages);
}
