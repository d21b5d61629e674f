import { and, eq, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, students } from '../../db/schema/classes.js';
import { collateTurkish, containsText } from '../../db/sqlHelpers.js';
import type { RadarAlertType } from '../../radar/evidence.js';
import {
  offsetPageQuerySchema,
  toOffsetPage,
  toOffsetPageParameters,
  type Page,
} from '../../utils/paging.js';
import { searchTextSchema } from '../../utils/textSchemas.js';
import { isTaughtBy, requireTaughtClass } from '../access/classAccess.js';
import { isInAlertClass } from '../radar/currentFlags.js';
import { radarAlertSchema } from '../radar/radarAlerts.js';
import { countPassedItems, planItemCount } from './planCounts.js';

export const studentListQuerySchema = offsetPageQuerySchema.extend({
  /** Defaults to all of the caller's classes. */
  classId: z.uuid().optional(),
  /** Part of a name, or a whole student number. */
  search: searchTextSchema,
});

export const taughtStudentSchema = z
  .object({
    id: z.uuid(),
    /** Null until the student has registered. */
    userId: z.uuid().nullable(),
    displayName: z.string(),
    studentNumber: z.string().nullable(),
    classId: z.uuid(),
    className: z.string(),
    points: z.int(),
    planItemCount: z.int(),
    passedItemCount: z.int(),
    openAlertTypes: z.array(radarAlertSchema.shape.type),
  })
  .meta({ id: 'TaughtStudent' });

/** Needs `classes` joined. */
export const taughtStudentColumns = {
  id: students.id,
  userId: students.userId,
  displayName: students.displayName,
  studentNumber: students.studentNumber,
  classId: students.classId,
  className: classes.name,
  points: students.points,
  planItemCount,
  passedItemCount: countPassedItems(sql`array[students.id]`),
  openAlertTypes: sql<RadarAlertType[]>`array(
    select radar_alerts.type::text
    from radar_alerts join radar_flags on radar_flags.alert_id = radar_alerts.id
    where radar_flags.student_id = students.id and handled_at is null and ${isInAlertClass}
    order by radar_alerts.type
  )`,
};

const search = sql.placeholder('search');

const studentPageQuery = prepareQuery('taughtStudentPage', (db) =>
  db
    .select(taughtStudentColumns)
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(
      and(
        students.isActive,
        isTaughtBy(classes.id, sql.placeholder('userId')),
        sql`(${classes.id} = ${sql.placeholder('classId')}) is not false`,
        or(containsText(students.displayName, search), eq(students.studentNumber, search)),
      ),
    )
    .orderBy(collateTurkish(students.displayName), students.id)
    .offset(sql.placeholder('offset'))
    .limit(sql.placeholder('rowLimit')),
);

export async function listTaughtStudents(
  context: CallerContext,
  query: z.infer<typeof studentListQuerySchema>,
): Promise<Page<z.infer<typeof taughtStudentSchema>>> {
  if (query.classId) await requireTaughtClass(context, query.classId);
  const rows = await studentPageQuery(context.db).execute({
    userId: context.caller.userId,
    classId: query.classId ?? null,
    search: query.search,
    ...toOffsetPageParameters(query),
  });
  return toOffsetPage(rows, query);
}
