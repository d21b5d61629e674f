import fc from 'fast-check';
import { addDays, countDaysBetween, toCalendarDate } from './calendarDate';

const calendarDates = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

it('keeps the day of a calendar date', () => {
  fc.assert(
    fc.property(calendarDates, (date) => {
      expect(toCalendarDate(date)).toBe(date);
    }),
    { seed: 1 },
  );
});

it('counts as many days as were added', () => {
  fc.assert(
    fc.property(calendarDates, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
