import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { getCurrentUser, type CurrentUser } from '../sessions/currentUser.js';
import { listNotificationSettings, notificationSettingSchema } from './notificationSettings.js';

export const profileSchema = z
  .object({
    classNames: z.array(z.string()).describe("A student's class, or a teacher's classes"),
    childNames: z.array(z.string()).describe("A parent's children"),
    isLastAdmin: z.boolean(),
    notificationSettings: z.array(notificationSettingSchema),
  })
  .meta({ id: 'Profile' });

const profileQuery = prepareQuery('profile', (db) =>
  db
    .select({
      mutedCategories: users.mutedCategories,
      classNames: sql<string[]>`array(
        select name from classes
        where classes.id in (
          select class_id from students where students.user_id = users.id
          union all
          select class_id from class_teachers where class_teachers.teacher_id = users.id
        )
        order by grade, name collate "tr-x-icu"
      )`,
      childNames: sql<string[]>`array(
        select students.display_name
        from parent_links join students on students.id = parent_links.student_id
        where parent_links.parent_user_id = users.id and students.is_active
        order by students.display_name collate "tr-x-icu"
      )`,
      isLastAdmin: sql<boolean>`users.role = 'admin' and not exists (
        select from users as other_admins
        where other_admins.role = 'admin'
          and other_admins.registered_at is not null
          and other_admins.deleted_at is null
          and other_admins.id <> users.id
      )`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getProfile({
  db,
  caller,
}: CallerContext): Promise<z.infer<typeof profileSchema>> {
  const { mutedCategories, ...profile } = requireRow(
    await profileQuery(db).execute({ userId: caller.userId }),
  );
  return {
    ...profile,
    notificationSettings: listNotificationSettings(caller.role, mutedCategories),
  };
}

export async function updateOwnUser(
  context: CallerContext,
  changes: Pick<CurrentUser, 'language'> | Pick<CurrentUser, 'displayName'>,
): Promise<CurrentUser> {
  const { db, caller } = context;
  // The account may have been deleted while this statement waited for its row.
  const { rowCount } = await db
    .update(users)
    .set(changes)
    .where(and(eq(users.id, caller.userId), isNull(users.deletedAt)));
  if (rowCount === 0) throw new ApiError('unauthenticated');
  return getCurrentUser(context, caller.userId);
}
