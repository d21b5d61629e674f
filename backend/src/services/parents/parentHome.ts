import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { classes, classTeachers, students } from '../../db/schema/classes.js';
import { users } from '../../db/schema/users.js';
import { collateTurkish, requireRow } from '../../db/sqlHelpers.js';
import { getToday } from '../../utils/calendar.js';
import { toTimePageParameters } from '../../utils/paging.js';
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

const childColumns = {
  id: students.id,
  displayName: students.displayName,
  className: classes.name,
};

/** Selects `field` of the caller's active children that meet `condition`, first linked first. */
function selectChildren(field: SQLWrapper, condition: SQL = sql`true`): SQL {
  return sql`
    select ${field} from parent_links
    join students on students.id = parent_links.student_id
    join classes on classes.id = students.class_id
    where parent_user_id = ${sql.placeholder('userId')} and students.is_active and ${condition}
    order by parent_links.created_at, classes.grade desc, students.id
  `;
}

const isRequestedChild = sql`(students.id = ${sql.placeholder('studentId')}) is not false`;

const parentHomeQuery = prepareQuery('parentHome', (db) =>
  db
    .select({
      children: selectJsonArray<z.infer<typeof childSchema>>(
        selectChildren(buildJsonObject(childColumns)),
      ),
      child: childColumns,
      points: students.points,
      moodVisibleToParents: classes.moodVisibleToParents,
      planEntries: selectPlanEntries(),
      kumbaraTotal: selectKumbaraTotal(),
      week: weekActivityColumns,
      events: selectTimelineEvents(),
      moodEntries: selectSharedMoodEntries(),
      todayCoStudyCount: sql<number>`(
        select count(*)::int from co_studies
        where ${isCountedCoStudy(students.id)} and date = ${sql.placeholder('today')}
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
    .where(sql`${students.id} = (${selectChildren(students.id, isRequestedChild)} limit 1)`),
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
    ...toTimePageParameters({ limit: RECENT_EVENT_COUNT }),
    rowLimit: RECENT_EVENT_COUNT,
  });
  if (rows.length === 0 && !studentId) return { children: [], overview: null };

  const home = requireRow(rows);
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
      coStudyLimit: { todayCount: home.todayCoStudyCount, maxCount: MAX_CO_STUDIES_PER_DAY },
      recentEvents: home.events,
      moodHistory: home.moodVisibleToParents ? { today, entries: home.moodEntries } : null,
      teachers: home.teachers,
    },
  };
}
