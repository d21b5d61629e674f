import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { recitations } from '../../db/schema/recitations.js';
import { requireRow } from '../../db/sqlHelpers.js';
import type { StudentAudience } from '../access/audiences.js';
import { lockStudents } from '../access/studentAccess.js';
import { sendNotifications, type NotificationRequest } from '../notifications/sendNotifications.js';
import { POINTS_BY_SOURCE, setSourcePoints } from '../points/pointLedger.js';
import {
  getRecitation,
  requireVisibleRecitation,
  type RecitationDetail,
  type RecitationSummary,
} from './readRecitations.js';
import { propagateRecitationChange } from './recitationChanges.js';

export const gradeSchema = z.object({
  teacherGrade: z.int().min(0).max(100),
  teacherComment: z.string().trim().max(1000).nullish(),
  /** Passes or fails the recitation whatever the grade. */
  passOverride: z.boolean().nullish(),
});

function buildGradeNotifications(
  { id, planItemTitle }: RecitationSummary,
  { studentName, studentUserId, parentUserIds }: StudentAudience,
): NotificationRequest[] {
  const notification = {
    category: 'grade',
    target: { type: 'recitation', recitationId: id },
    subjectUserId: studentUserId,
  } as const;
  return [
    {
      ...notification,
      userIds: studentUserId ? [studentUserId] : [],
      text: {
        tr: { title: 'Öğretmenin seni dinledi', body: `${planItemTitle} için notun hazır.` },
        en: { title: 'Your teacher listened', body: `Your grade for ${planItemTitle} is ready.` },
      },
    },
    {
      ...notification,
      userIds: parentUserIds,
      text: {
        tr: { title: studentName, body: `Öğretmeni ${planItemTitle} okumasını değerlendirdi.` },
        en: { title: studentName, body: `The teacher graded the recitation of ${planItemTitle}.` },
      },
    },
  ];
}

/** Grades a recitation, or corrects its grade. Repeating a request changes nothing. */
export async function gradeRecitation(
  context: CallerContext,
  recitationId: string,
  input: z.infer<typeof gradeSchema>,
): Promise<RecitationDetail> {
  const { studentId } = await requireVisibleRecitation(context, recitationId);
  await lockStudents(context, [studentId]);
  const current = await getRecitation(context, recitationId);

  const grade = {
    teacherGrade: input.teacherGrade,
    teacherComment: input.teacherComment || null,
    passOverride: input.passOverride ?? null,
  };
  const isSameGrade = grade.teacherGrade === current.teacherGrade;
  const isUnchanged =
    isSameGrade &&
    grade.teacherComment === current.teacherComment &&
    grade.passOverride === current.passOverride;
  if (isUnchanged) return current;

  const graded = requireRow(
    await context.db
      .update(recitations)
      .set({
        ...grade,
        status: 'graded',
        // A changed passing grade affects new grades only; editing the comment is not one.
        appliedPassingGrade: isSameGrade ? current.appliedPassingGrade : current.classPassingGrade,
        gradedByUserId: context.caller.userId,
        gradedAt: context.now,
      })
      .where(eq(recitations.id, recitationId))
      .returning(),
  );
  await setSourcePoints(context, {
    studentId,
    source: 'recitationGraded',
    sourceId: recitationId,
    points: POINTS_BY_SOURCE.recitationGraded,
  });

  const [audience] = await propagateRecitationChange(context, graded);
  if (audience) await sendNotifications(context, buildGradeNotifications(current, audience));
  return { ...current, ...graded, teacherName: context.caller.displayName };
}
