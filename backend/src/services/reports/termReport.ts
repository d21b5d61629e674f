import type { CallerContext } from '../../context.js';
import { virtueEnum } from '../../db/schema/journey.js';
import type { recitations } from '../../db/schema/recitations.js';
import { addCalendarDays, getStartOfDay, type CalendarDate } from '../../utils/calendar.js';
import { requireTaughtClass } from '../access/classAccess.js';
import {
  decidingAttemptsQuery,
  reportItemsQuery,
  studentTotalsQuery,
} from './termReportQueries.js';
import type { ReportItem, ReportRange, StudentReport, TermReport } from './termReportSchema.js';

type DecidingAttempt = { attemptCount: number; date: CalendarDate } & Pick<
  typeof recitations.$inferSelect,
  'planItemId' | 'passed' | 'aiScore' | 'teacherGrade' | 'teacherComment'
>;

function getOutcome(attempt: DecidingAttempt | undefined): Pick<ReportItem, 'result' | 'score'> {
  if (!attempt) return { result: 'notRecited', score: null };
  if (attempt.teacherGrade !== null) {
    return { result: attempt.passed ? 'passed' : 'repeat', score: attempt.teacherGrade };
  }
  if (attempt.passed) return { result: 'assistantPassed', score: attempt.aiScore };
  return { result: 'ungraded', score: null };
}

function buildReportItems(
  items: { id: string; title: string; isAssigned: boolean }[],
  attempts: DecidingAttempt[],
): ReportItem[] {
  return items.flatMap(({ id, title, isAssigned }) => {
    const attempt = attempts.find(({ planItemId }) => planItemId === id);
    const attemptCount = attempt?.attemptCount ?? 0;
    if (!isAssigned && attemptCount === 0) return [];
    return {
      planItemId: id,
      title,
      ...getOutcome(attempt),
      date: attempt?.date ?? null,
      teacherComment: attempt?.teacherComment ?? null,
      attemptCount,
    };
  });
}

function summarizeItems(
  items: ReportItem[],
): Pick<StudentReport, 'passedItemCount' | 'averageGrade' | 'recitationCount'> {
  const passedItems = items.filter(
    ({ result }) => result === 'passed' || result === 'assistantPassed',
  );
  const gradedItems = items.filter(({ result }) => result === 'passed' || result === 'repeat');
  const gradeSum = gradedItems.reduce((sum, item) => sum + (item.score ?? 0), 0);
  return {
    passedItemCount: passedItems.length,
    averageGrade: gradedItems.length > 0 ? Math.round(gradeSum / gradedItems.length) : null,
    recitationCount: items.reduce((sum, item) => sum + item.attemptCount, 0),
  };
}

/** Item results are those at the end of `range`; the totals count activity within it. */
export async function getTermReport(
  context: CallerContext,
  classId: string,
  { startDate, endDate }: ReportRange,
): Promise<TermReport> {
  const { db, timeZone } = context;
  const { name: className, grade } = await requireTaughtClass(context, classId);
  const parameters = {
    classId,
    startDate,
    endDate,
    timeZone,
    startTime: getStartOfDay(startDate, timeZone),
    endTime: getStartOfDay(addCalendarDays(endDate, 1), timeZone),
  };
  const rows = await studentTotalsQuery(db).execute(parameters);
  const attempts = await decidingAttemptsQuery(db).execute(parameters);
  const recitedItemIds = [...new Set(attempts.map((attempt) => attempt.planItemId))];
  const classItems = await reportItemsQuery(db).execute({ classId, grade, recitedItemIds });

  const students = rows.map(({ pointsByVirtue, ...student }) => {
    const ownAttempts = attempts.filter((attempt) => attempt.studentId === student.id);
    const items = buildReportItems(classItems, ownAttempts);
    const virtues = virtueEnum.enumValues.map((virtue) => ({
      virtue,
      points: pointsByVirtue?.[virtue] ?? 0,
    }));
    return { ...student, items, ...summarizeItems(items), virtues };
  });
  return { className, startDate, endDate, students };
}
