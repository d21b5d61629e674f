import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';

/** Returns a formatter that gives "255. ayet" for a verse and "2. satır" for a line of a prayer. */
export function useVerseLabel(verses: readonly Schemas['Verse'][]): (verseIndex: number) => string {
  const { t } = useTranslation();

  return (verseIndex) => {
    const number = verses[verseIndex]?.number;
    return number ? t('verseNumber', { number }) : t('lineNumber', { number: verseIndex + 1 });
  };
}
