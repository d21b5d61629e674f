import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import type { ApiQuery } from '../../../hooks/useApi';
import { useSurahs, useVerseRangePreview, type VerseRange } from '../../../hooks/useCatalog';

interface VerseRangeValues {
  surahNumber: number | null;
  firstVerse: string;
  lastVerse: string;
}

export interface VerseRangeInput {
  surahs: ApiQuery<Schemas['Surah'][]>;
  values: VerseRangeValues;
  setValues: (values: VerseRangeValues) => void;
  /** Why the typed numbers are not a range of the chosen surah. */
  error: { field: 'firstVerse' | 'lastVerse'; message: string } | null;
  /** Null until the values are complete and valid. */
  range: VerseRange | null;
  preview: ApiQuery<Schemas['VerseRangePreview']>;
}

export function hasVerseRange(
  item: Pick<Schemas['ClassPlanItem'], keyof VerseRange>,
  range: VerseRange,
): boolean {
  return (
    item.surahNumber === range.surahNumber &&
    item.firstVerse === range.firstVerse &&
    item.lastVerse === range.lastVerse
  );
}

/** The state of `VerseRangeFields`, starting from `item`'s range, with the range's preview. */
export function useVerseRangeInput(item?: Schemas['PlanItemSettings']): VerseRangeInput {
  const { t } = useTranslation('plan');
  const surahs = useSurahs();
  const [values, setValues] = useState<VerseRangeValues>({
    surahNumber: item?.surahNumber ?? null,
    firstVerse: String(item?.firstVerse ?? ''),
    lastVerse: String(item?.lastVerse ?? ''),
  });
  const surah = surahs.data?.find(({ number }) => number === values.surahNumber);
  const firstVerse = Number(values.firstVerse);
  const lastVerse = Number(values.lastVerse);

  function findError(max: number): VerseRangeInput['error'] {
    if (firstVerse < 1 || firstVerse > max) {
      return { field: 'firstVerse', message: t('verses.outOfRange', { min: 1, max }) };
    }
    if (lastVerse < firstVerse || lastVerse > max) {
      return { field: 'lastVerse', message: t('verses.outOfRange', { min: firstVerse, max }) };
    }
    return null;
  }

  const error = surah ? findError(surah.verseCount) : null;
  const range = surah && !error ? { surahNumber: surah.number, firstVerse, lastVerse } : null;
  const preview = useVerseRangePreview(range);
  return { surahs, values, setValues, error, range, preview };
}
