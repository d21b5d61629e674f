import { and, eq, ne, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { planProgress, recitations } from '../../db/schema/recitations.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { POINTS_BY_SOURCE, setSourcePoints } from '../points/pointLedger.js';
import { deriveProgress } from './deriveProgress.js';

const isAttempt = and(
  eq(recitations.studentId, sql.placeholder('studentId')),
  eq(recitations.planItemId, sql.placeholder('planItemId')),
);

const attemptsQuery = prepareQuery('itemAttempts', (db) =>
  db
    .select({
      id: recitations.id,
      status: recitations.status,
      aiScore: recitations.aiScore,
      teacherGrade: recitations.teacherGrade,
      passed: recitations.passed,
      createdAt: recitations.createdAt,
    })
    .from(recitations)
    .where(isAttempt)
    .orderBy(recitations.attemptNumber),
);

const isPendingReview = sql`(${isAnyId(recitations.id, sql.placeholder('pendingAttemptIds'))})`;

const pendingReviewUpdate = prepareQuery('pendingReviewUpdate', (db) =>
  db
    .update(recitations)
    .set({ isPendingReview })
    .where(and(isAttempt, ne(recitations.isPendingReview, isPendingReview))),
);

/** Stores what follows from an item's attempts: queue entries, progress and the pass points. */
export async function refreshPlanProgress(
  context: TenantContext,
  { studentId, planItemId }: { studentId: string; planItemId: string },
): Promise<void> {
  const { db } = context;
  const attempts = await attemptsQuery(db).execute({ studentId, planItemId });
  const { pendingAttemptIds, ...derived } = deriveProgress(attempts, context.timeZone);
  await pendingReviewUpdate(db).execute({ studentId, planItemId, pendingAttemptIds });

  const progress = { ...derived, updatedAt: context.now };
  await db
    .insert(planProgress)
    .values({ studentId, planItemId, ...progress })
    .onConflictDoUpdate({
      target: [planProgress.studentId, planProgress.planItemId],
      set: progress,
    });

  await setSourcePoints(context, {
    studentId,
    source: 'itemPassed',
    sourceId: planItemId,
    points: progress.status === 'passed' ? POINTS_BY_SOURCE.itemPassed : 0,
  });
}
