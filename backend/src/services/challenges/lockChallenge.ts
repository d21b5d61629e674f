import { eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../../context.js';
import { challengeEntries, challenges } from '../../db/schema/challenges.js';
import { students } from '../../db/schema/classes.js';
import { lockStudents } from '../access/studentAccess.js';

type Challenge = typeof challenges.$inferSelect;

/**
 * Locks every student who has joined the challenge or could join it, and then the challenge.
 * Returns no row if the challenge was deleted meanwhile.
 */
export async function lockChallenge(
  context: TenantContext,
  { id, classId }: Pick<Challenge, 'id' | 'classId'>,
): Promise<Challenge[]> {
  const { db } = context;
  const affectedStudents = await union(
    db.select({ id: students.id }).from(students).where(eq(students.classId, classId)),
    db
      .select({ id: challengeEntries.studentId })
      .from(challengeEntries)
      .where(eq(challengeEntries.challengeId, id)),
  );
  await lockStudents(
    context,
    affectedStudents.map((student) => student.id),
  );
  return db.select().from(challenges).where(eq(challenges.id, id)).for('update');
}
