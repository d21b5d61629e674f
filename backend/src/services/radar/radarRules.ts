import { sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes, students } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import {
  RADAR_WINDOW_DAYS,
  type RadarAlertType,
  type RadarEvidence,
} from '../../radar/evidence.js';
import { addCalendarDays, getStartOfDay, type CalendarDate } from '../../utils/calendar.js';
import { isAssignedToClass } from '../plans/studentPlan.js';
import { selectLastActivityDate } from './lastActivity.js';

const MIN_LOW_MOOD_COUNT = 3;
const MAX_TOLERATED_SCORE_DROP = 15;

export type Finding = {
  studentId: string;
  classId: string;
  evidence: RadarEvidence;
  evidenceKeys: string[];
};

/** The recent window is `[start, end)`; the previous one is `[previousStart, start)`. */
interface Windows {
  previousStart: CalendarDate;
  start: CalendarDate;
  end: CalendarDate;
  timeZone: string;
}

/** A subquery on one row of `students`. It returns `evidence` and `keys` if the rule flags them. */
type Rule = (windows: Windows) => SQL;

const selectMoodDecline: Rule = ({ previousStart, start, end }) => sql`
  select
    json_build_object(
      'type', 'moodDecline',
      'moods', json_agg(json_build_object('date', date, 'mood', mood) order by date)
        filter (where is_recent),
      'lowMoodCount', count(*) filter (where is_low and is_recent),
      'previousLowMoodCount', count(*) filter (where is_low and not is_recent)
    ) as evidence,
    array_agg(date::text) filter (where is_low and is_recent) as keys
  from (
    select date, mood, mood in ('sad', 'upset') as is_low, date >= ${start} as is_recent
    from mood_entries
    where student_id = students.id and date >= ${previousStart} and date < ${end}
  ) moods
  having count(*) filter (where is_low and is_recent) >= ${MIN_LOW_MOOD_COUNT}
`;

// The join on `users` leaves out students who have not registered.
const selectInactivity: Rule = ({ start, end, timeZone }) => sql`
  select
    json_build_object(
      'type', 'inactivity',
      'lastActivityDate', last_activity_date,
      'inactiveDayCount', ${end}::date - last_seen_date - 1
    ) as evidence,
    array[last_seen_date::text] as keys
  from users,
    lateral (select ${selectLastActivityDate(timeZone)} as last_activity_date) activity,
    greatest(last_activity_date, (registered_at at time zone ${timeZone})::date) last_seen_date
  where users.id = students.user_id and last_seen_date < ${start}
`;

const selectRepeatedFail: Rule = () => sql`
  select
    json_build_object('type', 'repeatedFail', 'items', json_agg(json_build_object(
      'title', plan_items.title, 'previousScore', scores[1], 'latestScore', scores[2]
    ) order by plan_items.sort_order)) as evidence,
    array_agg(attempt_ids[2]::text) as keys
  from plan_progress
  join plan_items on plan_items.id = plan_progress.plan_item_id
  cross join lateral (
    select
      array_agg(id order by attempt_number) as attempt_ids,
      array_agg(score order by attempt_number) as scores
    from (
      select id, attempt_number, passed, coalesce(teacher_grade, ai_score) as score
      from recitations
      where student_id = students.id and plan_item_id = plan_items.id and passed is not null
      order by attempt_number desc
      limit 2
    ) latest_attempts
    having count(*) filter (where not passed) = 2
  ) failures
  where plan_progress.student_id = students.id
    and plan_progress.status <> 'passed'
    and ${isAssignedToClass(classes.id, classes.grade)}
  having count(*) > 0
`;

const selectScoreDrop: Rule = ({ previousStart, start, end, timeZone }) => sql`
  with scores as (
    select id, ai_score, created_at >= ${getStartOfDay(start, timeZone)} as is_recent
    from recitations
    where student_id = students.id
      and created_at >= ${getStartOfDay(previousStart, timeZone)}
      and created_at < ${getStartOfDay(end, timeZone)}
  )
  select
    json_build_object(
      'type', 'scoreDrop',
      'previousMean', round(previous_mean, 1),
      'recentMean', round(recent_mean, 1)
    ) as evidence,
    array(
      select id::text from scores
      where is_recent and previous_mean - ai_score > ${MAX_TOLERATED_SCORE_DROP}
    ) as keys
  from (
    select
      avg(ai_score) filter (where not is_recent) as previous_mean,
      avg(ai_score) filter (where is_recent) as recent_mean
    from scores
  ) means
  where round(previous_mean - recent_mean, 6) > ${MAX_TOLERATED_SCORE_DROP}
`;

const RULES: Record<RadarAlertType, Rule> = {
  moodDecline: selectMoodDecline,
  inactivity: selectInactivity,
  repeatedFail: selectRepeatedFail,
  scoreDrop: selectScoreDrop,
};

/**
 * Applies one rule to the active students of `classIds`, over the whole days before `date`. Leaves
 * out a student who is in an open alert of that type, or whose evidence has all been shown before.
 */
export async function listNewFindings(
  { db, timeZone }: TenantContext,
  { type, classIds, date }: { type: RadarAlertType; classIds: string[]; date: CalendarDate },
): Promise<Finding[]> {
  const start = addCalendarDays(date, -RADAR_WINDOW_DAYS);
  const previousStart = addCalendarDays(start, -RADAR_WINDOW_DAYS);
  const earlierFlags = sql`
    radar_flags join radar_alerts on radar_alerts.id = radar_flags.alert_id
    where radar_flags.student_id = students.id and radar_alerts.type = ${type}
  `;
  const { rows } = await db.execute<Finding>(sql`
    select
      students.id as "studentId", students.class_id as "classId",
      finding.evidence, finding.keys as "evidenceKeys"
    from students
    join classes on classes.id = students.class_id
    cross join lateral (${RULES[type]({ previousStart, start, end: date, timeZone })}) finding
    where students.is_active and ${isAnyId(students.classId, classIds)}
      and not exists (select 1 from ${earlierFlags} and radar_alerts.handled_at is null)
      and not finding.keys <@ array(select unnest(evidence_keys) from ${earlierFlags})
  `);
  return rows;
}
