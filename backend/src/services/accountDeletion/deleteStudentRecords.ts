import { and, eq, inArray, isNull, notExists, or, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { challengeEntries } from '../../db/schema/challenges.js';
import { students } from '../../db/schema/classes.js';
import { coStudies } from '../../db/schema/coStudies.js';
import {
  celebratedRewards,
  characterDeposits,
  goals,
  mentorships,
  moodEntries,
  studentBadges,
} from '../../db/schema/journey.js';
import { notifications } from '../../db/schema/notifications.js';
import { registrationPins } from '../../db/schema/pins.js';
import { pointEntries } from '../../db/schema/points.js';
import { radarAlerts, radarFlags } from '../../db/schema/radar.js';
import { planProgress, practiceSessions, recitations } from '../../db/schema/recitations.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { listClassFollowerIds, listStudentFollowerIds } from '../access/audiences.js';
import { deleteStoredFiles } from '../files/storedFiles.js';
import { publishRosterChange } from '../roster/publishRosterChange.js';

/** Tables in which every row with the student's `studentId` is deleted. */
const STUDENT_TABLES = [
  celebratedRewards,
  challengeEntries,
  characterDeposits,
  coStudies,
  goals,
  moodEntries,
  planProgress,
  pointEntries,
  practiceSessions,
  studentBadges,
];

/** Notifications from before the student registered have no `subjectUserId`. */
async function deleteNotificationsByTarget(
  { db }: TenantContext,
  studentId: string,
): Promise<void> {
  const recitationIds = db
    .select({ id: recitations.id })
    .from(recitations)
    .where(eq(recitations.studentId, studentId));
  await db
    .delete(notifications)
    .where(
      and(
        isNull(notifications.subjectUserId),
        or(
          eq(sql`${notifications.target} ->> 'studentId'`, studentId),
          inArray(sql`(${notifications.target} ->> 'recitationId')::uuid`, recitationIds),
        ),
      ),
    );
}

async function deleteRecitations(context: TenantContext, studentId: string): Promise<void> {
  const deletedRecitations = await context.db
    .delete(recitations)
    .where(eq(recitations.studentId, studentId))
    .returning({ fileId: recitations.fileId });
  const fileIds = deletedRecitations.flatMap(({ fileId }) => fileId ?? []);
  await deleteStoredFiles(context, fileIds);
}

/** An alert with other students stays, without the reason that quoted this student's figures. */
async function deleteRadarFlags({ db }: TenantContext, studentId: string): Promise<void> {
  const deletedFlags = await db
    .delete(radarFlags)
    .where(eq(radarFlags.studentId, studentId))
    .returning({ alertId: radarFlags.alertId });
  const alertIds = deletedFlags.map(({ alertId }) => alertId);
  const isAffected = isAnyId(radarAlerts.id, alertIds);
  const remainingFlags = db.select().from(radarFlags).where(eq(radarFlags.alertId, radarAlerts.id));
  await db.delete(radarAlerts).where(and(isAffected, notExists(remainingFlags)));
  await db.update(radarAlerts).set({ reason: null, reasonStudentCount: null }).where(isAffected);
}

/** Returns the ids of the students on both sides of the deleted mentorships. */
async function deleteMentorships({ db }: TenantContext, studentId: string): Promise<string[]> {
  const { mentorStudentId, menteeStudentId } = mentorships;
  const pairs = await db
    .delete(mentorships)
    .where(or(eq(mentorStudentId, studentId), eq(menteeStudentId, studentId)))
    .returning();
  return pairs.flatMap((pair) => [pair.mentorStudentId, pair.menteeStudentId]);
}

/** Leaves an unregistered roster row with its parent links. The caller holds `lockStudents`. */
export async function deleteStudentRecords(
  context: TenantContext,
  studentId: string,
): Promise<void> {
  const { db } = context;
  await deleteNotificationsByTarget(context, studentId);
  await deleteRecitations(context, studentId);
  await deleteRadarFlags(context, studentId);
  const pairedStudentIds = await deleteMentorships(context, studentId);
  for (const table of STUDENT_TABLES) await db.delete(table).where(eq(table.studentId, studentId));
  await db
    .delete(registrationPins)
    .where(and(eq(registrationPins.studentId, studentId), eq(registrationPins.role, 'student')));

  const { classId } = requireRow(
    await db
      .update(students)
      .set({ userId: null, points: 0 })
      .where(eq(students.id, studentId))
      .returning({ classId: students.classId }),
  );
  await publishRosterChange(context, [
    ...(await listClassFollowerIds(context, [classId])),
    ...(await listStudentFollowerIds(context, pairedStudentIds)),
  ]);
}
