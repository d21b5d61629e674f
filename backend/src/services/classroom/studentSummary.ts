import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { classes, students } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { getToday } from '../../utils/calendar.js';
import { isTaughtBy } from '../access/classAccess.js';
import { coStudyColumns, coStudySchema, isCountedCoStudy } from '../coStudies/readCoStudies.js';
import { goalSchema, loadGoals } from '../goals/goals.js';
import {
  depositColumns,
  depositSchema,
  isCountedDeposit,
  selectKumbaraTotal,
} from '../kumbara/readDeposits.js';
import { loadMentorship, mentorshipSchema } from '../mentorships/readMentorship.js';
import { loadMoodHistory, moodHistorySchema } from '../moods/moodHistory.js';
import { getRankProgress, rankProgressSchema } from '../points/ranks.js';
import { selectLastActivityDate } from '../radar/lastActivity.js';
import {
  recitationSummaryColumns,
  recitationSummarySchema,
} from '../recitations/readRecitations.js';
import { taughtStudentColumns, taughtStudentSchema } from './listStudents.js';

const RECENT_ROW_COUNT = 3;

/** `recitations`, `deposits` and `coStudies` hold the three latest, newest first. */
export const studentSummarySchema = z
  .object({
    student: taughtStudentSchema,
    rankProgress: rankProgressSchema,
    lastActivityDate: z.iso.date().nullable(),
    /** Over today and the six days before it. */
    weekPracticeMinutes: z.int(),
    kumbaraPoints: z.int(),
    parents: z.array(z.object({ userId: z.uuid(), displayName: z.string() })),
    recitations: z.array(recitationSummarySchema),
    deposits: z.array(depositSchema),
    coStudies: z.array(coStudySchema),
    moodHistory: moodHistorySchema,
    goals: z.array(goalSchema),
    mentorship: mentorshipSchema,
  })
  .meta({ id: 'StudentSummary' });

type StudentSummary = z.infer<typeof studentSummarySchema>;

const summaryQuery = prepareQuery('studentSummary', (db) =>
  db
    .select({
      student: taughtStudentColumns,
      lastActivityDate: selectLastActivityDate(sql.placeholder('timeZone')),
      weekPracticeMinutes: sql<number>`(
        select coalesce(sum(counted_seconds), 0)::int / 60 from practice_sessions
        where student_id = students.id and date > ${sql.placeholder('today')}::date - 7
      )`,
      kumbaraPoints: selectKumbaraTotal(),
      parents: selectJsonArray<StudentSummary['parents'][number]>(sql`
        select ${buildJsonObject({ userId: users.id, displayName: users.displayName })}
        from parent_links join users on users.id = parent_links.parent_user_id
        where parent_links.student_id = students.id
        order by parent_links.created_at
      `),
      recitations: selectJsonArray<StudentSummary['recitations'][number]>(sql`
        select ${buildJsonObject(recitationSummaryColumns)}
        from recitations join plan_items on plan_items.id = recitations.plan_item_id
        where recitations.student_id = students.id
        order by recitations.created_at desc limit ${RECENT_ROW_COUNT}
      `),
      deposits: selectJsonArray<StudentSummary['deposits'][number]>(sql`
        select ${buildJsonObject(depositColumns)}
        from character_deposits join users on users.id = character_deposits.teacher_id
        where ${isCountedDeposit(students.id)}
        order by character_deposits.created_at desc limit ${RECENT_ROW_COUNT}
      `),
      coStudies: selectJsonArray<StudentSummary['coStudies'][number]>(sql`
        select ${buildJsonObject(coStudyColumns)}
        from co_studies
        join plan_items on plan_items.id = co_studies.plan_item_id
        join users on users.id = co_studies.parent_user_id
        where ${isCountedCoStudy(students.id)}
        order by co_studies.date desc, co_studies.created_at desc limit ${RECENT_ROW_COUNT}
      `),
    })
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(
      and(
        eq(students.id, sql.placeholder('studentId')),
        students.isActive,
        isTaughtBy(students.classId, sql.placeholder('userId')),
      ),
    ),
);

export async function getStudentSummary(
  context: CallerContext,
  studentId: string,
): Promise<StudentSummary> {
  const { db, caller, timeZone } = context;
  const parameters = { studentId, userId: caller.userId, timeZone, today: getToday(context) };
  const summary = requireRow(await summaryQuery(db).execute(parameters));
  return {
    ...summary,
    rankProgress: getRankProgress(summary.student.points),
    moodHistory: await loadMoodHistory(context, summary.student),
    goals: await loadGoals(context, studentId),
    mentorship: await loadMentorship(context, studentId),
  };
}
