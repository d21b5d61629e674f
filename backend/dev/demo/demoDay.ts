import type { CallerContext, Dependencies } from '../../src/context.js';
import { runAsCaller } from '../../src/db/transaction.js';
import { addCalendarDays, getStartOfDay, toCalendarDate } from '../../src/utils/calendar.js';
import type { Person } from '../fixtures/people.js';
import { fixClockAt } from '../fixtures/timeTravel.js';

const TIME_ZONE = 'Europe/Istanbul';
const MS_PER_HOUR = 3_600_000;

/** A past day on which services can be called. `hour` is local time and may be fractional. */
export interface DemoDay {
  daysAgo: number;
  getDependenciesAt(hour: number): Dependencies;
  runAt<Result>(
    hour: number,
    person: Person,
    work: (context: CallerContext) => Promise<Result>,
  ): Promise<Result>;
}

export function createDemoDay(dependencies: Dependencies, daysAgo: number): DemoDay {
  const date = addCalendarDays(toCalendarDate(dependencies.clock.now(), TIME_ZONE), -daysAgo);
  const midnightMs = getStartOfDay(date, TIME_ZONE).getTime();
  const getDependenciesAt = (hour: number): Dependencies =>
    fixClockAt(dependencies, new Date(midnightMs + hour * MS_PER_HOUR));
  return {
    daysAgo,
    getDependenciesAt,
    runAt: (hour, person, work) => runAsCaller(getDependenciesAt(hour), person, work),
  };
}
