import { z } from 'zod';
import type { CallerContext, TenantContext } from '../context.js';
import { notificationCategoryEnum, type NotificationCategory } from '../db/schema/users.js';

/** What a tap on the notification opens. */
const notificationTargetSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('thread'), threadId: z.uuid() }),
    z.object({ type: z.literal('recitation'), recitationId: z.uuid() }),
    z.object({ type: z.literal('piggyBank'), studentId: z.uuid() }),
    z.object({ type: z.literal('radar'), classId: z.uuid() }),
    z.object({ type: z.literal('staff') }),
  ])
  .meta({ id: 'NotificationTarget' });

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationCategorySchema = z
  .enum(notificationCategoryEnum.enumValues)
  .meta({ id: 'NotificationCategory' });

export const notificationSchema = z
  .object({
    id: z.uuid(),
    category: notificationCategorySchema,
    title: z.string(),
    body: z.string(),
    target: notificationTargetSchema,
    createdAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: 'Notification' });

export interface PushMessage {
  userId: string;
  title: string;
  body: string;
  category: NotificationCategory;
  target: NotificationTarget;
  /** The user whom the text names. Deleting that account deletes the notification. */
  subjectUserId: string | null;
  /** The notification replaces the user's earlier one with the same key. */
  collapseKey?: string;
}

export interface PushGateway {
  registerDevice(context: CallerContext, token: string): Promise<void>;
  /** Delivers only if the context's transaction commits. */
  send(context: TenantContext, messages: PushMessage[]): Promise<void>;
}
