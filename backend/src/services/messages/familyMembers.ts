import { eq, isNotNull, sql } from 'drizzle-orm';
import { students } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';

export const personColumns = { userId: users.id, displayName: users.displayName, role: users.role };

/** Joined to `students`, one row for the student's account and one for each parent. */
export const family = sql`lateral (
  select ${students.userId}
  union all select parent_user_id from parent_links where student_id = ${students.id}
) as family`;

export const isFamilyUser = eq(users.id, sql`family.user_id`);
export const hasAccount = isNotNull(users.passwordHash);
