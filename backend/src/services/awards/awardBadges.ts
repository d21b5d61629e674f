import { and, eq, or } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { studentBadges } from '../../db/schema/journey.js';
import { loadBadgeMetrics } from './badgeMetrics.js';
import { BADGES } from './badges.js';
import { getLongestStreak } from './streaks.js';

/**
 * Awards the badges whose targets the students have reached, and withdraws those that rested on a
 * corrected grade or a voided entry. The caller holds `lockStudents`.
 */
export async function awardBadges(
  context: TenantContext,
  studentIds: readonly string[],
): Promise<void> {
  const { db, now } = context;
  const metrics = await loadBadgeMetrics(context, studentIds);
  const states = metrics.flatMap(({ studentId, awardedKeys, practiceDates, totals }) => {
    const values = { ...totals, streakDayCount: getLongestStreak(practiceDates) };
    return BADGES.map((badge) => ({
      studentId,
      badgeKey: badge.key,
      isReached: values[badge.metric] >= badge.target,
      isAwarded: awardedKeys.includes(badge.key),
      // Deleting a completed goal is not a correction, so it costs no badge.
      isPermanent: badge.category === 'goal',
    }));
  });

  const newRows = states
    .filter((state) => state.isReached && !state.isAwarded)
    .map(({ studentId, badgeKey }) => ({ studentId, badgeKey, awardedAt: now }));
  if (newRows.length > 0) await db.insert(studentBadges).values(newRows);

  const withdrawalConditions = states
    .filter((state) => state.isAwarded && !state.isReached && !state.isPermanent)
    .map(({ studentId, badgeKey }) =>
      and(eq(studentBadges.studentId, studentId), eq(studentBadges.badgeKey, badgeKey)),
    );
  if (withdrawalConditions.length > 0) {
    await db.delete(studentBadges).where(or(...withdrawalConditions));
  }
}
