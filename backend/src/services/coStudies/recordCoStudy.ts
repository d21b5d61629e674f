import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { coStudies } from '../../db/schema/coStudies.js';
import { planItems } from '../../db/schema/plans.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { getToday } from '../../utils/calendar.js';
import { lockAccessibleStudent } from '../access/studentAccess.js';
import { isAssignedToClass } from '../plans/studentPlan.js';
import { publishActivity } from '../progress/publishActivity.js';

/** Per child, across all of their parents. */
export const MAX_CO_STUDIES_PER_DAY = 3;

export const newCoStudySchema = z.object({
  /** Chosen by the phone; sending it again corrects that entry and adds none. */
  id: z.uuid(),
  studentId: z.uuid(),
  planItemId: z.uuid(),
  minutes: z.int().min(5).max(180),
});

async function checkDailyLimit(context: CallerContext, studentId: string): Promise<void> {
  const todayCount = await context.db.$count(
    coStudies,
    and(
      eq(coStudies.studentId, studentId),
      eq(coStudies.date, getToday(context)),
      isNull(coStudies.voidedAt),
    ),
  );
  if (todayCount >= MAX_CO_STUDIES_PER_DAY) {
    throw new ApiError('dailyCoStudyLimitReached', { maxCount: MAX_CO_STUDIES_PER_DAY });
  }
}

export async function recordCoStudy(
  context: CallerContext,
  input: z.infer<typeof newCoStudySchema>,
): Promise<void> {
  const { db, caller, now } = context;
  const { planItemId, minutes } = input;
  const student = await lockAccessibleStudent(context, input.studentId);
  const isThisEntry = and(
    eq(coStudies.id, input.id),
    eq(coStudies.studentId, student.id),
    eq(coStudies.parentUserId, caller.userId),
  );
  const [stored] = await db.select().from(coStudies).where(isThisEntry);
  if (stored?.planItemId === planItemId && stored.minutes === minutes) return;

  const isAssignedItem = and(
    eq(planItems.id, planItemId),
    isAssignedToClass(student.classId, student.grade),
  );
  requireRow(
    await db.select({ id: planItems.id }).from(planItems).where(isAssignedItem).for('key share'),
  );

  if (stored) {
    await db.update(coStudies).set({ planItemId, minutes }).where(isThisEntry);
  } else {
    await checkDailyLimit(context, student.id);
    // No row comes back if `id` belongs to another parent's or student's entry.
    requireRow(
      await db
        .insert(coStudies)
        .values({ ...input, parentUserId: caller.userId, date: getToday(context), createdAt: now })
        .onConflictDoNothing()
        .returning({ id: coStudies.id }),
    );
  }
  await publishActivity(context, [student.id]);
}

/** Only its author can void an entry. Repeating the request changes nothing. */
export async function voidCoStudy(context: CallerContext, coStudyId: string): Promise<void> {
  const { db, caller, now } = context;
  const isOwnEntry = and(eq(coStudies.id, coStudyId), eq(coStudies.parentUserId, caller.userId));
  const { studentId } = requireRow(
    await db.select({ studentId: coStudies.studentId }).from(coStudies).where(isOwnEntry),
  );
  await lockAccessibleStudent(context, studentId);
  await db
    .update(coStudies)
    .set({ voidedAt: now })
    .where(and(isOwnEntry, isNull(coStudies.voidedAt)));
  await publishActivity(context, [studentId]);
}
