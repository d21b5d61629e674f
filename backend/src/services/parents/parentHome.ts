import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { classes, classTeachers, parentLinks, students } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { collateTurkish, requireRow } from '../../db/sqlHelpers.js';
import { getToday } from '../../utils/calendar.js';
import { toTimePageParameters } from '../../utils/paging.js';
import type { AccessibleStudent } from '../access/studentAccess.js';
import { isCountedCoStudy } from '../coStudies/readCoStudies.js';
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

const childrenQuery = prepareQuery('parentHomeChildren', (db) =>
  db
    .select({
      id: students.id,
      displayName: students.displayName,
      points: students.points,
      className: classes.name,
      moodVisibleToParents: classes.moodVisibleToParents,
    })
    .from(parentLinks)
    .innerJoin(students, eq(students.id, parentLinks.studentId))
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(and(eq(parentLinks.parentUserId, sql.placeholder('userId')), students.isActive))
    .orderBy(parentLinks.createdAt, sql`${classes.grade} desc`, students.id),
);

const childActivityQuery = prepareQuery('childActivity', (db) =>
  db
    .select({
      planEntries: selectPlanEntries(),
      kumbaraTotal: selectKumbaraTotal(),
      week: weekActivityColumns,
      events: selectTimelineEvents(),
      moodEntries: selectSharedMoodEntries(),
      todayCoStudyCount: sql<number>`(
        select count(*)::int from co_studies
        where ${isCountedCoStudy} and date = ${sql.placeholder('today')}
      )`,
      teachers: selectJsonArray<z.infer<typeof teacherSchema>>(sql`
        select ${buildJsonObject({ id: users.id, displayName: users.displayName })}
        from ${classTeachers} join ${users} on ${users.id} = ${classTeachers.teacherId}
        where ${classTeachers.classId} = ${students.classId}
          and ${users.registeredAt} is not null and ${users.deletedAt} is null
        order by ${collateTurkish(users.displayName)}
      `),
    })
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(eq(students.id, sql.placeholder('studentId'))),
);

async function loadChildOverview(
  context: CallerContext,
  child: Omit<AccessibleStudent, 'userId' | 'classId' | 'grade' | 'passingGrade'>,
): Promise<z.infer<typeof childOverviewSchema>> {
  const today = getToday(context);
  const weekStartDate = getWeekStartDate(today);
  const activity = requireRow(
    await childActivityQuery(context.db).execute({
      studentId: child.id,
      timeZone: context.timeZone,
      today,
      weekStartDate,
      ...toTimePageParameters({ limit: RECENT_EVENT_COUNT }),
    }),
  );

  return {
    child,
    today,
    rankProgress: getRankProgress(child.points),
    kumbaraTotal: activity.kumbaraTotal,
    week: buildStudyWeek(weekStartDate, activity.week),
    planEntries: activity.planEntries,
    activeEntries: filterActiveEntries(activity.planEntries),
    coStudyLimit: { todayCount: activity.todayCoStudyCount, maxCount: MAX_CO_STUDIES_PER_DAY },
    recentEvents: activity.events.slice(0, RECENT_EVENT_COUNT),
    moodHistory: child.moodVisibleToParents ? { today, entries: activity.moodEntries } : null,
    teachers: activity.teachers,
  };
}

/** The caller's children, with the overview of `studentId` or else of the first child. */
export async function getParentHome(
  context: CallerContext,
  studentId: string | undefined,
): Promise<z.infer<typeof parentHomeSchema>> {
  const children = await childrenQuery(context.db).execute({ userId: context.caller.userId });
  const child = studentId ? requireRow(children.filter(({ id }) => id === studentId)) : children[0];
  return { children, overview: child ? await loadChildOverview(context, child) : null };
}
