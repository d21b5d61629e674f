import { addCalendarDays, type CalendarDate } from '../../utils/calendar.js';

function countStreakEndingOn(dates: ReadonlySet<CalendarDate>, endDate: CalendarDate): number {
  let dayCount = 0;
  while (dates.has(addCalendarDays(endDate, -dayCount))) dayCount += 1;
  return dayCount;
}

export function getLongestStreak(practiceDates: readonly CalendarDate[]): number {
  const dates = new Set(practiceDates);
  const endDates = practiceDates.filter((date) => !dates.has(addCalendarDays(date, 1)));
  return Math.max(0, ...endDates.map((endDate) => countStreakEndingOn(dates, endDate)));
}

/** A streak that ended yesterday is still current, because it can be continued today. */
export function getCurrentStreak(
  practiceDates: readonly CalendarDate[],
  today: CalendarDate,
): number {
  const dates = new Set(practiceDates);
  return countStreakEndingOn(dates, dates.has(today) ? today : addCalendarDays(today, -1));
}
