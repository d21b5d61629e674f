import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CalendarDate } from '../../utils/calendar.js';

/** For a row of `students`: the day of the latest practice session, recitation, mood or co-study. */
export function selectLastActivityDate(timeZone: string | SQLWrapper): SQL<CalendarDate | null> {
  return sql`greatest(
    (select max(date) from practice_sessions where student_id = students.id),
    (select max(created_at) at time zone ${timeZone} from recitations where student_id = students.id)::date,
    (select max(date) from mood_entries where student_id = students.id),
    (select max(date) from co_studies where student_id = students.id and voided_at is null)
  )`;
}
