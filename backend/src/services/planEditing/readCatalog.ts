import { z } from 'zod';
import { listPrayers } from '../../catalog/prayers.js';
import { SURAH_COUNT } from '../../catalog/quran.js';
import { buildQuranItem, splitIntoParts, type VerseRange } from '../../catalog/quranItem.js';
import { estimateDurationSec } from '../../catalog/recitationDuration.js';
import { buildPassage, passageSchema } from '../plans/passage.js';
import { checkVerseRange } from './itemSource.js';

export const surahSchema = z
  .object({ number: z.int(), name: z.string(), arabicName: z.string(), verseCount: z.int() })
  .meta({ id: 'Surah' });

export const catalogPrayerSchema = z
  .object({
    prayerKey: z.string(),
    title: z.string(),
    passage: passageSchema,
    meaning: z.object({ tr: z.string(), en: z.string() }).nullable(),
  })
  .meta({ id: 'CatalogPrayer' });

export const verseRangeQuerySchema = z.object({
  surahNumber: z.coerce.number().int().min(1).max(SURAH_COUNT),
  firstVerse: z.coerce.number().int().min(1),
  lastVerse: z.coerce.number().int().min(1),
});

const verseRangePartSchema = z
  .object({
    title: z.string(),
    surahNumber: z.int(),
    firstVerse: z.int(),
    lastVerse: z.int(),
    estimatedDurationSec: z.int(),
  })
  .meta({ id: 'VerseRangePart' });

export const verseRangePreviewSchema = z
  .object({
    /** One part if the range fits a recording. */
    parts: z.array(verseRangePartSchema),
    /** Null for a range of several parts. */
    passage: z.union([passageSchema, z.null()]),
  })
  .meta({ id: 'VerseRangePreview' });

export const CATALOG_PRAYERS = listPrayers().map((prayer) => ({
  ...prayer,
  passage: buildPassage(prayer),
}));

export function previewVerseRange(range: VerseRange): z.infer<typeof verseRangePreviewSchema> {
  checkVerseRange(range);
  const parts = splitIntoParts(range).map((part) => {
    const { title, text } = buildQuranItem(part);
    return { ...part, title, estimatedDurationSec: estimateDurationSec(text) };
  });
  return { parts, passage: parts.length === 1 ? buildPassage(buildQuranItem(range)) : null };
}
