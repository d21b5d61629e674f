/** A `Date`, an ISO 8601 timestamp, or a calendar date in the form 'YYYY-MM-DD'. */
export type DateInput = Date | string;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Parses a calendar date as local noon; `new Date` alone parses it as UTC and can shift the day. */
export function parseDate(value: DateInput): Date {
  const isCalendarDate = typeof value === 'string' && CALENDAR_DATE_PATTERN.test(value);
  return new Date(isCalendarDate ? `${value}T12:00:00` : value);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the day of `value` in the device's time zone, as 'YYYY-MM-DD'. */
export function toCalendarDate(value: DateInput): string {
  const date = parseDate(value);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-');
}

export function addDays(value: DateInput, dayCount: number): string {
  const date = parseDate(toCalendarDate(value));
  date.setDate(date.getDate() + dayCount);
  return toCalendarDate(date);
}

/** Counts calendar days; the result is negative when `end` is before `start`. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return (
    (Date.parse(toCalendarDate(end)) - Date.parse(toCalendarDate(start))) / MILLISECONDS_PER_DAY
  );
}
