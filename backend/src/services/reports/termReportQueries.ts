import { and, eq, or, sql } from 'drizzle-orm';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { classes, students } from '../../db/schema/classes.js';
import { planItems } from '../../db/schema/plans.js';
import { recitations } from '../../db/schema/recitations.js';
import { collateTurkish, isAnyId } from '../../db/sqlHelpers.js';
import type { CalendarDate } from '../../utils/calendar.js';
import { isTaughtBy } from '../access/classAccess.js';
import { isAssignedToClass } from '../plans/studentPlan.js';
import type { StudentReport } from './termReportSchema.js';

export type DecidingAttempt = { attemptCount: number; date: CalendarDate } & Pick<
  typeof recitations.$inferSelect,
  'planItemId' | 'passed' | 'aiScore' | 'teacherGrade' | 'teacherComment'
>;

export type StudentActivity = {
  pointsByVirtue: Record<string, number> | null;
  attempts: DecidingAttempt[];
} & Pick<
  StudentReport,
  'id' | 'displayName' | 'studentNumber' | 'practiceMinutes' | 'coStudyMinutes' | 'earnedPoints'
>;

const timeZone = sql.placeholder('timeZone');
const startDate = sql`${sql.placeholder('startDate')}::date`;
const endDate = sql`${sql.placeholder('endDate')}::date`;
// A subquery is evaluated once per statement instead of once per row.
const startTime = sql`(select ${startDate}::timestamp at time zone ${timeZone})`;
const endTime = sql`(select (${endDate} + 1)::timestamp at time zone ${timeZone})`;
const isDateInRange = sql`date between ${startDate} and ${endDate}`;
const isCreatedInRange = sql`created_at >= ${startTime} and created_at < ${endTime}`;

/**
 * Per item of a row of `students`, the attempt count and the number of the deciding attempt: a pass
 * before a fail, a teacher's grade before an assistant's score. `recitations_results_index` covers it.
 */
const itemResults = sql`(
  select plan_item_id, count(*) filter (where created_at >= ${startTime}) as attempt_count,
    (max(array[
      (passed is true)::int, coalesce(teacher_grade, -1), coalesce(ai_score, -1), attempt_number
    ]))[4] as attempt_number
  from recitations where student_id = students.id and created_at < ${endTime}
  group by plan_item_id
) results`;

const decidingAttemptObject = buildJsonObject({
  planItemId: recitations.planItemId,
  passed: recitations.passed,
  aiScore: recitations.aiScore,
  teacherGrade: recitations.teacherGrade,
  teacherComment: recitations.teacherComment,
  date: sql`(${recitations.createdAt} at time zone ${timeZone})::date`,
  attemptCount: sql`results.attempt_count`,
});

const studentActivityObject = buildJsonObject({
  id: students.id,
  displayName: students.displayName,
  studentNumber: students.studentNumber,
  practiceMinutes: sql`(
    select coalesce(sum(counted_seconds) / 60, 0) from practice_sessions
    where student_id = students.id and ${isDateInRange}
  )`,
  coStudyMinutes: sql`(
    select coalesce(sum(minutes), 0) from co_studies
    where student_id = students.id and voided_at is null and ${isDateInRange}
  )`,
  earnedPoints: sql`(
    select coalesce(sum(point_entries.points), 0) from point_entries
    where student_id = students.id and source <> 'mood' and ${isCreatedInRange}
  )`,
  pointsByVirtue: sql`(
    select json_object_agg(virtue, total) from (
      select virtue, sum(character_deposits.points) as total from character_deposits
      where student_id = students.id and voided_at is null and ${isCreatedInRange}
      group by virtue
    ) totals
  )`,
  attempts: sql`array(
    select ${decidingAttemptObject}
    from ${itemResults} join recitations using (plan_item_id, attempt_number)
    where recitations.student_id = students.id
  )`,
});

/** Returns no row unless `userId` teaches the class. */
export const classActivityQuery = prepareQuery('termReportActivity', (db) =>
  db
    .select({
      className: classes.name,
      grade: classes.grade,
      activities: selectJsonArray<StudentActivity>(sql`
        select ${studentActivityObject} from students
        where students.class_id = classes.id and students.is_active
        order by ${collateTurkish(students.displayName)}, students.id
      `),
    })
    .from(classes)
    .where(
      and(
        eq(classes.id, sql.placeholder('classId')),
        isTaughtBy(classes.id, sql.placeholder('userId')),
      ),
    ),
);

const isAssigned = isAssignedToClass(sql.placeholder('classId'), sql.placeholder('grade'));

export const reportItemsQuery = prepareQuery('termReportItems', (db) =>
  db
    .select({ id: planItems.id, title: planItems.title, isAssigned: sql<boolean>`${isAssigned}` })
    .from(planItems)
    .where(or(isAssigned, isAnyId(planItems.id, sql.placeholder('recitedItemIds'))))
    .orderBy(planItems.grade, planItems.sortOrder),
);
