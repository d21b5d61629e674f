import { TZDate, tzOffset } from '@date-fns/tz';

/** A day as `YYYY-MM-DD`. Such strings compare in date order. */
export type CalendarDate = string;

const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

function formatUtcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function toCalendarDate(instant: Date, timeZone: string): CalendarDate {
  return formatUtcDate(instant.getTime() + tzOffset(timeZone, instant) * MS_PER_MINUTE);
}

export function getToday({ now, timeZone }: { now: Date; timeZone: string }): CalendarDate {
  return toCalendarDate(now, timeZone);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function getStartOfDay(date: CalendarDate, timeZone: string): Date {
  const day = new Date(date);
  return new Date(+new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), timeZone));
}
