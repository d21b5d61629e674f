import { createRequire } from 'node:module';

interface SurahFile {
  name: string;
  verses: { text: string }[];
}

export const SURAH_COUNT = 114;

const BYTE_ORDER_MARK = '\uFEFF';

// `require` loads each surah's JSON file on first use and caches it.
const require = createRequire(import.meta.url);

/** @throws RangeError if `surahNumber` is not an integer from 1 to 114. */
export function loadSurahFile(surahNumber: number): SurahFile {
  if (!Number.isInteger(surahNumber) || surahNumber < 1 || surahNumber > SURAH_COUNT) {
    throw new RangeError(`surahNumber must be from 1 to ${SURAH_COUNT}, received ${surahNumber}`);
  }
  return require(`quran-json/surahs/${surahNumber}.json`) as SurahFile;
}

function getPackagedVerseText(surahNumber: number, verseNumber: number): string {
  const { verses } = loadSurahFile(surahNumber);
  const verse = verses[verseNumber - 1];
  if (!verse) {
    throw new RangeError(
      `verseNumber must be from 1 to ${verses.length} in surah ${surahNumber}, received ${verseNumber}`,
    );
  }
  return verse.text.replace(BYTE_ORDER_MARK, '');
}

export const BESMELE = getPackagedVerseText(1, 1);

/**
 * Returns a verse in Tanzil's plain spelling, verbatim and without Unicode normalization.
 * The Besmele that the package prefixes to verse 1 is removed; in Fâtiha it is verse 1 itself.
 * @throws RangeError if the verse does not exist.
 */
export function getVerseText(surahNumber: number, verseNumber: number): string {
  const text = getPackagedVerseText(surahNumber, verseNumber);
  const prefix = `${BESMELE} `;
  return verseNumber === 1 && text.startsWith(prefix) ? text.slice(prefix.length) : text;
}
