import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJson } from '../../db/jsonSelect.js';
import { classes, students } from '../../db/schema/classes.js';
import { moodEntries } from '../../db/schema/journey.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { getToday } from '../../utils/calendar.js';
import { getOwnStudentId } from '../access/studentAccess.js';
import { badgeKeySchema, BADGES } from '../awards/badges.js';
import {
  celebrationSchema,
  listPendingCelebrations,
  rewardStateColumns,
} from '../awards/celebrations.js';
import { awardSchema, findBadgeAward } from '../awards/readAwards.js';
import { depositSchema, selectKumbaraTotal, selectLatestDeposit } from '../kumbara/readDeposits.js';
import { moodEntryColumns, moodEntrySchema, type MoodEntry } from '../moods/moodHistory.js';
import { planEntrySchema, selectPlanEntries } from '../plans/studentPlan.js';
import { getRankProgress, rankProgressSchema } from '../points/ranks.js';
import { filterActiveEntries } from './activeEntries.js';

const AWARD_TILE_COUNT = 4;

export const showcaseSchema = z
  .object({
    rankProgress: rankProgressSchema,
    todayMood: z.union([moodEntrySchema, z.null()]),
    moodVisibleToParents: z.boolean(),
    planItemCount: z.int(),
    activeEntries: z.array(planEntrySchema),
    kumbaraTotal: z.int(),
    latestDeposit: z.union([depositSchema, z.null()]),
    /** At most four, newest first. */
    recentAwards: z.array(awardSchema),
    /** At most four badges that are not earned yet, easiest first. */
    nextBadgeKeys: z.array(badgeKeySchema),
    pendingCelebrations: z.array(celebrationSchema),
  })
  .meta({ id: 'Showcase' });

const showcaseQuery = prepareQuery('showcase', (db) =>
  db
    .select({
      ...rewardStateColumns,
      planEntries: selectPlanEntries(),
      moodVisibleToParents: classes.moodVisibleToParents,
      kumbaraTotal: selectKumbaraTotal(),
      latestDeposit: selectLatestDeposit(),
      todayMood: selectJson<MoodEntry | null>(sql`
        select ${buildJsonObject(moodEntryColumns)} from ${moodEntries}
        where ${moodEntries.studentId} = ${students.id}
          and ${moodEntries.date} = ${sql.placeholder('today')}
      `),
    })
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(and(eq(students.id, sql.placeholder('studentId')), students.isActive)),
);

export async function getShowcase(context: CallerContext): Promise<z.infer<typeof showcaseSchema>> {
  const parameters = { studentId: getOwnStudentId(context), today: getToday(context) };
  const student = requireRow(await showcaseQuery(context.db).execute(parameters));
  const unearnedBadges = BADGES.filter(({ key }) => !findBadgeAward(student.awards, key));

  return {
    rankProgress: getRankProgress(student.points),
    todayMood: student.todayMood,
    moodVisibleToParents: student.moodVisibleToParents,
    planItemCount: student.planEntries.length,
    activeEntries: filterActiveEntries(student.planEntries),
    kumbaraTotal: student.kumbaraTotal,
    latestDeposit: student.latestDeposit,
    recentAwards: student.awards.slice(0, AWARD_TILE_COUNT),
    nextBadgeKeys: unearnedBadges.slice(0, AWARD_TILE_COUNT).map((badge) => badge.key),
    pendingCelebrations: listPendingCelebrations(student),
  };
}
