import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { institutions } from '../../db/schema/institutions.js';
import { languageEnum, roleEnum, users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';

export const roleSchema = z.enum(roleEnum.enumValues).meta({ id: 'Role' });
export const languageSchema = z.enum(languageEnum.enumValues).meta({ id: 'Language' });

export const currentUserSchema = z
  .object({
    id: z.uuid(),
    role: roleSchema,
    displayName: z.string(),
    username: z.string(),
    language: languageSchema,
    studentId: z.uuid().nullable(),
    institution: z.object({
      id: z.uuid(),
      name: z.string(),
      code: z.string(),
      timeZone: z.string(),
    }),
  })
  .meta({ id: 'CurrentUser' });

export type CurrentUser = z.infer<typeof currentUserSchema>;

const currentUserQuery = prepareQuery('currentUser', (db) =>
  db
    .select({
      id: users.id,
      role: users.role,
      displayName: users.displayName,
      // A user who has a session has registered, and so has a username.
      username: sql<string>`${users.username}`,
      language: users.language,
      studentId: students.id,
      institution: {
        id: institutions.id,
        name: institutions.name,
        code: institutions.code,
        timeZone: institutions.timeZone,
      },
    })
    .from(users)
    .innerJoin(institutions, eq(institutions.id, users.institutionId))
    .leftJoin(students, eq(students.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getCurrentUser({ db }: TenantContext, userId: string): Promise<CurrentUser> {
  return requireRow(await currentUserQuery(db).execute({ userId }));
}
