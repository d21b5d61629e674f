import { eq } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { parentLinks } from '../../db/schema/classes.js';
import { coStudies } from '../../db/schema/coStudies.js';
import { publishActivity } from '../progress/publishActivity.js';

/** The caller's children, including unlinked ones that still have the caller's co-study entries. */
export async function listChildIds({ db, caller }: CallerContext): Promise<string[]> {
  const rows = await db
    .select({ studentId: parentLinks.studentId })
    .from(parentLinks)
    .where(eq(parentLinks.parentUserId, caller.userId))
    .union(
      db
        .select({ studentId: coStudies.studentId })
        .from(coStudies)
        .where(eq(coStudies.parentUserId, caller.userId)),
    );
  return rows.map(({ studentId }) => studentId);
}

/** The caller holds `lockStudents` for `childIds`. */
export async function deleteParentRecords(
  context: CallerContext,
  childIds: string[],
): Promise<void> {
  const { db, caller } = context;
  await db.delete(coStudies).where(eq(coStudies.parentUserId, caller.userId));
  await db.delete(parentLinks).where(eq(parentLinks.parentUserId, caller.userId));
  await publishActivity(context, childIds);
}
