import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import {
  feedbackErrorSchema,
  feedbackStrengthSchema,
  wordTimingSchema,
} from '../../analysis/analyzer.js';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, students } from '../../db/schema/classes.js';
import { planItems } from '../../db/schema/plans.js';
import {
  analysisFailureReasonEnum,
  recitations,
  recitationStatusEnum,
} from '../../db/schema/recitations.js';
import { storedFiles } from '../../db/schema/storedFiles.js';
import { userNameUnlessDeleted, users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import type { Download } from '../../storage/fileStorage.js';
import {
  isBeforeCursor,
  toTimePage,
  toTimePageParameters,
  type Page,
  type TimePageQuery,
} from '../../utils/paging.js';
import { isStudentVisibleTo, requireStudentAccess } from '../access/studentAccess.js';
import { storedFileColumns, storedFileSchema, toDownload } from '../files/storedFiles.js';
import { getPlanItemDetail, planItemDetailSchema } from '../plans/planItemDetail.js';

export const recitationSummarySchema = z
  .object({
    id: z.uuid(),
    studentId: z.uuid(),
    planItemId: z.uuid(),
    planItemTitle: z.string(),
    attemptNumber: z.int(),
    /** Null for a recitation that the teacher heard in class. */
    durationMs: z.int().nullable(),
    status: z.enum(recitationStatusEnum.enumValues).meta({ id: 'RecitationStatus' }),
    failureReason: z.enum(analysisFailureReasonEnum.enumValues).nullable(),
    aiScore: z.int().nullable(),
    teacherGrade: z.int().nullable(),
    teacherComment: z.string().nullable(),
    passed: z.boolean().nullable(),
    /** False once the attempt is graded, or superseded by the grade of a later one. */
    isPendingReview: z.boolean(),
    gradedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'RecitationSummary' });

export const recitationDetailSchema = z
  .object({
    ...recitationSummarySchema.shape,
    studentName: z.string(),
    className: z.string(),
    /** The passing grade in force when the recitation was last scored. */
    appliedPassingGrade: z.int().nullable(),
    /** The passing grade that a grade given now is held to. */
    classPassingGrade: z.int(),
    passOverride: z.boolean().nullable(),
    /** Null until graded, and after the teacher's account is deleted. */
    teacherName: z.string().nullable(),
    audioFile: z.union([storedFileSchema, z.null()]),
    aiFeedback: z
      .object({
        errors: z.array(feedbackErrorSchema),
        strengths: z.array(feedbackStrengthSchema),
        wordTimings: z.array(wordTimingSchema),
        waveform: z.array(z.number()),
      })
      .nullable(),
    planItem: planItemDetailSchema,
  })
  .meta({ id: 'RecitationDetail' });

export type RecitationSummary = z.infer<typeof recitationSummarySchema>;
export type RecitationDetail = z.infer<typeof recitationDetailSchema>;

/** Needs `planItems` joined. */
export const recitationSummaryColumns = {
  id: recitations.id,
  studentId: recitations.studentId,
  planItemId: recitations.planItemId,
  planItemTitle: planItems.title,
  attemptNumber: recitations.attemptNumber,
  durationMs: recitations.durationMs,
  status: recitations.status,
  failureReason: recitations.failureReason,
  aiScore: recitations.aiScore,
  teacherGrade: recitations.teacherGrade,
  teacherComment: recitations.teacherComment,
  passed: recitations.passed,
  isPendingReview: recitations.isPendingReview,
  gradedAt: recitations.gradedAt,
  createdAt: recitations.createdAt,
};

const visibleRecitationQuery = prepareQuery('visibleRecitation', (db) =>
  db
    .select({
      ...recitationSummaryColumns,
      studentName: students.displayName,
      className: classes.name,
      appliedPassingGrade: recitations.appliedPassingGrade,
      classPassingGrade: classes.passingGrade,
      passOverride: recitations.passOverride,
      teacherName: userNameUnlessDeleted,
      audioFile: storedFileColumns,
      aiFeedback: recitations.aiFeedback,
    })
    .from(recitations)
    .innerJoin(planItems, eq(planItems.id, recitations.planItemId))
    .innerJoin(students, eq(students.id, recitations.studentId))
    .innerJoin(classes, eq(classes.id, students.classId))
    .leftJoin(storedFiles, eq(storedFiles.id, recitations.fileId))
    .leftJoin(users, eq(users.id, recitations.gradedByUserId))
    .where(
      and(
        eq(recitations.id, sql.placeholder('recitationId')),
        isStudentVisibleTo(sql.placeholder('userId')),
      ),
    ),
);

export async function requireVisibleRecitation(
  { db, caller }: CallerContext,
  recitationId: string,
): Promise<Omit<RecitationDetail, 'planItem'>> {
  return requireRow(
    await visibleRecitationQuery(db).execute({ recitationId, userId: caller.userId }),
  );
}

export async function getRecitation(
  context: CallerContext,
  recitationId: string,
): Promise<RecitationDetail> {
  const recitation = await requireVisibleRecitation(context, recitationId);
  return { ...recitation, planItem: await getPlanItemDetail(context, recitation.planItemId) };
}

export async function getRecitationAudioDownload(
  context: CallerContext,
  recitationId: string,
): Promise<Download> {
  const { audioFile } = await requireVisibleRecitation(context, recitationId);
  if (!audioFile) throw new ApiError('notFound');
  return toDownload(context, audioFile);
}

const recitationPageQuery = prepareQuery('recitationPage', (db) =>
  db
    .select(recitationSummaryColumns)
    .from(recitations)
    .innerJoin(planItems, eq(planItems.id, recitations.planItemId))
    .where(
      and(
        eq(recitations.studentId, sql.placeholder('studentId')),
        sql`(${recitations.planItemId} = ${sql.placeholder('planItemId')}) is not false`,
        isBeforeCursor(recitations),
      ),
    )
    .orderBy(desc(recitations.createdAt), desc(recitations.id))
    .limit(sql.placeholder('rowLimit')),
);

export async function listRecitations(
  context: CallerContext,
  studentId: string,
  query: TimePageQuery & { planItemId?: string },
): Promise<Page<RecitationSummary>> {
  await requireStudentAccess(context, studentId);
  const rows = await recitationPageQuery(context.db).execute({
    studentId,
    planItemId: query.planItemId ?? null,
    ...toTimePageParameters(query),
  });
  return toTimePage(rows, query);
}
