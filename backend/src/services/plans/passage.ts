import { z } from 'zod';
import { tokenizeText } from '../../analysis/tokenizeText.js';
import type { PlanItemContent } from '../../catalog/planItemContent.js';
import { BESMELE } from '../../catalog/quran.js';

/** In Fâtiha the Besmele is verse 1, and Tevbe has none. */
const SURAHS_WITHOUT_OPENING_BESMELE = [1, 9];

export const passageSchema = z
  .object({
    /** Shown above a surah's first verse, and not scored. */
    besmele: z.string().nullable(),
    verses: z.array(
      z
        .object({
          /** Null for a line of a prayer. */
          number: z.int().nullable(),
          tokens: z.array(z.object({ text: z.string(), wordIndex: z.int().nullable() })),
          transliteration: z.string().nullable(),
        })
        .meta({ id: 'Verse' }),
    ),
  })
  .meta({ id: 'Passage' });

/** An item's text, with the word indexes that feedback and word timings refer to. */
export function buildPassage({
  text,
  transliteration,
  surahNumber,
  firstVerse,
}: Pick<PlanItemContent, 'text' | 'transliteration' | 'surahNumber' | 'firstVerse'>): z.infer<
  typeof passageSchema
> {
  const transliterationLines = transliteration?.split('\n') ?? [];
  const hasBesmele =
    surahNumber !== null &&
    firstVerse === 1 &&
    !SURAHS_WITHOUT_OPENING_BESMELE.includes(surahNumber);
  return {
    besmele: hasBesmele ? BESMELE : null,
    verses: tokenizeText(text).map((tokens, index) => ({
      number: firstVerse === null ? null : firstVerse + index,
      tokens,
      transliteration: transliterationLines[index] ?? null,
    })),
  };
}
