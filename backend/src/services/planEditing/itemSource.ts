import { z } from 'zod';
import type { PlanItemContent } from '../../catalog/planItemContent.js';
import { buildPrayerItem, listPrayers } from '../../catalog/prayers.js';
import { SURAH_COUNT } from '../../catalog/quran.js';
import { buildQuranItem, isValidVerseRange, type VerseRange } from '../../catalog/quranItem.js';
import { estimateDurationSec, MAX_ITEM_DURATION_SEC } from '../../catalog/recitationDuration.js';
import { getSurah } from '../../catalog/surahs.js';
import { findTypedPrayerProblem } from '../../catalog/typedPrayer.js';
import { ApiError } from '../../errors/apiError.js';
import { createLineSchema } from '../../utils/textSchemas.js';

const MAX_TITLE_LENGTH = 80;
const MAX_TEXT_LENGTH = 3000;

function removeBlankLines(text: string): string {
  const lines = text.split('\n').map((line) => line.replaceAll(/\s+/g, ' ').trim());
  return lines.filter((line) => line !== '').join('\n');
}

const titleSchema = createLineSchema(MAX_TITLE_LENGTH);
const linesSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  // A jsonb column cannot store an unpaired surrogate.
  .refine((text) => !/\p{Surrogate}/u.test(text), 'Text must be well-formed Unicode')
  .overwrite(removeBlankLines);

const quranSourceSchema = z.object({
  type: z.literal('quran'),
  surahNumber: z.int().min(1).max(SURAH_COUNT),
  firstVerse: z.int().min(1),
  lastVerse: z.int().min(1),
  /** Defaults to the surah's name and the range. */
  title: titleSchema.optional(),
});

const catalogSourceSchema = z.object({
  type: z.literal('catalog'),
  prayerKey: z.string().max(MAX_TITLE_LENGTH),
});

const typedSourceSchema = z.object({
  type: z.literal('typed'),
  title: titleSchema,
  text: linesSchema,
  transliteration: linesSchema.optional(),
  /** An empty language falls back to the other. */
  meaning: z.object({ tr: linesSchema, en: linesSchema }).optional(),
});

export const itemSourceSchema = z
  .discriminatedUnion('type', [quranSourceSchema, catalogSourceSchema, typedSourceSchema])
  .meta({ id: 'PlanItemSource' });

export type ItemSource = z.infer<typeof itemSourceSchema>;

export function checkVerseRange(range: VerseRange): void {
  if (!isValidVerseRange(range)) {
    throw new ApiError('verseRangeInvalid', { verseCount: getSurah(range.surahNumber).verseCount });
  }
}

function buildQuranContent({
  title,
  ...range
}: z.infer<typeof quranSourceSchema>): PlanItemContent {
  checkVerseRange(range);
  const content = buildQuranItem(range);
  if (estimateDurationSec(content.text) > MAX_ITEM_DURATION_SEC) {
    throw new ApiError('verseRangeTooLong', { maxDurationSec: MAX_ITEM_DURATION_SEC });
  }
  return { ...content, title: title ?? content.title };
}

function buildCatalogContent(prayerKey: string): PlanItemContent {
  if (!listPrayers().some((prayer) => prayer.prayerKey === prayerKey))
    throw new ApiError('notFound');
  return buildPrayerItem(prayerKey);
}

function buildTypedContent(source: z.infer<typeof typedSourceSchema>): PlanItemContent {
  const { title, text, transliteration, meaning: { tr, en } = { tr: '', en: '' } } = source;
  const problem = findTypedPrayerProblem(text);
  if (problem) throw new ApiError(problem.code, problem.details);

  const lineCount = text.split('\n').length;
  if (transliteration && transliteration.split('\n').length !== lineCount) {
    throw new ApiError('transliterationMismatch', { lineCount });
  }
  return {
    kind: 'prayer',
    title,
    text,
    transliteration: transliteration || null,
    meaning: tr || en ? { tr: tr || en, en: en || tr } : null,
    surahNumber: null,
    firstVerse: null,
    lastVerse: null,
    // A catalog prayer keeps its key when only its title, reading or meaning is edited.
    prayerKey: listPrayers().find((prayer) => prayer.text === text)?.prayerKey ?? null,
  };
}

export function buildItemContent(source: ItemSource): PlanItemContent {
  switch (source.type) {
    case 'quran':
      return buildQuranContent(source);
    case 'catalog':
      return buildCatalogContent(source.prayerKey);
    case 'typed':
      return buildTypedContent(source);
  }
}

/** The position counts too, because some verses occur several times in the Quran. */
export function isSamePassage(first: PlanItemContent, second: PlanItemContent): boolean {
  return (
    first.text === second.text &&
    first.surahNumber === second.surahNumber &&
    first.firstVerse === second.firstVerse
  );
}
