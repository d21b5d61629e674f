import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { planItems } from '../../db/schema/plans.js';
import { recitations } from '../../db/schema/recitations.js';
import { collateTurkish } from '../../db/sqlHelpers.js';
import type { CalendarDate } from '../../utils/calendar.js';
import { isAssignedToClass } from '../plans/studentPlan.js';

const startTime = sql`${sql.placeholder('startTime')}::timestamptz`;
const endTime = sql`${sql.placeholder('endTime')}::timestamptz`;
const isDateInRange = sql`date between ${sql.placeholder('startDate')} and ${sql.placeholder('endDate')}`;
const isInClass = and(eq(students.classId, sql.placeholder('classId')), students.isActive);

function isTimeInRange(time: SQL): SQL {
  return sql`(${time} >= ${startTime} and ${time} < ${endTime})`;
}

export const studentTotalsQuery = prepareQuery('termReportStudents', (db) =>
  db
    .select({
      id: students.id,
      displayName: students.displayName,
      studentNumber: students.studentNumber,
      practiceMinutes: sql<number>`(
        select coalesce(sum(counted_seconds) / 60, 0)::int from practice_sessions
        where student_id = students.id and ${isDateInRange}
      )`,
      coStudyMinutes: sql<number>`(
        select coalesce(sum(minutes), 0)::int from co_studies
        where student_id = students.id and voided_at is null and ${isDateInRange}
      )`,
      earnedPoints: sql<number>`(
        select coalesce(sum(point_entries.points), 0)::int from point_entries
        where student_id = students.id and source <> 'mood' and ${isTimeInRange(sql`created_at`)}
      )`,
      pointsByVirtue: sql<Record<string, number> | null>`(
        select json_object_agg(virtue, total) from (
          select virtue, sum(character_deposits.points) as total from character_deposits
          where student_id = students.id and voided_at is null and ${isTimeInRange(sql`created_at`)}
          group by virtue
        ) totals
      )`,
    })
    .from(students)
    .where(isInClass)
    .orderBy(collateTurkish(students.displayName), students.id),
);

/** Per student and item: a pass before a fail, a teacher's grade before an assistant's score. */
export const decidingAttemptsQuery = prepareQuery('termReportAttempts', (db) =>
  db
    .selectDistinctOn([recitations.studentId, recitations.planItemId], {
      studentId: recitations.studentId,
      planItemId: recitations.planItemId,
      passed: recitations.passed,
      aiScore: recitations.aiScore,
      teacherGrade: recitations.teacherGrade,
      teacherComment: recitations.teacherComment,
      date: sql<CalendarDate>`(${recitations.createdAt} at time zone ${sql.placeholder('timeZone')})::date`,
      attemptCount: sql<number>`(
        count(*) filter (where ${isTimeInRange(sql`${recitations.createdAt}`)})
        over (partition by ${recitations.studentId}, ${recitations.planItemId})
      )::int`,
    })
    .from(recitations)
    .innerJoin(students, eq(students.id, recitations.studentId))
    .where(and(isInClass, sql`${recitations.createdAt} < ${endTime}`))
    .orderBy(
      recitations.studentId,
      recitations.planItemId,
      sql`${recitations.passed} is true desc`,
      sql`${recitations.teacherGrade} desc nulls last`,
      sql`${recitations.aiScore} desc nulls last`,
      desc(recitations.attemptNumber),
    ),
);

const isAssigned = isAssignedToClass(sql.placeholder('classId'), sql.placeholder('grade'));

export const reportItemsQuery = prepareQuery('termReportItems', (db) =>
  db
    .select({ id: planItems.id, title: planItems.title, isAssigned: sql<boolean>`${isAssigned}` })
    .from(planItems)
    .where(or(isAssigned, sql`${planItems.id} = any(${sql.placeholder('recitedItemIds')}::uuid[])`))
    .orderBy(planItems.grade, planItems.sortOrder),
);
