import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { selectJsonArray } from '../../db/jsonSelect.js';
import { addCalendarDays, type CalendarDate } from '../../utils/calendar.js';
import { isCountedCoStudy } from '../coStudies/readCoStudies.js';

const DAYS_PER_WEEK = 7;

const studyDaySchema = z.object({
  date: z.iso.date(),
  /** True for a day with a practice session, a recitation or a co-study entry. */
  hasStudied: z.boolean(),
  /** Practice and co-study together. */
  minutes: z.int(),
});

/** Monday to Sunday. Nothing in it is derived from a mood. */
export const studyWeekSchema = z
  .object({ passedItemCount: z.int(), days: z.array(studyDaySchema) })
  .meta({ id: 'StudyWeek' });

interface WeekActivity {
  passedItemCount: number;
  activeDays: { date: CalendarDate; minutes: number; coStudyCount: number }[];
}

const studentId = sql`students.id`;
const timeZone = sql.placeholder('timeZone');
const startDate = sql`${sql.placeholder('weekStartDate')}::date`;
const endDate = sql`(${startDate} + ${DAYS_PER_WEEK}::int)`;
const isDateInWeek = sql`date >= ${startDate} and date < ${endDate}`;

function isTimeInWeek(column: SQL): SQL {
  return sql`${column} >= ${startDate}::timestamp at time zone ${timeZone}
    and ${column} < ${endDate}::timestamp at time zone ${timeZone}`;
}

/** The `WeekActivity` of a row of `students`. Placeholders: `timeZone`, `weekStartDate`. */
export const weekActivityColumns = {
  passedItemCount: sql<number>`(
    select count(*)::int from plan_progress
    where student_id = ${studentId} and status = 'passed' and ${isTimeInWeek(sql`passed_at`)}
  )`,
  activeDays: selectJsonArray<WeekActivity['activeDays'][number]>(sql`
    select json_build_object(
      'date', date, 'minutes', round(sum(seconds) / 60.0), 'coStudyCount', sum(co_study_count)
    ) from (
      select date, counted_seconds as seconds, 0 as co_study_count from practice_sessions
      where student_id = ${studentId} and ${isDateInWeek}
      union all
      select date, minutes * 60, 1 from co_studies
      where ${isCountedCoStudy(studentId)} and ${isDateInWeek}
      union all
      select (created_at at time zone ${timeZone})::date, 0, 0 from recitations
      where student_id = ${studentId} and ${isTimeInWeek(sql`created_at`)}
    ) activity group by date
  `),
};

export function getWeekStartDate(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addCalendarDays(date, -daysSinceMonday);
}

export function buildStudyWeek(
  weekStartDate: CalendarDate,
  { passedItemCount, activeDays }: WeekActivity,
): z.infer<typeof studyWeekSchema> {
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addCalendarDays(weekStartDate, dayIndex);
    const activeDay = activeDays.find((day) => day.date === date);
    return { date, hasStudied: activeDay !== undefined, minutes: activeDay?.minutes ?? 0 };
  });
  return { passedItemCount, days };
}
