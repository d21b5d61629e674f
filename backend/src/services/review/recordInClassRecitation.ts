import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { planItems } from '../../db/schema/plans.js';
import { recitations } from '../../db/schema/recitations.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { lockAccessibleStudent, type AccessibleStudent } from '../access/studentAccess.js';
import { isAssignedToClass } from '../plans/studentPlan.js';
import { gradeRecitation, gradeSchema } from '../recitations/gradeRecitation.js';
import type { RecitationDetail } from '../recitations/readRecitations.js';
import { insertAttempt } from '../recitations/recitationChanges.js';

export const inClassRecitationSchema = gradeSchema.extend({
  /** Chosen by the phone. Sending the same id again regrades that recitation and adds none. */
  id: z.uuid(),
  studentId: z.uuid(),
  planItemId: z.uuid(),
});

type InClassRecitation = z.infer<typeof inClassRecitationSchema>;

async function requireAssignedItem(
  { db }: CallerContext,
  student: AccessibleStudent,
  planItemId: string,
): Promise<void> {
  requireRow(
    await db
      .select({ id: planItems.id })
      .from(planItems)
      .where(and(eq(planItems.id, planItemId), isAssignedToClass(student.classId, student.grade)))
      // Blocks an edit or a deletion of the item until the recitation is committed.
      .for('share'),
  );
}

/** Stores and grades a recitation without audio. The student does not need an account. */
export async function recordInClassRecitation(
  context: CallerContext,
  input: InClassRecitation,
): Promise<RecitationDetail> {
  const student = await lockAccessibleStudent(context, input.studentId);
  const storedCount = await context.db.$count(
    recitations,
    and(
      eq(recitations.id, input.id),
      eq(recitations.studentId, student.id),
      eq(recitations.planItemId, input.planItemId),
      isNull(recitations.fileId),
    ),
  );
  if (storedCount === 0) {
    const { id, studentId, planItemId } = input;
    await requireAssignedItem(context, student, planItemId);
    await insertAttempt(context, { id, studentId, planItemId, status: 'awaitingReview' });
  }
  return gradeRecitation(context, input.id, input);
}
