import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { referenceRecordings } from '../../db/schema/plans.js';
import { enqueueJob } from '../../jobs/job.js';
import { alignRecordingJob } from '../../jobs/referenceAudioJobs.js';
import type { InspectedAudio } from '../files/inspectAudio.js';
import { deleteStoredFiles, storeFile } from '../files/storedFiles.js';
import type { PlanItem } from '../planEditing/planAccess.js';
import { publishPlanChange } from '../planEditing/publishPlanChange.js';
import type { AlignmentRequest } from './alignRecording.js';

// These functions check no access. Their callers hold the plan item's row lock.

type RecordingOrigin = Pick<
  typeof referenceRecordings.$inferInsert,
  'reciterUserId' | 'isSynthetic' | 'isImported'
>;

export async function deleteRecording(context: TenantContext, planItemId: string): Promise<void> {
  const [recording] = await context.db
    .delete(referenceRecordings)
    .where(eq(referenceRecordings.planItemId, planItemId))
    .returning({ fileId: referenceRecordings.fileId });
  if (recording) await deleteStoredFiles(context, [recording.fileId]);
}

/** Replaces the item's reference recording and queues its alignment. */
export async function storeRecording(
  context: TenantContext,
  item: PlanItem,
  { temporaryPath, extension, durationMs }: InspectedAudio,
  origin: RecordingOrigin,
): Promise<AlignmentRequest> {
  await deleteRecording(context, item.id);
  const file = await storeFile(context, temporaryPath, extension);
  const request = { alignmentRequestId: randomUUID() };
  await context.db.insert(referenceRecordings).values({
    ...origin,
    ...request,
    planItemId: item.id,
    fileId: file.id,
    durationMs,
    createdAt: context.now,
  });
  await enqueueJob(context, alignRecordingJob, request);
  await publishPlanChange(context, item.grade);
  return request;
}

/** Discards the alignment of the item's recording, if it has one, and queues a new one. */
export async function requestRealignment(
  context: TenantContext,
  planItemId: string,
): Promise<void> {
  const [request] = await context.db
    .update(referenceRecordings)
    .set({ alignmentRequestId: randomUUID(), alignmentStatus: 'pending', alignment: null })
    .where(eq(referenceRecordings.planItemId, planItemId))
    .returning({ alignmentRequestId: referenceRecordings.alignmentRequestId });
  if (request) await enqueueJob(context, alignRecordingJob, request);
}
