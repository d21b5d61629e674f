import { and, eq, ne, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { planProgress, recitations } from '../../db/schema/recitations.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { POINTS_BY_SOURCE, setSourcePoints } from '../points/pointLedger.js';
import { deriveProgress } from './deriveProgress.js';

/** Stores what follows from an item's attempts: queue entries, progress and the pass points. */
export async function refreshPlanProgress(
  context: TenantContext,
  { studentId, planItemId }: { studentId: string; planItemId: string },
): Promise<void> {
  const { db } = context;
  const isAttempt = and(
    eq(recitations.studentId, studentId),
    eq(recitations.planItemId, planItemId),
  );
  const attempts = await db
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
    .orderBy(recitations.attemptNumber);
  const { pendingAttemptIds, ...derived } = deriveProgress(attempts, context.timeZone);

  const isPendingReview = sql`(${isAnyId(recitations.id, pendingAttemptIds)})`;
  await db
    .update(recitations)
    .set({ isPendingReview })
    .where(and(isAttempt, ne(recitations.isPendingReview, isPendingReview)));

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
