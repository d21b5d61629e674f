import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery, type Database } from '../../db/database.js';
import {
  challengeEntries,
  challengeMetricEnum,
  challenges,
  medalEnum,
} from '../../db/schema/challenges.js';
import { classes, students } from '../../db/schema/classes.js';
import { collateTurkish, requireRow } from '../../db/sqlHelpers.js';
import { getToday, MS_PER_DAY, type CalendarDate } from '../../utils/calendar.js';
import {
  toOffsetPage,
  toOffsetPageParameters,
  type OffsetPageQuery,
  type Page,
} from '../../utils/paging.js';
import { isTaughtBy, requireTaughtClass } from '../access/classAccess.js';
import { POINTS_BY_SOURCE } from '../points/pointLedger.js';
import { isEligibleStudent } from './challengeProgress.js';
import { filterRowsForStudent, rankEntries } from './leaderboard.js';

export const challengeMetricSchema = z
  .enum(challengeMetricEnum.enumValues)
  .meta({ id: 'ChallengeMetric' });

const leaderboardRowSchema = z
  .object({
    studentId: z.uuid(),
    displayName: z.string(),
    value: z.int(),
    position: z.int(),
    medal: z.enum(medalEnum.enumValues).nullable(),
  })
  .meta({ id: 'LeaderboardRow' });

