import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, students } from '../../db/schema/classes.js';
import { planItems } from '../../db/schema/plans.js';
import { planProgress } from '../../db/schema/recitations.js';
import {
  toTimePage,
  toTimePageParameters,
  type Page,
  type TimePageQuery,
} from '../../utils/paging.js';
import {
  recitationSummarySchema,
  requireVisibleRecitation,
} from '../recitations/readRecitations.js';
import { matchesScope, resolveScopeParameters, reviewScopeSchema } from './reviewScope.js';

const assistantResultSchema = z
  .enum(['passed', 'notPassed', 'noScore'])
  .meta({ id: 'AssistantResult' });

export const queueFilterSchema = reviewScopeSchema.extend({
  assistantResult: assistantResultSchema.optional(),
});

export const queueEntrySchema = z
  .object({
    /** The newest pending attempt, which the score fields describe. */
    recitationId: z.uuid(),
    studentName: z.string(),
    className: z.string(),
    planItemTitle: z.string(),
    aiScore: z.int().nullable(),
    assistantResult: assistantResultSchema,
    failureReason: recitationSummarySchema.shape.failureReason,
    pendingAttemptCount: z.int(),
    /** When the oldest pending attempt was sent. */
    pendingSince: z.date(),
  })
  .meta({ id: 'ReviewQueueEntry' });

export const queuePositionSchema = z
  .object({
    /** Counts from 1. Null if the recitation is not pending or its entry is filtered out. */
    position: z.int().nullable(),
    entryCount: z.int(),
    /** The following entry; after the last one, the first. Null if there is no other entry. */
    nextRecitationId: z.uuid().nullable(),
  })
  .meta({ id: 'ReviewQueuePosition' });

type QueueFilter = z.infer<typeof queueFilterSchema>;
type QueueEntry = z.infer<typeof queueEntrySchema>;

const newestAttempt = sql`(
  select id, ai_score, failure_reason, count(*) over ()::int as pending_count,
    case when ai_score is null then 'noScore' when passed then 'passed' else 'notPassed' end as result
  from recitations
  where student_id = plan_progress.student_id
    and plan_item_id = plan_progress.plan_item_id
    and is_pending_review
  order by attempt_number desc
  limit 1
) attempt`;

const cursorId = sql`${sql.placeholder('cursorId')}::uuid`;
const isAfterCursor = sql`(
  ${cursorId} is null
  or (${planProgress.pendingSince}, ${planProgress.id})
    > (${sql.placeholder('cursorTime')}::timestamptz, ${cursorId})
)`;

const isInFilteredQueue = and(
  sql`${planProgress.pendingSince} is not null`,
  matchesScope(planProgress.planItemId),
  sql`(attempt.result = ${sql.placeholder('assistantResult')}) is not false`,
);

const queuePageQuery = prepareQuery('reviewQueuePage', (db) =>
  db
    .select({
      id: planProgress.id,
      recitationId: sql<string>`attempt.id`,
      studentName: students.displayName,
      className: classes.name,
      planItemTitle: planItems.title,
      aiScore: sql<number | null>`attempt.ai_score`,
      assistantResult: sql<QueueEntry['assistantResult']>`attempt.result`,
      failureReason: sql<QueueEntry['failureReason']>`attempt.failure_reason`,
      pendingAttemptCount: sql<number>`attempt.pending_count`,
      pendingSince: sql`${planProgress.pendingSince}`.mapWith(planProgress.pendingSince),
    })
    .from(planProgress)
    .innerJoin(students, eq(students.id, planProgress.studentId))
    .innerJoin(classes, eq(classes.id, students.classId))
    .innerJoin(planItems, eq(planItems.id, planProgress.planItemId))
    .crossJoinLateral(newestAttempt)
    .where(and(isInFilteredQueue, isAfterCursor))
    .orderBy(planProgress.pendingSince, planProgress.id)
    .limit(sql.placeholder('rowLimit')),
);

const queueOrderQuery = prepareQuery('reviewQueueOrder', (db) =>
  db
    .select({
      recitationId: sql<string>`attempt.id`,
      studentId: planProgress.studentId,
      planItemId: planProgress.planItemId,
    })
    .from(planProgress)
    .innerJoin(students, eq(students.id, planProgress.studentId))
    .crossJoinLateral(newestAttempt)
    .where(isInFilteredQueue)
    .orderBy(planProgress.pendingSince, planProgress.id),
);

/** One entry per student and item, longest wait first. */
export async function listReviewQueue(
  context: CallerContext,
  query: QueueFilter & TimePageQuery,
): Promise<Page<QueueEntry>> {
  const rows = await queuePageQuery(context.db).execute({
    ...(await resolveScopeParameters(context, query)),
    ...toTimePageParameters(query),
    assistantResult: query.assistantResult ?? null,
  });
  return toTimePage(
    rows.map((row) => ({ ...row, createdAt: row.pendingSince })),
    query,
  );
}

/** Every pending attempt of a student and item has the position of their shared entry. */
export async function getQueuePosition(
  context: CallerContext,
  recitationId: string,
  filter: QueueFilter,
): Promise<z.infer<typeof queuePositionSchema>> {
  const recitation = await requireVisibleRecitation(context, recitationId);
  const entries = await queueOrderQuery(context.db).execute({
    ...(await resolveScopeParameters(context, filter)),
    assistantResult: filter.assistantResult ?? null,
  });
  const index = entries.findIndex(
    ({ studentId, planItemId }) =>
      recitation.isPendingReview &&
      studentId === recitation.studentId &&
      planItemId === recitation.planItemId,
  );
  const nextEntry = entries[index + 1] ?? (index > 0 ? entries[0] : undefined);
  return {
    position: index >= 0 ? index + 1 : null,
    entryCount: entries.length,
    nextRecitationId: nextEntry?.recitationId ?? null,
  };
}
