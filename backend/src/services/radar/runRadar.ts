import { randomUUID } from 'node:crypto';
import { eq, isNull, lt, or, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes } from '../../db/schema/classes.js';
import { radarAlerts, radarRuns } from '../../db/schema/radar.js';
import { RADAR_ALERT_TYPES, type RadarAlertType } from '../../radar/evidence.js';
import { addCalendarDays, getToday, type CalendarDate } from '../../utils/calendar.js';
import { lockRoster } from '../roster/lockRoster.js';
import { isInAlertClass } from './currentFlags.js';
import { notifyTeachersOfRun } from './notifyTeachers.js';
import { listNewFindings, type Finding } from './radarRules.js';

const MAX_CATCH_UP_NIGHTS = 7;

interface DueClass {
  id: string;
  lastRunDate: CalendarDate | null;
}

interface NewAlert {
  id: string;
  classId: string;
  type: RadarAlertType;
  findings: Finding[];
}

/** A student who has changed class can then be flagged for their new teachers. */
async function deleteOutdatedFlags({ db }: TenantContext): Promise<void> {
  await db.execute(sql`
    delete from radar_flags using radar_alerts, students
    where radar_alerts.id = radar_flags.alert_id and students.id = radar_flags.student_id
      and radar_alerts.handled_at is null and not ${isInAlertClass}
  `);
  await db.execute(sql`
    delete from radar_alerts
    where not exists (select 1 from radar_flags where alert_id = radar_alerts.id)
  `);
}

/** Applies a rule for tonight and for each night that a class has missed. The latest finding wins. */
async function collectFindings(
  context: TenantContext,
  type: RadarAlertType,
  dueClasses: DueClass[],
): Promise<Finding[]> {
  const findingByStudentId = new Map<string, Finding>();
  const yesterday = addCalendarDays(getToday(context), -1);
  for (let offset = -MAX_CATCH_UP_NIGHTS; offset <= 0; offset++) {
    const date = addCalendarDays(getToday(context), offset);
    const classIds = dueClasses
      .filter(({ lastRunDate }) => (lastRunDate ?? yesterday) < date)
      .map(({ id }) => id);
    if (classIds.length === 0) continue;

    for (const finding of await listNewFindings(context, { type, classIds, date })) {
      findingByStudentId.set(finding.studentId, finding);
    }
  }
  return [...findingByStudentId.values()];
}

async function insertAlerts({ db, now }: TenantContext, alerts: NewAlert[]): Promise<void> {
  await db
    .insert(radarAlerts)
    .values(alerts.map(({ id, classId, type }) => ({ id, classId, type, createdAt: now })));
  // One JSON parameter: a large school's flags would exceed the limit of 65,535 bind parameters.
  const flags = alerts.flatMap(({ id, findings }) =>
    findings.map((finding) => ({ ...finding, alertId: id })),
  );
  await db.execute(sql`
    insert into radar_flags (alert_id, student_id, evidence, evidence_keys)
    select * from jsonb_to_recordset(${JSON.stringify(flags)})
      as flag("alertId" uuid, "studentId" uuid, evidence jsonb, "evidenceKeys" text[])
  `);
}

/**
 * Runs the rules for every class that has had no run today, and returns the number of new alerts.
 * The run is recorded in the same transaction, so an interrupted run is simply due again.
 */
export async function runRadar(context: TenantContext): Promise<number> {
  const { db } = context;
  const today = getToday(context);
  // Also waits for an account deletion, whose moods must not be copied into a new flag.
  await lockRoster(context);

  const dueClasses = await db
    .select({ id: classes.id, lastRunDate: radarRuns.date })
    .from(classes)
    .leftJoin(radarRuns, eq(radarRuns.classId, classes.id))
    .where(or(isNull(radarRuns.date), lt(radarRuns.date, today)));
  if (dueClasses.length === 0) return 0;
  const classIds = dueClasses.map(({ id }) => id);

  await deleteOutdatedFlags(context);
  const alerts: NewAlert[] = [];
  for (const type of RADAR_ALERT_TYPES) {
    const allFindings = await collectFindings(context, type, dueClasses);
    for (const classId of classIds) {
      const findings = allFindings.filter((finding) => finding.classId === classId);
      if (findings.length > 0) alerts.push({ id: randomUUID(), classId, type, findings });
    }
  }
  if (alerts.length > 0) await insertAlerts(context, alerts);

  await db
    .insert(radarRuns)
    .values(classIds.map((classId) => ({ classId, date: today })))
    .onConflictDoUpdate({ target: radarRuns.classId, set: { date: today } });
  await notifyTeachersOfRun(context, classIds, alerts);
  return alerts.length;
}
