import { sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import type { recitations } from '../../db/schema/recitations.js';
import { emitToUsers } from '../../realtime/emit.js';
import { collectUserIds, type StudentAudience } from '../access/audiences.js';
import { publishActivity } from '../progress/publishActivity.js';
import { refreshPlanProgress } from '../progress/refreshPlanProgress.js';

type ChangedRecitation = Pick<
  typeof recitations.$inferSelect,
  'id' | 'studentId' | 'planItemId' | 'status'
>;

/** The caller holds `lockStudents`. */
export function selectNextAttemptNumber(studentId: string, planItemId: string): SQL<number> {
  return sql`(
    select coalesce(max(attempt_number), 0) + 1 from recitations
    where student_id = ${studentId} and plan_item_id = ${planItemId}
  )`;
}

/** Follows every insert or update of a recitation. The caller holds `lockStudents`. */
export async function propagateRecitationChange(
  context: TenantContext,
  recitation: ChangedRecitation,
): Promise<StudentAudience[]> {
  await refreshPlanProgress(context, recitation);
  const audiences = await publishActivity(context, [recitation.studentId]);
  emitToUsers(context, collectUserIds(audiences), 'recitation:updated', {
    recitationId: recitation.id,
    status: recitation.status,
  });
  return audiences;
}
