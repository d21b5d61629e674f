import { z } from 'zod';

/** A badge is earned when its `metric` reaches `target`. No metric reads a mood entry. */
export const BADGES = [
  { key: 'firstPass', category: 'memorization', metric: 'passedItemCount', target: 1 },
  { key: 'threeDayStreak', category: 'practice', metric: 'streakDayCount', target: 3 },
  { key: 'firstDeposit', category: 'virtue', metric: 'virtueCount', target: 1 },
  { key: 'firstGoal', category: 'goal', metric: 'completedGoalCount', target: 1 },
  { key: 'firstCoStudy', category: 'coStudy', metric: 'coStudyDayCount', target: 1 },
  { key: 'fivePasses', category: 'memorization', metric: 'passedItemCount', target: 5 },
  { key: 'sevenDayStreak', category: 'practice', metric: 'streakDayCount', target: 7 },
  { key: 'hundredMinutes', category: 'practice', metric: 'practiceMinutes', target: 100 },
  { key: 'fiftyDepositPoints', category: 'virtue', metric: 'depositPoints', target: 50 },
  { key: 'fiveGoals', category: 'goal', metric: 'completedGoalCount', target: 5 },
  { key: 'tenCoStudyDays', category: 'coStudy', metric: 'coStudyDayCount', target: 10 },
  { key: 'tenPasses', category: 'memorization', metric: 'passedItemCount', target: 10 },
  { key: 'perfectGrade', category: 'memorization', metric: 'bestTeacherGrade', target: 100 },
  { key: 'thirtyDayStreak', category: 'practice', metric: 'streakDayCount', target: 30 },
  { key: 'allVirtues', category: 'virtue', metric: 'virtueCount', target: 6 },
] as const;

export type Badge = (typeof BADGES)[number];

export const badgeKeySchema = z.enum(BADGES.map((badge) => badge.key)).meta({ id: 'BadgeKey' });

export const badgeCategorySchema = z
  .enum(BADGES.map((badge) => badge.category))
  .meta({ id: 'BadgeCategory' });
