import { sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import type { CalendarDate } from '../../utils/calendar.js';
import type { Badge } from './badges.js';

interface BadgeMetrics {
  studentId: string;
  awardedKeys: string[];
  /** The days with a practice session or a recitation. */
  practiceDates: CalendarDate[];
  totals: Record<Exclude<Badge['metric'], 'streakDayCount'>, number>;
}

/** `aggregate` over the student's rows of `table` that meet `condition`. */
function selectTotal(aggregate: SQL, table: SQL, condition: SQL = sql`true`): SQL<number> {
  return sql`(
    select coalesce(${aggregate}, 0)::int from ${table}
    where student_id = students.id and ${condition}
  )`;
}

const isNotVoided = sql`voided_at is null`;

const badgeMetricsQuery = prepareQuery('badgeMetrics', (db) =>
  db
    .select({
      studentId: students.id,
      awardedKeys: sql<string[]>`array(
        select badge_key from student_badges where student_id = students.id
      )`,
      practiceDates: sql<CalendarDate[]>`array(
        select date from practice_sessions where student_id = students.id
        union
        select (created_at at time zone ${sql.placeholder('timeZone')})::date
        from recitations where student_id = students.id
      )::text[]`,
      totals: {
        passedItemCount: selectTotal(sql`count(*)`, sql`plan_progress`, sql`status = 'passed'`),
        bestTeacherGrade: selectTotal(sql`max(teacher_grade)`, sql`recitations`),
        practiceMinutes: selectTotal(sql`sum(counted_seconds) / 60`, sql`practice_sessions`),
        depositPoints: selectTotal(sql`sum(points)`, sql`character_deposits`, isNotVoided),
        virtueCount: selectTotal(sql`count(distinct virtue)`, sql`character_deposits`, isNotVoided),
        completedGoalCount: selectTotal(sql`count(completed_at)`, sql`goals`),
        coStudyDayCount: selectTotal(sql`count(distinct date)`, sql`co_studies`, isNotVoided),
      },
    })
    .from(students)
    .where(isAnyId(students.id, sql.placeholder('studentIds'))),
);

export function loadBadgeMetrics(
  { db, timeZone }: TenantContext,
  studentIds: readonly string[],
): Promise<BadgeMetrics[]> {
  return badgeMetricsQuery(db).execute({ studentIds, timeZone });
}
