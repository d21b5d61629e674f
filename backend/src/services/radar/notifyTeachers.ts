import { eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes, classTeachers } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { sendNotifications, type NotificationRequest } from '../notifications/sendNotifications.js';

interface ClassStaff {
  classId: string;
  className: string;
  teacherIds: string[];
}

/** Refreshes the screens of the classes' teachers. */
export async function emitRadarChange(
  context: TenantContext,
  classIds: string[],
): Promise<ClassStaff[]> {
  const staffs = await context.db
    .select({
      classId: classes.id,
      className: classes.name,
      teacherIds: sql<string[]>`array_agg(${classTeachers.teacherId})`,
    })
    .from(classes)
    .innerJoin(classTeachers, eq(classTeachers.classId, classes.id))
    .where(isAnyId(classes.id, classIds))
    .groupBy(classes.id);
  const teacherIds = new Set(staffs.flatMap((staff) => staff.teacherIds));
  emitToUsers(context, [...teacherIds], 'data:changed', {});
  return staffs;
}

/** The text names neither the students nor the alert's type, which could reveal a mood. */
function buildAlertNotification(
  { classId, className, teacherIds }: ClassStaff,
  alertCount: number,
): NotificationRequest {
  const title = `Radar · ${className}`;
  return {
    category: 'radar',
    target: { type: 'radar', classId },
    subjectUserId: null,
    userIds: teacherIds,
    text: {
      tr: { title, body: `İlginizi bekleyen ${alertCount} yeni uyarı var.` },
      en: { title, body: `You have ${alertCount} new ${alertCount === 1 ? 'alert' : 'alerts'}.` },
    },
  };
}

/** Sends one notification per class that has `newAlerts`, after a run for `classIds`. */
export async function notifyTeachersOfRun(
  context: TenantContext,
  classIds: string[],
  newAlerts: { classId: string }[],
): Promise<void> {
  const staffs = await emitRadarChange(context, classIds);
  const notifications = staffs.flatMap((staff) => {
    const alertCount = newAlerts.filter((alert) => alert.classId === staff.classId).length;
    return alertCount > 0 ? buildAlertNotification(staff, alertCount) : [];
  });
  await sendNotifications(context, notifications);
}
