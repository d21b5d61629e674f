import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, classTeachers } from '../../db/schema/classes.js';
import { radarRuns } from '../../db/schema/radar.js';
import { collateTurkish } from '../../db/sqlHelpers.js';
import { getToday } from '../../utils/calendar.js';
import { hasFlaggedStudents } from '../radar/currentFlags.js';
import { countPassedItems, planItemCount } from './planCounts.js';

const taughtClassSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    grade: z.int(),
    passingGrade: z.int(),
    studentCount: z.int(),
    planItemCount: z.int(),
    /** Summed over the students, so at most `studentCount * planItemCount`. */
    passedItemCount: z.int(),
    /** One per student and item, as in the review queue. */
    pendingReviewCount: z.int(),
    openAlertCount: z.int(),
    activeChallengeCount: z.int(),
    /** Null until the radar has run for the class. */
    radarDate: z.iso.date().nullable(),
  })
  .meta({ id: 'TaughtClass' });

export const teacherHomeSchema = z
  .object({ pendingReviewCount: z.int(), classes: z.array(taughtClassSchema) })
  .meta({ id: 'TeacherHome' });

const roster = sql`(
  select count(*)::int as student_count, array_agg(students.id) as student_ids
  from students where students.class_id = classes.id and students.is_active
) roster`;

const taughtClassesQuery = prepareQuery('teacherHomeClasses', (db) =>
  db
    .select({
      id: classes.id,
      name: classes.name,
      grade: classes.grade,
      passingGrade: classes.passingGrade,
      studentCount: sql<number>`roster.student_count`,
      planItemCount,
      passedItemCount: countPassedItems(sql`roster.student_ids`),
      pendingReviewCount: sql<number>`(
        select count(*)::int from plan_progress
        where student_id = any(roster.student_ids) and pending_since is not null
      )`,
      openAlertCount: sql<number>`(
        select count(*)::int from radar_alerts
        where radar_alerts.class_id = classes.id and handled_at is null and ${hasFlaggedStudents}
      )`,
      activeChallengeCount: sql<number>`(
        select count(*)::int from challenges
        where challenges.class_id = classes.id
          and ${sql.placeholder('today')} between start_date and end_date
      )`,
      radarDate: radarRuns.date,
    })
    .from(classTeachers)
    .innerJoin(classes, eq(classes.id, classTeachers.classId))
    .leftJoin(radarRuns, eq(radarRuns.classId, classes.id))
    .crossJoinLateral(roster)
    .where(eq(classTeachers.teacherId, sql.placeholder('userId')))
    .orderBy(classes.grade, collateTurkish(classes.name)),
);

export async function getTeacherHome(
  context: CallerContext,
): Promise<z.infer<typeof teacherHomeSchema>> {
  const today = getToday(context);
  const rows = await taughtClassesQuery(context.db).execute({
    userId: context.caller.userId,
    today,
  });
  const pendingReviewCount = rows.reduce((sum, row) => sum + row.pendingReviewCount, 0);
  return { pendingReviewCount, classes: rows };
}
