import type { ProgressStatus, recitations } from '../../db/schema/recitations.js';
import { addCalendarDays, toCalendarDate, type CalendarDate } from '../../utils/calendar.js';

const FIRST_REVIEW_INTERVAL_DAYS = [3, 7, 14];
const LATER_REVIEW_INTERVAL_DAYS = 30;

export type Attempt = Pick<
  typeof recitations.$inferSelect,
  'id' | 'status' | 'aiScore' | 'teacherGrade' | 'passed' | 'createdAt'
>;

export interface DerivedProgress {
  status: ProgressStatus;
  bestScore: number | null;
  passedAt: Date | null;
  reviewDueDate: CalendarDate | null;
  pendingSince: Date | null;
  pendingAttemptIds: string[];
}

/** A grade supersedes earlier ungraded attempts, but a failing grade spares an AI pass. */
function isSuperseded(attempt: Attempt, laterAttempts: Attempt[]): boolean {
  return (
    attempt.status !== 'graded' &&
    laterAttempts.some((later) => later.status === 'graded' && (later.passed || !attempt.passed))
  );
}

function getStatus(countedAttempts: Attempt[]): ProgressStatus {
  if (countedAttempts.some((attempt) => attempt.passed)) return 'passed';
  if (countedAttempts.some((attempt) => attempt.status !== 'graded')) return 'submitted';
  return 'failed';
}

/** Each pass on or after the due date moves to the next interval. An earlier pass changes nothing. */
function getReviewDueDate(passDates: CalendarDate[]): CalendarDate | null {
  let dueDate: CalendarDate | null = null;
  let reviewCount = 0;
  for (const passDate of passDates) {
    if (dueDate !== null && passDate < dueDate) continue;
    const intervalDays = FIRST_REVIEW_INTERVAL_DAYS[reviewCount] ?? LATER_REVIEW_INTERVAL_DAYS;
    dueDate = addCalendarDays(passDate, intervalDays);
    reviewCount += 1;
  }
  return dueDate;
}

/**
 * Derives a student's progress on an item from one or more attempts, oldest first. The result does
 * not depend on the order in which they were analyzed, graded or regraded.
 */
export function deriveProgress(attempts: Attempt[], timeZone: string): DerivedProgress {
  const countedAttempts = attempts.filter(
    (attempt, index) => !isSuperseded(attempt, attempts.slice(index + 1)),
  );
  const pendingAttempts = countedAttempts.filter(
    ({ status }) => status === 'awaitingReview' || status === 'analysisFailed',
  );
  const scores = countedAttempts.flatMap(
    (attempt) => attempt.teacherGrade ?? attempt.aiScore ?? [],
  );
  const passTimes = attempts.filter((attempt) => attempt.passed).map(({ createdAt }) => createdAt);

  return {
    status: getStatus(countedAttempts),
    bestScore: scores.length > 0 ? Math.max(...scores) : null,
    passedAt: passTimes[0] ?? null,
    reviewDueDate: getReviewDueDate(passTimes.map((time) => toCalendarDate(time, timeZone))),
    pendingSince: pendingAttempts[0]?.createdAt ?? null,
    pendingAttemptIds: pendingAttempts.map((attempt) => attempt.id),
  };
}
