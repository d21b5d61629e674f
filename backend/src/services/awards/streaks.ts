import { MS_PER_DAY, type CalendarDate } from '../../utils/calendar.js';

function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

function countStreakEndingOn(days: ReadonlySet<number>, endDay: number): number {
  let dayCount = 0;
  while (days.has(endDay - dayCount)) dayCount += 1;
  return dayCount;
}

export function getLongestStreak(practiceDates: readonly CalendarDate[]): number {
  const days = new Set(practiceDates.map(toEpochDay));
  const endDays = [...days].filter((day) => !days.has(day + 1));
  return Math.max(0, ...endDays.map((endDay) => countStreakEndingOn(days, endDay)));
}

/** A streak that ended yesterday is still current, because it can be continued today. */
export function getCurrentStreak(
  practiceDates: readonly CalendarDate[],
  today: CalendarDate,
): number {
  const days = new Set(practiceDates.map(toEpochDay));
  const currentDay = toEpochDay(today);
  return countStreakEndingOn(days, days.has(currentDay) ? currentDay : currentDay - 1);
}
