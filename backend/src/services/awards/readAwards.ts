import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { challengeEntries, challenges, medalEnum } from '../../db/schema/challenges.js';
import { students } from '../../db/schema/classes.js';
import { studentBadges } from '../../db/schema/journey.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { getToday } from '../../utils/calendar.js';
import { requireStudentAccess } from '../access/studentAccess.js';
import { loadBadgeMetrics } from './badgeMetrics.js';
import { badgeCategorySchema, badgeKeySchema, BADGES } from './badges.js';
import { getCurrentStreak } from './streaks.js';

export const badgeAwardSchema = z
  .object({ type: z.literal('badge'), badgeKey: badgeKeySchema, awardedAt: z.date() })
  .meta({ id: 'BadgeAward' });

export const medalAwardSchema = z
  .object({
    type: z.literal('medal'),
    medal: z.enum(medalEnum.enumValues),
    challengeId: z.uuid(),
    challengeTitle: z.string(),
    awardedAt: z.date(),
  })
  .meta({ id: 'MedalAward' });

export const awardSchema = z.union([badgeAwardSchema, medalAwardSchema]).meta({ id: 'Award' });

const badgeProgressSchema = z
  .object({
    badgeKey: badgeKeySchema,
    category: badgeCategorySchema,
    /** At most `target`. */
    value: z.int(),
    target: z.int(),
    awardedAt: z.date().nullable(),
  })
  .meta({ id: 'BadgeProgress' });

export const studentAwardsSchema = z
  .object({
    streakDayCount: z.int(),
    badges: z.array(badgeProgressSchema),
    medals: z.array(medalAwardSchema),
  })
  .meta({ id: 'StudentAwards' });

export type Award = z.infer<typeof awardSchema>;

const badgeAward = buildJsonObject({
  type: sql`'badge'`,
  badgeKey: studentBadges.badgeKey,
  awardedAt: studentBadges.awardedAt,
});

const medalAward = buildJsonObject({
  type: sql`'medal'`,
  medal: challengeEntries.medal,
  challengeId: challenges.id,
  challengeTitle: challenges.title,
  awardedAt: challengeEntries.medalAwardedAt,
});

/** For a row of `students`: the table `awards (id, awarded_at, award)` of badges and medals. */
export const awardsTable = sql`(
  select ${studentBadges.id}, ${studentBadges.awardedAt}, ${badgeAward} from ${studentBadges}
  where ${studentBadges.studentId} = ${students.id}
  union all
  select ${challengeEntries.id}, ${challengeEntries.medalAwardedAt}, ${medalAward}
  from ${challengeEntries} join ${challenges} on ${challenges.id} = ${challengeEntries.challengeId}
  where ${challengeEntries.studentId} = ${students.id}
    and ${challengeEntries.medal} is not null
) awards (id, awarded_at, award)`;

/** For a row of `students`, newest first. */
export function selectAwards(): SQL<Award[]> {
  return selectJsonArray(sql`
    select awards.award from ${awardsTable} order by awards.awarded_at desc, awards.id desc
  `);
}

export function findBadgeAward(awards: Award[], badgeKey: string): Award | undefined {
  return awards.find((award) => award.type === 'badge' && award.badgeKey === badgeKey);
}

const awardsQuery = prepareQuery('awards', (db) =>
  db
    .select({ awards: selectAwards() })
    .from(students)
    .where(eq(students.id, sql.placeholder('studentId'))),
);

export async function getStudentAwards(
  context: CallerContext,
  studentId: string,
): Promise<z.infer<typeof studentAwardsSchema>> {
  await requireStudentAccess(context, studentId);
  const { awards } = requireRow(await awardsQuery(context.db).execute({ studentId }));
  const { totals, practiceDates } = requireRow(await loadBadgeMetrics(context, [studentId]));
  const streakDayCount = getCurrentStreak(practiceDates, getToday(context));
  const values = { ...totals, streakDayCount };

  return {
    streakDayCount,
    medals: awards.filter((award) => award.type === 'medal'),
    badges: BADGES.map(({ key, category, metric, target }) => {
      const awardedAt = findBadgeAward(awards, key)?.awardedAt ?? null;
      const value = awardedAt ? target : Math.min(values[metric], target);
      return { badgeKey: key, category, value, target, awardedAt };
    }),
  };
}
