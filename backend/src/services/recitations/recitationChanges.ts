import { sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { recitations } from '../../db/schema/recitations.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { collectUserIds, emitStudentChange, type StudentAudience } from '../access/audiences.js';
import { publishActivity } from '../progress/publishActivity.js';
import { refreshPlanProgress } from '../progress/refreshPlanProgress.js';

type ChangedRecitation = Pick<
  typeof recitations.$inferSelect,
  'id' | 'studentId' | 'planItemId' | 'status'
>;

/**
 * Inserts the student's next attempt at an item. An `id` that any other recitation has, also in
 * another institution, gives `notFound`. The caller holds `lockStudents`.
 */
export async function insertAttempt(
  { db, now }: TenantContext,
  attempt: Omit<typeof recitations.$inferInsert, 'attemptNumber' | 'createdAt'>,
): Promise<ChangedRecitation> {
  const attemptNumber = sql`(
    select coalesce(max(attempt_number), 0) + 1 from recitations
    where student_id = ${attempt.studentId} and plan_item_id = ${attempt.planItemId}
  )`;
  return requireRow(
    await db
      .insert(recitations)
      .values({ ...attempt, attemptNumber, createdAt: now })
      .onConflictDoNothing({ target: recitations.id })
      .returning(),
  );
}

/** Follows every insert or update of a recitation. The caller holds `lockStudents`. */
export async function propagateRecitationChange(
  context: TenantContext,
  recitation: ChangedRecitation,
): Promise<StudentAudience[]> {
  await refreshPlanProgress(context, recitation);
  // An attempt counts for challenges and badges once its analysis has ended.
  const publishChange = recitation.status === 'analyzing' ? emitStudentChange : publishActivity;
  const audiences = await publishChange(context, [recitation.studentId]);
  emitToUsers(context, collectUserIds(audiences), 'recitation:updated', {
    recitationId: recitation.id,
    status: recitation.status,
  });
  return audiences;
}
