import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { radarAlerts } from '../../db/schema/radar.js';
import { userNameUnlessDeleted } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { composeReason, STUDENT_PLACEHOLDER } from '../../radar/composeReason.js';
import { RADAR_ALERT_TYPES } from '../../radar/evidence.js';
import { radarReasonSchema, type RadarReason } from '../../radar/reasonGenerator.js';
import type { CalendarDate } from '../../utils/calendar.js';
import {
  offsetPageQuerySchema,
  toOffsetPage,
  toOffsetPageParameters,
  type Page,
} from '../../utils/paging.js';
import { isTaughtBy, requireTaughtClass } from '../access/classAccess.js';
import { flaggedStudents, flaggedStudentSchema, type FlaggedStudent } from './currentFlags.js';
import { emitRadarChange } from './notifyTeachers.js';

export const radarQuerySchema = offsetPageQuerySchema.extend({
  /** Defaults to all of the caller's classes. */
  classId: z.uuid().optional(),
  status: z.enum(['open', 'handled']).default('open'),
});

export const radarAlertSchema = z
  .object({
    id: z.uuid(),
    classId: z.uuid(),
    type: z.enum(RADAR_ALERT_TYPES).meta({ id: 'RadarAlertType' }),
    students: z.array(flaggedStudentSchema),
    reason: radarReasonSchema,
    /** The day of the run that raised the alert. */
    date: z.iso.date(),
    handledAt: z.date().nullable(),
    /** Null while open, and after that teacher's account is deleted. */
    handledByName: z.string().nullable(),
  })
  .meta({ id: 'RadarAlert' });

const alertPageQuery = prepareQuery('radarAlertPage', (db) => {
  // These keys come from one index. Sorting them first lets the joins stop after one page.
  const keys = db
    .select({ id: radarAlerts.id, createdAt: radarAlerts.createdAt, type: radarAlerts.type })
    .from(radarAlerts)
    .where(
      and(
        isTaughtBy(radarAlerts.classId, sql.placeholder('userId')),
        sql`(${radarAlerts.classId} = ${sql.placeholder('classId')}) is not false`,
        sql`(${radarAlerts.handledAt} is null) = ${sql.placeholder('isOpen')}`,
      ),
    )
    .orderBy(desc(radarAlerts.createdAt), radarAlerts.type, radarAlerts.id)
    .as('keys');
  return db
    .select({
      id: radarAlerts.id,
      classId: radarAlerts.classId,
      type: radarAlerts.type,
      reason: radarAlerts.reason,
      reasonStudentCount: radarAlerts.reasonStudentCount,
      date: sql<CalendarDate>`(${radarAlerts.createdAt} at time zone ${sql.placeholder('timeZone')})::date`,
      handledAt: radarAlerts.handledAt,
      students: sql<FlaggedStudent[]>`card.students`,
      handledByName: sql<string | null>`(
        select ${userNameUnlessDeleted} from users where users.id = radar_alerts.handled_by_user_id
      )`,
    })
    .from(keys)
    .innerJoin(radarAlerts, eq(radarAlerts.id, keys.id))
    .innerJoinLateral(sql`${flaggedStudents} card (students)`, sql`card.students is not null`)
    .orderBy(desc(keys.createdAt), keys.type, keys.id)
    .offset(sql.placeholder('offset'))
    .limit(sql.placeholder('rowLimit'));
});

/** Composes the reason if none is stored yet, or if the stored one counts a student who has left. */
function getCardReason(
  {
    type,
    reason,
    reasonStudentCount,
  }: Pick<typeof radarAlerts.$inferSelect, 'type' | 'reason' | 'reasonStudentCount'>,
  students: FlaggedStudent[],
): RadarReason {
  const { source, text } =
    reason && reasonStudentCount === students.length
      ? reason
      : composeReason({ type, evidence: students.map((student) => student.evidence) });
  const givenName = students[0]?.displayName.replace(/\s+\S+$/, '');
  const insertName = (template: string): string =>
    template.split(STUDENT_PLACEHOLDER).join(givenName);
  return { source, text: { tr: insertName(text.tr), en: insertName(text.en) } };
}

export async function listRadarAlerts(
  context: CallerContext,
  query: z.infer<typeof radarQuerySchema>,
): Promise<Page<z.infer<typeof radarAlertSchema>>> {
  if (query.classId) await requireTaughtClass(context, query.classId);
  const rows = await alertPageQuery(context.db).execute({
    userId: context.caller.userId,
    classId: query.classId ?? null,
    timeZone: context.timeZone,
    isOpen: query.status === 'open',
    ...toOffsetPageParameters(query),
  });
  const alerts = rows.map((alert) => ({
    ...alert,
    reason: getCardReason(alert, alert.students),
  }));
  return toOffsetPage(alerts, query);
}

/** Repeating the request keeps the first teacher and time. */
export async function markAlertHandled(context: CallerContext, alertId: string): Promise<void> {
  const { db, caller, now } = context;
  const { classId } = requireRow(
    await db
      .select({ classId: radarAlerts.classId })
      .from(radarAlerts)
      .where(and(eq(radarAlerts.id, alertId), isTaughtBy(radarAlerts.classId, caller.userId))),
  );
  await db
    .update(radarAlerts)
    .set({ handledAt: now, handledByUserId: caller.userId })
    .where(and(eq(radarAlerts.id, alertId), isNull(radarAlerts.handledAt)));
  await emitRadarChange(context, [classId]);
}
