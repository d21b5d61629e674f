import type { PlanItemContent } from './planItemContent.js';
import { buildPrayerItem } from './prayers.js';
import { buildQuranItem } from './quranItem.js';
import { getSurah, getSurahNumber } from './surahs.js';

/** A key of the prayer catalog, or a surah by its Turkish name: whole, or one item per part. */
type PlanEntry = string | { surah: string; parts?: [firstVerse: number, lastVerse: number][] };

// prettier-ignore
const ENTRIES_BY_GRADE: Record<number, PlanEntry[]> = {
  1: ['euzu-besmele', 'kelime-i-tevhid', 'kelime-i-sehadet', 'rabbi-yessir'],
  2: ['tekbir', 'salavat', 'yemek-duasi', { surah: 'Kevser' }],
  3: ['rabbena-atina', 'rabbenagfirli', 'ezan-duasi', { surah: 'İhlâs' }],
  4: ['subhaneke', 'amentu', { surah: 'Fâtiha' }, 'salli', 'barik'],
  5: [
    'tahiyyat', { surah: 'İhlâs' }, { surah: 'Kevser' }, { surah: 'Kureyş' }, { surah: 'Fîl' },
    'rabbena-atina',
  ],
  6: ['kunut-1', 'kunut-2', { surah: 'Felak' }, { surah: 'Tebbet' }, { surah: 'Nasr' }],
  7: [{ surah: 'Nâs' }, { surah: 'Kâfirûn' }, { surah: 'Mâûn' }, { surah: 'Asr' }],
  8: [{ surah: 'Bakara', parts: [[255, 255]] }, { surah: 'Kadir' }, { surah: 'İnşirâh' }],
  9: [
    { surah: 'Duhâ' }, { surah: 'Tîn' }, { surah: 'Bakara', parts: [[1, 5]] }, { surah: 'Hümeze' },
    { surah: 'Tekâsür' },
  ],
  10: [
    { surah: 'Alak' }, { surah: 'Beyyine' }, { surah: 'Zilzâl' }, { surah: 'Âdiyât' },
    { surah: 'Kâria' }, { surah: 'Bakara', parts: [[285, 286]] },
    { surah: 'Haşr', parts: [[22, 24]] },
  ],
  // Yâsîn's parts are its six pages in the mushaf.
  11: [{ surah: 'Yâsîn', parts: [[1, 12], [13, 27], [28, 40], [41, 54], [55, 70], [71, 83]] }],
  12: [
    { surah: 'Mülk', parts: [[1, 11], [12, 21], [22, 30]] },
    { surah: 'Nebe', parts: [[1, 20], [21, 40]] },
  ],
};

function buildEntryItems(entry: PlanEntry): PlanItemContent[] {
  if (typeof entry === 'string') return [buildPrayerItem(entry)];
  const surahNumber = getSurahNumber(entry.surah);
  const parts = entry.parts ?? [[1, getSurah(surahNumber).verseCount]];
  return parts.map(([firstVerse, lastVerse]) =>
    buildQuranItem({ surahNumber, firstVerse, lastVerse }),
  );
}

/** The plan that a new institution starts with, for grades 1 to 12, with items in plan order. */
export function buildDefaultPlan(): { grade: number; items: PlanItemContent[] }[] {
  return Object.entries(ENTRIES_BY_GRADE).map(([grade, entries]) => ({
    grade: Number(grade),
    items: entries.flatMap(buildEntryItems),
  }));
}
