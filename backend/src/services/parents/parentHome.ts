import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { classes, classTeachers, parentLinks, students } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { collateTurkish, requireRow } from '../../db/sqlHelpers.js';
import { getToday } from '../../utils/calendar.js';
import { MAX_CO_STUDIES_PER_DAY } from '../coStudies/recordCoStudy.js';
import { selectKumbaraTotal } from '../kumbara/readDeposits.js';
import { moodHistorySchema, selectSharedMoodEntries } from '../moods/moodHistory.js';
import { planEntrySchema, selectPlanEntries } from '../plans/studentPlan.js';
import { getRankProgress, rankProgressSchema } from '../points/ranks.js';
import { filterActiveEntries } from '../showcase/activeEntries.js';
import {
  buildStudyWeek,
  getWeekStartDate,
  studyWeekSchema,
  weekActivityColumns,
} from './studyWeek.js';
import { selectTimelineEvents, timelineEventSchema } from './timeline.js';

const RECENT_EVENT_COUNT = 3;

const childSchema = z
  .object({ id: z.uuid(), displayName: z.string(), className: z.string() })
  .meta({ id: 'ParentHomeChild' });

const teacherSchema = z.object({ id: z.uuid(), displayName: z.string() });

const childOverviewSchema = z
  .object({
    child: childSchema,
    today: z.iso.date(),
    rankProgress: rankProgressSchema,
    kumbaraTotal: z.int(),
    week: studyWeekSchema,
    planEntries: z.array(planEntrySchema),
    activeEntries: z.array(planEntrySchema),
    coStudyLimit: z.object({ todayCount: z.int(), maxCount: z.int() }),
    recentEvents: z.array(timelineEventSchema),
    /** Null while the class hides moods from parents. */
    moodHistory: z.union([moodHistorySchema, z.null()]),
    /** The class's teachers who have registered. */
    teachers: z.array(teacherSchema),
  })
  .meta({ id: 'ChildOverview' });

export const parentHomeSchema = z
  .object({
    children: z.array(childSchema),
    /** Null for a parent without a child. */
    overview: z.union([childOverviewSchema, z.null()]),
  })
  .meta({ id: 'ParentHome' });

const childColumns = {
  id: students.id,
  displayName: students.displayName,
  className: classes.name,
};

const isOwnChild = sql`(${parentLinks.parentUserId} = ${sql.placeholder('userId')} and ${students.isActive})`;
const childOrder = sql`${parentLinks.createdAt}, ${classes.grade} desc, ${students.id}`;

const parentHomeQuery = prepareQuery('parentHome', (db) =>
  db
    .select({
      children: selectJsonArray<z.infer<typeof childSchema>>(sql`
        select ${buildJsonObject(childColumns)} from parent_links
        join students on students.id = parent_links.student_id
        join classes on classes.id = students.class_id
        where ${isOwnChild} order by ${childOrder}
      `),
      child: childColumns,
      points: students.points,
      moodVisibleToParents: classes.moodVisibleToParents,
      planEntries: selectPlanEntries(),
      kumbaraTotal: selectKumbaraTotal(),
      week: weekActivityColumns,
      events: selectTimelineEvents(sql.raw(String(RECENT_EVENT_COUNT))),
      moodEntries: selectSharedMoodEntries(),
      teachers: selectJsonArray<z.infer<typeof teacherSchema>>(sql`
        select ${buildJsonObject({ id: users.id, displayName: users.displayName })}
        from ${classTeachers} join ${users} on ${users.id} = ${classTeachers.teacherId}
        where ${classTeachers.classId} = ${students.classId}
          and ${users.registeredAt} is not null and ${users.deletedAt} is null
        order by ${collateTurkish(users.displayName)}
      `),
    })
    .from(parentLinks)
    .innerJoin(students, eq(students.id, parentLinks.studentId))
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(and(isOwnChild, sql`(${students.id} = ${sql.placeholder('studentId')}) is not false`))
    .orderBy(childOrder)
    .limit(1),
);

/** The caller's children, with the overview of `studentId` or else of the first child. */
export async function getParentHome(
  context: CallerContext,
  studentId: string | undefined,
): Promise<z.infer<typeof parentHomeSchema>> {
  const today = getToday(context);
  const weekStartDate = getWeekStartDate(today);
  const rows = await parentHomeQuery(context.db).execute({
    userId: context.caller.userId,
    studentId: studentId ?? null,
    timeZone: context.timeZone,
    today,
    weekStartDate,
  });
  if (rows.length === 0 && !studentId) return { children: [], overview: null };

  const home = requireRow(rows);
  const todayActivity = home.week.activeDays.find(({ date }) => date === today);
  return {
    children: home.children,
    overview: {
      child: home.child,
      today,
      rankProgress: getRankProgress(home.points),
      kumbaraTotal: home.kumbaraTotal,
      week: buildStudyWeek(weekStartDate, home.week),
      planEntries: home.planEntries,
      activeEntries: filterActiveEntries(home.planEntries),
      coStudyLimit: {
        todayCount: todayActivity?.coStudyCount ?? 0,
        maxCount: MAX_CO_STUDIES_PER_DAY,
      },
      recentEvents: home.events,
      moodHistory: home.moodVisibleToParents ? { today, entries: home.moodEntries } : null,
      teachers: home.teachers,
    },
  };
}
