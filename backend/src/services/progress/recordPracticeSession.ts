import { and, eq, sum } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { planItems } from '../../db/schema/plans.js';
import { planProgress, practiceSessions } from '../../db/schema/recitations.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { toCalendarDate } from '../../utils/calendar.js';
import { getOwnStudentId, lockAccessibleStudent } from '../access/studentAccess.js';
import { publishActivity } from './publishActivity.js';

const MAX_COUNTED_SECONDS_PER_DAY = 180 * 60;

export const practiceSessionSchema = z.object({
  /** Chosen by the phone; sending it again replaces that session. */
  id: z.uuid(),
  planItemId: z.uuid(),
  startedAt: z.iso
    .datetime({ offset: true })
    .refine((time) => Date.parse(time) >= 0, 'startedAt must be 1970-01-01 or later'),
  durationSec: z.int().min(1).max(86_400),
});

export async function recordPracticeSession(
  context: CallerContext,
  session: z.infer<typeof practiceSessionSchema>,
): Promise<void> {
  const { db, now } = context;
  const { id: studentId, grade } = await lockAccessibleStudent(context, getOwnStudentId(context));
  await db
    .delete(practiceSessions)
    .where(and(eq(practiceSessions.id, session.id), eq(practiceSessions.studentId, studentId)));

  // A phone whose clock is ahead cannot date practice in the future.
  const startedAt = new Date(Math.min(Date.parse(session.startedAt), now.getTime()));
  const date = toCalendarDate(startedAt, context.timeZone);
  const [day] = await db
    .select({ countedSeconds: sum(practiceSessions.countedSeconds).mapWith(Number) })
    .from(practiceSessions)
    .where(and(eq(practiceSessions.studentId, studentId), eq(practiceSessions.date, date)));
  const remainingSeconds = MAX_COUNTED_SECONDS_PER_DAY - (day?.countedSeconds ?? 0);
  const countedSeconds = Math.min(session.durationSec, remainingSeconds);

  // No row comes back if `id` belongs to another student's session.
  requireRow(
    await db
      .insert(practiceSessions)
      .values({ id: session.id, studentId, date, startedAt, countedSeconds })
      .onConflictDoNothing()
      .returning({ id: practiceSessions.id }),
  );

  // The time counts even if the item was deleted while the session waited in the phone's queue.
  const [item] = await db
    .select({ id: planItems.id })
    .from(planItems)
    .where(and(eq(planItems.id, session.planItemId), eq(planItems.grade, grade)))
    .for('key share');
  if (item) {
    await db
      .insert(planProgress)
      .values({ studentId, planItemId: item.id, status: 'practicing', updatedAt: now })
      .onConflictDoNothing();
  }
  await publishActivity(context, [studentId]);
}
