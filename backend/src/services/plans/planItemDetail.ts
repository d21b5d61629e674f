import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { wordTimingSchema } from '../../analysis/analyzer.js';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { alignmentStatusEnum, planItems, referenceRecordings } from '../../db/schema/plans.js';
import { storedFiles } from '../../db/schema/storedFiles.js';
import { userNameUnlessDeleted, users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import type { Download } from '../../storage/fileStorage.js';
import { storedFileColumns, storedFileSchema, toDownload } from '../files/storedFiles.js';
import { buildPassage, passageSchema } from './passage.js';
import { planItemKindSchema } from './studentPlan.js';

export const alignmentStatusSchema = z
  .enum(alignmentStatusEnum.enumValues)
  .meta({ id: 'AlignmentStatus' });

const referenceAudioSchema = z
  .object({
    file: storedFileSchema,
    durationMs: z.int(),
    reciterName: z.string().nullable(),
    isSynthetic: z.boolean(),
    alignmentStatus: alignmentStatusSchema,
    /** Empty unless `alignmentStatus` is `matched`. */
    wordTimings: z.array(wordTimingSchema),
  })
  .meta({ id: 'ReferenceAudio' });

export const planItemDetailSchema = z
  .object({
    id: z.uuid(),
    kind: planItemKindSchema,
    title: z.string(),
    passage: passageSchema,
    meaning: z.object({ tr: z.string(), en: z.string() }).nullable(),
    referenceAudio: z.union([referenceAudioSchema, z.null()]),
  })
  .meta({ id: 'PlanItemDetail' });

const planItemQuery = prepareQuery('planItemDetail', (db) =>
  db
    .select({
      item: planItems,
      recording: referenceRecordings,
      file: storedFileColumns,
      reciterName: userNameUnlessDeleted,
    })
    .from(planItems)
    .leftJoin(referenceRecordings, eq(referenceRecordings.planItemId, planItems.id))
    .leftJoin(storedFiles, eq(storedFiles.id, referenceRecordings.fileId))
    .leftJoin(users, eq(users.id, referenceRecordings.reciterUserId))
    .where(eq(planItems.id, sql.placeholder('planItemId'))),
);

/** Plan items are teaching content: any student, parent or teacher of the school may read one. */
export async function getPlanItemDetail(
  { db }: CallerContext,
  planItemId: string,
): Promise<z.infer<typeof planItemDetailSchema>> {
  const { item, recording, file, reciterName } = requireRow(
    await planItemQuery(db).execute({ planItemId }),
  );
  const alignment = recording?.alignmentStatus === 'matched' ? recording.alignment : null;
  const wordTimings = alignment?.wordTimings ?? [];
  return {
    ...item,
    passage: buildPassage(item),
    referenceAudio: recording && file && { ...recording, file, reciterName, wordTimings },
  };
}

export async function getReferenceAudioDownload(
  context: CallerContext,
  planItemId: string,
): Promise<Download> {
  const { referenceAudio } = await getPlanItemDetail(context, planItemId);
  if (!referenceAudio) throw new ApiError('notFound');
  return toDownload(context, referenceAudio.file);
}
