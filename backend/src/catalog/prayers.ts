import type { PlanItemContent } from './planItemContent.js';
import { DAILY_PRAYERS } from './prayerTexts/dailyPrayers.js';
import { RITUAL_PRAYERS } from './prayerTexts/ritualPrayers.js';

type CatalogPrayer = PlanItemContent & { prayerKey: string };

export function listPrayers(): CatalogPrayer[] {
  return [...DAILY_PRAYERS, ...RITUAL_PRAYERS].map((prayer) => ({
    kind: 'prayer',
    title: prayer.title,
    text: prayer.arabicLines.join('\n'),
    transliteration: prayer.transliterationLines.join('\n'),
    meaning: prayer.meaning,
    surahNumber: null,
    firstVerse: null,
    lastVerse: null,
    prayerKey: prayer.key,
  }));
}

/** @throws RangeError if `prayerKey` is not in `listPrayers()`. */
export function buildPrayerItem(prayerKey: string): PlanItemContent {
  const prayer = listPrayers().find((candidate) => candidate.prayerKey === prayerKey);
  if (!prayer) throw new RangeError(`prayerKey "${prayerKey}" is not in the prayer catalog`);
  return prayer;
}
