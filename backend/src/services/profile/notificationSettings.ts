import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { users, type NotificationCategory, type Role } from '../../db/schema/users.js';
import { ApiError } from '../../errors/apiError.js';
import { notificationCategorySchema } from '../../push/pushGateway.js';

const CATEGORIES_BY_ROLE: Record<Role, NotificationCategory[]> = {
  student: ['message', 'announcement', 'grade', 'deposit'],
  parent: ['message', 'announcement', 'grade', 'deposit'],
  teacher: ['message', 'announcement', 'radar'],
  admin: ['security'],
};

export const notificationSettingSchema = z
  .object({ category: notificationCategorySchema, isEnabled: z.boolean() })
  .meta({ id: 'NotificationSetting' });

type NotificationSetting = z.infer<typeof notificationSettingSchema>;

/** One setting for each category that `role` receives. */
export function listNotificationSettings(
  role: Role,
  mutedCategories: NotificationCategory[],
): NotificationSetting[] {
  return CATEGORIES_BY_ROLE[role].map((category) => ({
    category,
    isEnabled: !mutedCategories.includes(category),
  }));
}

/** One statement, so that concurrent changes to two categories do not overwrite each other. */
export async function saveNotificationSetting(
  { db, caller }: CallerContext,
  { category, isEnabled }: NotificationSetting,
): Promise<void> {
  if (!CATEGORIES_BY_ROLE[caller.role].includes(category)) throw new ApiError('forbidden');

  const otherCategories = sql`array_remove(${users.mutedCategories}, ${category})`;
  const mutedCategories = isEnabled
    ? otherCategories
    : sql`array_append(${otherCategories}, ${category})`;
  await db.update(users).set({ mutedCategories }).where(eq(users.id, caller.userId));
}
