import type { CallerContext } from '../../context.js';
import { virtueEnum } from '../../db/schema/journey.js';
import { requireRow } from '../../db/sqlHelpers.js';
import {
  classActivityQuery,
  reportItemsQuery,
  type DecidingAttempt,
  type StudentActivity,
} from './termReportQueries.js';
import type { ReportItem, ReportRange, StudentReport, TermReport } from './termReportSchema.js';

interface ClassItem {
  id: string;
  title: string;
  isAssigned: boolean;
}

function getOutcome(attempt: DecidingAttempt | undefined): Pick<ReportItem, 'result' | 'score'> {
  if (!attempt) return { result: 'notRecited', score: null };
  if (attempt.teacherGrade !== null) {
    return { result: attempt.passed ? 'passed' : 'repeat', score: attempt.teacherGrade };
  }
  if (attempt.passed) return { result: 'assistantPassed', score: attempt.aiScore };
  return { result: 'ungraded', score: null };
}

function buildReportItem({ id, title }: ClassItem, attempts: DecidingAttempt[]): ReportItem {
  const attempt = attempts.find(({ planItemId }) => planItemId === id);
  const { result, score } = getOutcome(attempt);
  return {
    planItemId: id,
    title,
    result,
    score,
    date: attempt?.date ?? null,
    teacherComment: attempt?.teacherComment ?? null,
    attemptCount: attempt?.attemptCount ?? 0,
  };
}

function buildStudentReport(activity: StudentActivity, classItems: ClassItem[]): StudentReport {
  const items = classItems
    .map((classItem) => buildReportItem(classItem, activity.attempts))
    .filter(({ attemptCount }, index) => attemptCount > 0 || classItems[index]?.isAssigned);
  const passedItems = items.filter(
    ({ result }) => result === 'passed' || result === 'assistantPassed',
  );
  const gradedItems = items.filter(({ result }) => result === 'passed' || result === 'repeat');
  const gradeSum = gradedItems.reduce((sum, item) => sum + (item.score ?? 0), 0);
  return {
    id: activity.id,
    displayName: activity.displayName,
    studentNumber: activity.studentNumber,
    items,
    passedItemCount: passedItems.length,
    averageGrade: gradedItems.length > 0 ? Math.round(gradeSum / gradedItems.length) : null,
    recitationCount: items.reduce((sum, item) => sum + item.attemptCount, 0),
    practiceMinutes: activity.practiceMinutes,
    coStudyMinutes: activity.coStudyMinutes,
    earnedPoints: activity.earnedPoints,
    virtues: virtueEnum.enumValues.map((virtue) => ({
      virtue,
      points: activity.pointsByVirtue?.[virtue] ?? 0,
    })),
  };
}

/** Item results are those at the end of `range`; the totals count activity within it. */
export async function getTermReport(
  { db, caller: { userId }, timeZone }: CallerContext,
  classId: string,
  { startDate, endDate }: ReportRange,
): Promise<TermReport> {
  const { className, grade, activities } = requireRow(
    await classActivityQuery(db).execute({ classId, userId, startDate, endDate, timeZone }),
  );
  const attempts = activities.flatMap((activity) => activity.attempts);
  const recitedItemIds = [...new Set(attempts.map((attempt) => attempt.planItemId))];
  const classItems = await reportItemsQuery(db).execute({ classId, grade, recitedItemIds });
  const students = activities.map((activity) => buildStudentReport(activity, classItems));
  return { className, startDate, endDate, students };
}