export const challengeSummarySchema = z
  .object({
    id: z.uuid(),
    classId: z.uuid(),
    className: z.string(),
    title: z.string(),
    metric: challengeMetricSchema,
    target: z.int(),
    rewardPoints: z.int(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    status: z.enum(['scheduled', 'active', 'ended']).meta({ id: 'ChallengeStatus' }),
    /** Includes today, so it is 1 on `endDate`. */
    remainingDayCount: z.int(),
    /** Null for a teacher, and for a student who has not joined. */
    ownRow: z.union([leaderboardRowSchema, z.null()]),
    /** Null for a student, who could tell from it that they are last. */
    participation: z
      .object({
        groupStudentIds: z.array(z.uuid()).nullable(),
        joinedCount: z.int(),
        completedCount: z.int(),
      })
      .nullable(),
  })
  .meta({ id: 'ChallengeSummary' });

export const challengeDetailSchema = z
  .object({ ...challengeSummarySchema.shape, leaderboard: z.array(leaderboardRowSchema) })
  .meta({ id: 'ChallengeDetail' });

export type ChallengeDetail = z.infer<typeof challengeDetailSchema>;
type Entry = Omit<z.infer<typeof leaderboardRowSchema>, 'position'>;

interface ChallengeRow {
  challenge: typeof challenges.$inferSelect;
  className: string;
  entries: Entry[];
  groupStudentIds: string[] | null;
}

/** Counts both `firstDate` and `lastDate`. */
export function countDaysInclusive(firstDate: CalendarDate, lastDate: CalendarDate): number {
  return Math.max((Date.parse(lastDate) - Date.parse(firstDate)) / MS_PER_DAY + 1, 0);
}

const userId = sql.placeholder('userId');
const hasEnded = sql`(${challenges.endDate} < ${sql.placeholder('today')})`;

const isOpenToCaller = sql`(
  ${challenges.classId} = (select own.class_id from students own where own.user_id = ${userId})
  and exists (select 1 from ${students} where ${students.userId} = ${userId} and ${isEligibleStudent})
)`;

const isJoinedByCaller = sql`exists (
  select 1 from ${challengeEntries}
  where ${challengeEntries.challengeId} = ${challenges.id}
    and ${challengeEntries.studentId} = ${sql.placeholder('studentId')}
)`;

function selectChallenges(db: Database, condition: SQL | undefined) {
  const entries = sql<Entry[]>`(
    select coalesce(json_agg(json_build_object(
      'studentId', ${students.id}, 'displayName', ${students.displayName},
      'value', ${challengeEntries.value}, 'medal', ${challengeEntries.medal}
    ) order by ${collateTurkish(students.displayName)}), '[]')
    from ${challengeEntries} join ${students} on ${students.id} = ${challengeEntries.studentId}
    where ${challengeEntries.challengeId} = ${challenges.id} and ${isEligibleStudent}
  )`;
  // Without the members who have left the class.
  const groupStudentIds = sql<string[] | null>`case when ${challenges.groupStudentIds} is not null
    then array(select ${students.id} from ${students} where ${isEligibleStudent})
  end`;
  return db
    .select({ challenge: challenges, className: classes.name, entries, groupStudentIds })
    .from(challenges)
    .innerJoin(classes, eq(classes.id, challenges.classId))
    .where(condition);
}

/** Challenges that end soonest come first; those that have ended follow, latest first. */
function selectChallengePage(db: Database, condition: SQL | undefined) {
  return selectChallenges(db, condition)
    .orderBy(
      sql`case when not ${hasEnded} then ${challenges.endDate} end`,
      desc(challenges.endDate),
      challenges.id,
    )
    .offset(sql.placeholder('offset'))
    .limit(sql.placeholder('rowLimit'));
}

const visibleChallengeQuery = prepareQuery('visibleChallenge', (db) =>
  selectChallenges(
    db,
    and(
      eq(challenges.id, sql.placeholder('challengeId')),
      sql`(${isTaughtBy(challenges.classId, userId)} or ${isOpenToCaller})`,
    ),
  ),
);

const classChallengePageQuery = prepareQuery('classChallengePage', (db) =>
  selectChallengePage(db, eq(challenges.classId, sql.placeholder('classId'))),
);

const ownChallengePageQuery = prepareQuery('ownChallengePage', (db) =>
  selectChallengePage(db, sql`${isOpenToCaller} and (not ${hasEnded} or ${isJoinedByCaller})`),
);

function getStatus(
  { startDate, endDate }: ChallengeRow['challenge'],
  today: CalendarDate,
): ChallengeDetail['status'] {
  if (today < startDate) return 'scheduled';
  return today > endDate ? 'ended' : 'active';
}

function toChallengeDetail(
  context: CallerContext,
  { challenge, className, entries, groupStudentIds }: ChallengeRow,
): ChallengeDetail {
  const { studentId } = context.caller;
  const today = getToday(context);
  const rows = rankEntries(entries);
  const participation = {
    groupStudentIds,
    joinedCount: rows.length,
    completedCount: rows.filter((row) => row.value >= challenge.target).length,
  };
  return {
    ...challenge,
    className,
    rewardPoints: POINTS_BY_SOURCE.challenge,
    status: getStatus(challenge, today),
    remainingDayCount: countDaysInclusive(today, challenge.endDate),
    ownRow: rows.find((row) => row.studentId === studentId) ?? null,
    participation: studentId ? null : participation,
    leaderboard: studentId ? filterRowsForStudent(rows, studentId) : rows,
  };
}

export async function getChallenge(
  context: CallerContext,
  challengeId: string,
): Promise<ChallengeDetail> {
  const parameters = { challengeId, userId: context.caller.userId };
  const row = requireRow(await visibleChallengeQuery(context.db).execute(parameters));
  return toChallengeDetail(context, row);
}

/** A teacher lists the challenges of `classId`. A student lists their joined and open ones. */
export async function listChallenges(
  context: CallerContext,
  { classId, ...page }: OffsetPageQuery & { classId?: string },
): Promise<Page<ChallengeDetail>> {
  if (classId) await requireTaughtClass(context, classId);
  const query = classId ? classChallengePageQuery : ownChallengePageQuery;
  const rows = await query(context.db).execute({
    classId,
    userId: context.caller.userId,
    studentId: context.caller.studentId,
    today: getToday(context),
    ...toOffsetPageParameters(page),
  });
  return toOffsetPage(
    rows.map((row) => toChallengeDetail(context, row)),
    page,
  );
}
