import type { Schemas } from '../../api/types';
import { countDaysBetween } from '../../utils/calendarDate';

export const MOOD_LEVELS = { great: 4, good: 3, okay: 2, sad: 1, upset: 0 };

interface MoodPoint {
  level: number;
  isLogged: boolean;
}

/**
 * Returns one point per day from the first to the last of `entries`, which are in date order. The
 * chart library needs a value for every day, so a day without an entry is interpolated.
 */
export function buildMoodSeries(entries: Schemas['MoodEntry'][]): MoodPoint[] {
  return entries.flatMap((entry, index) => {
    const level = MOOD_LEVELS[entry.mood];
    const nextEntry = entries[index + 1];
    if (!nextEntry) return [{ level, isLogged: true }];

    const dayCount = countDaysBetween(entry.date, nextEntry.date);
    const slope = (MOOD_LEVELS[nextEntry.mood] - level) / dayCount;
    return Array.from({ length: dayCount }, (_, dayOffset) => ({
      level: level + slope * dayOffset,
      isLogged: dayOffset === 0,
    }));
  });
}
