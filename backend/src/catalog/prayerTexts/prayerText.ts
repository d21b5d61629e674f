export interface PrayerText {
  key: string;
  title: string;
  /** One phrase each, in the Quran text's spelling: a shadda precedes its vowel mark. */
  arabicLines: string[];
  /** Turkish reading of each of `arabicLines`, in its pausal form. */
  transliterationLines: string[];
  meaning: { tr: string; en: string };
}
