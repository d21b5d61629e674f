import { tokenizeText } from '../analysis/tokenizeText.js';
import { MAX_ITEM_DURATION_SEC, estimateDurationSec } from './recitationDuration.js';

export interface TypedPrayerProblem {
  code: 'prayerNotArabic' | 'prayerNotVocalized' | 'prayerTooLong';
  details: { word?: string; estimatedDurationSec?: number; maxDurationSec?: number };
}

// Presentation forms, as pasted from a PDF, and Persian letters are outside this alphabet too.
const FOREIGN_LETTER = /(?![\u0621-\u063A\u0640-\u064A\u0671])\p{Letter}/u;
// Tanwin, fatha, damma, kasra and the dagger alif.
const VOWEL_MARK = /[\u064B-\u0650\u0670]/u;
// Alif, waw and ya carry no mark as long vowels, nor does the lam of the article.
const UNMARKED_CONSONANT = /(?![آإاٱلوىيـ])\p{Letter}(?!\p{Mark})/gu;

/** Printed texts omit the mark of one assimilated or word-final consonant, but not of two. */
function isVocalized(word: string): boolean {
  return VOWEL_MARK.test(word) && (word.match(UNMARKED_CONSONANT)?.length ?? 0) <= 1;
}

/** Returns why a prayer typed by a teacher cannot be a plan item, or null if it can. */
export function findTypedPrayerProblem(text: string): TypedPrayerProblem | null {
  const tokens = tokenizeText(text).flat();
  const foreignToken = tokens.find((token) => FOREIGN_LETTER.test(token.text));
  if (foreignToken) return { code: 'prayerNotArabic', details: { word: foreignToken.text } };

  const words = tokens.filter((token) => token.wordIndex !== null);
  if (words.length === 0) return { code: 'prayerNotArabic', details: {} };

  const unvocalizedWord = words.find((word) => !isVocalized(word.text));
  if (unvocalizedWord)
    return { code: 'prayerNotVocalized', details: { word: unvocalizedWord.text } };

  const estimatedDurationSec = estimateDurationSec(text);
  if (estimatedDurationSec > MAX_ITEM_DURATION_SEC) {
    return {
      code: 'prayerTooLong',
      details: { estimatedDurationSec, maxDurationSec: MAX_ITEM_DURATION_SEC },
    };
  }
  return null;
}
