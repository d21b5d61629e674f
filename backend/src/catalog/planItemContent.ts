export const PLAN_ITEM_KINDS = ['prayer', 'surah', 'verse'] as const;

/** The text of a plan item and where it comes from. */
export interface PlanItemContent {
  kind: (typeof PLAN_ITEM_KINDS)[number];
  title: string;
  /** Vocalized Arabic, one verse or phrase per line, without a surah's opening Besmele. */
  text: string;
  /** Turkish reading, one line per line of `text`. */
  transliteration: string | null;
  meaning: { tr: string; en: string } | null;
  surahNumber: number | null;
  firstVerse: number | null;
  lastVerse: number | null;
  /** Key in the prayer catalog. Null for Quran passages and typed prayers. */
  prayerKey: string | null;
}
