import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, classTeachers } from '../../db/schema/classes.js';
import { requireRow } from '../../db/sqlHelpers.js';

export type SchoolClass = typeof classes.$inferSelect;

export function isTaughtBy(classId: SQLWrapper, userId: string | SQLWrapper): SQL {
  return sql`${classId} in (select class_id from ${classTeachers} where teacher_id = ${userId})`;
}

const taughtClassQuery = prepareQuery('taughtClass', (db) =>
  db
    .select()
    .from(classes)
    .where(
      and(
        eq(classes.id, sql.placeholder('classId')),
        isTaughtBy(classes.id, sql.placeholder('userId')),
      ),
    ),
);

/** The class, if the caller teaches it. */
export async function requireTaughtClass(
  { db, caller }: CallerContext,
  classId: string,
): Promise<SchoolClass> {
  return requireRow(await taughtClassQuery(db).execute({ classId, userId: caller.userId }));
}
