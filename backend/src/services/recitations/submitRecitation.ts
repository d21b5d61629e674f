import { stat } from 'node:fs/promises';
import { and, eq, gte, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { planItems } from '../../db/schema/plans.js';
import { planProgress, recitations } from '../../db/schema/recitations.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { enqueueJob } from '../../jobs/job.js';
import { analyzeRecitationJob, expireAnalysisJob } from '../../jobs/recitationJobs.js';
import { getStartOfDay, getToday } from '../../utils/calendar.js';
import {
  getOwnStudentId,
  lockAccessibleStudent,
  type AccessibleStudent,
} from '../access/studentAccess.js';
import type { InspectedAudio } from '../files/inspectAudio.js';
import { storeFile } from '../files/storedFiles.js';
import { getRecitation, type RecitationDetail } from './readRecitations.js';
import { insertAttempt, propagateRecitationChange } from './recitationChanges.js';

const MAX_UPLOADS_PER_DAY = 200;

export const submissionSchema = z.object({
  /** Chosen by the phone. Sending the same id again returns the stored recitation. */
  id: z.uuid(),
  planItemId: z.uuid(),
});

/**
 * Accepts any item of the student's grade, and any that the student has worked on, so a recording
 * made offline survives the item being archived or the student changing class.
 */
async function requireRecitableItem(
  { db }: CallerContext,
  student: AccessibleStudent,
  planItemId: string,
): Promise<void> {
  const item = requireRow(
    await db
      .select({ grade: planItems.grade, progressId: planProgress.id })
      .from(planItems)
      .leftJoin(
        planProgress,
        and(eq(planProgress.planItemId, planItems.id), eq(planProgress.studentId, student.id)),
      )
      .where(eq(planItems.id, planItemId))
      // Holds off an edit or a deletion of the text until the recitation is committed.
      .for('share', { of: planItems }),
  );
  if (item.grade !== student.grade && !item.progressId) throw new ApiError('notFound');
}

async function checkDailyUploadLimit(context: CallerContext, studentId: string): Promise<void> {
  const uploadCount = await context.db.$count(
    recitations,
    and(
      eq(recitations.studentId, studentId),
      gte(recitations.createdAt, getStartOfDay(getToday(context), context.timeZone)),
      isNotNull(recitations.fileId),
    ),
  );
  if (uploadCount >= MAX_UPLOADS_PER_DAY) {
    throw new ApiError('dailyUploadLimitReached', { maxCount: MAX_UPLOADS_PER_DAY });
  }
}

/** Refuses another recording under a stored `id`, so that the phone does not discard it as sent. */
async function getRetriedRecitation(
  context: CallerContext,
  { id, planItemId }: z.infer<typeof submissionSchema>,
  temporaryPath: string,
): Promise<RecitationDetail> {
  const stored = await getRecitation(context, id);
  const { size: byteCount } = await stat(temporaryPath);
  if (stored.planItemId !== planItemId || stored.audioFile?.byteCount !== byteCount) {
    throw new ApiError('idAlreadyUsed');
  }
  return stored;
}

export async function submitRecitation(
  context: CallerContext,
  { id, planItemId }: z.infer<typeof submissionSchema>,
  { temporaryPath, extension, durationMs }: InspectedAudio,
): Promise<RecitationDetail> {
  const { db } = context;
  const student = await lockAccessibleStudent(context, getOwnStudentId(context));
  if (await db.$count(recitations, eq(recitations.id, id))) {
    return getRetriedRecitation(context, { id, planItemId }, temporaryPath);
  }

  await requireRecitableItem(context, student, planItemId);
  await checkDailyUploadLimit(context, student.id);

  const file = await storeFile(context, temporaryPath, extension);
  const recitation = await insertAttempt(context, {
    id,
    studentId: student.id,
    planItemId,
    fileId: file.id,
    durationMs,
    status: 'analyzing',
  });
  await propagateRecitationChange(context, recitation);

  const delayMs = context.dependencies.config.analysisTimeoutMs;
  await enqueueJob(context, analyzeRecitationJob, { recitationId: id });
  await enqueueJob(context, expireAnalysisJob, { recitationId: id }, { delayMs });
  return getRecitation(context, id);
}
