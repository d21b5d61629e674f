import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { isCurrentStaff, users } from '../../db/schema/users.js';
import { collateTurkish, containsText, requireRow } from '../../db/sqlHelpers.js';
import {
  offsetPageQuerySchema,
  toOffsetPage,
  toOffsetPageParameters,
  type Page,
} from '../../utils/paging.js';
import { searchTextSchema } from '../../utils/textSchemas.js';

export const staffRoleSchema = z.enum(['teacher', 'admin']).meta({ id: 'StaffRole' });

export const staffMemberSchema = z
  .object({
    id: z.uuid(),
    role: staffRoleSchema,
    displayName: z.string(),
    username: z.string().nullable().describe('Null until the person has registered'),
    classes: z.array(z.object({ id: z.uuid(), name: z.string() })),
  })
  .meta({ id: 'StaffMember' });

export const staffQuerySchema = offsetPageQuerySchema.extend({
  role: staffRoleSchema,
  search: searchTextSchema,
});

export type StaffMember = z.infer<typeof staffMemberSchema>;

/** The `StaffMember` of the current row of `users`. */
export const staffMemberJson = sql<StaffMember>`json_build_object(
  'id', users.id, 'role', users.role, 'displayName', users.display_name, 'username', users.username,
  'classes', array(
    select json_build_object('id', classes.id, 'name', classes.name)
    from class_teachers join classes on classes.id = class_teachers.class_id
    where class_teachers.teacher_id = users.id
    order by classes.grade, classes.name collate "tr-x-icu"
  )
)`;

const staffMemberQuery = prepareQuery('adminStaffMember', (db) =>
  db
    .select({ member: staffMemberJson })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isCurrentStaff)),
);

const staffPageQuery = prepareQuery('adminStaffPage', (db) =>
  db
    .select({ member: staffMemberJson })
    .from(users)
    .where(
      and(
        isCurrentStaff,
        eq(users.role, sql.placeholder('role')),
        containsText(users.displayName, sql.placeholder('search')),
      ),
    )
    .orderBy(collateTurkish(users.displayName), users.id)
    .limit(sql.placeholder('rowLimit'))
    .offset(sql.placeholder('offset')),
);

export async function getStaffMember({ db }: TenantContext, userId: string): Promise<StaffMember> {
  return requireRow(await staffMemberQuery(db).execute({ userId })).member;
}

export async function listStaff(
  { db }: TenantContext,
  query: z.infer<typeof staffQuerySchema>,
): Promise<Page<StaffMember>> {
  const rows = await staffPageQuery(db).execute({ ...query, ...toOffsetPageParameters(query) });
  return toOffsetPage(
    rows.map(({ member }) => member),
    query,
  );
}
