import { eq } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { planItems, referenceRecordings } from '../../db/schema/plans.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { deleteStoredFiles } from '../files/storedFiles.js';
import { publishPlanChange } from '../planEditing/publishPlanChange.js';

/** Deletes the reference audio in the caller's voice. Grades, deposits and materials stay. */
export async function deleteTeacherRecords(context: CallerContext): Promise<void> {
  const { db, caller } = context;
  const recordings = await db
    .delete(referenceRecordings)
    .where(eq(referenceRecordings.reciterUserId, caller.userId))
    .returning({ fileId: referenceRecordings.fileId, planItemId: referenceRecordings.planItemId });
  const fileIds = recordings.map(({ fileId }) => fileId);
  await deleteStoredFiles(context, fileIds);

  const planItemIds = recordings.map(({ planItemId }) => planItemId);
  const affectedGrades = await db
    .selectDistinct({ grade: planItems.grade })
    .from(planItems)
    .where(isAnyId(planItems.id, planItemIds));
  for (const { grade } of affectedGrades) await publishPlanChange(context, grade);
}
