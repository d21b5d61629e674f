import type { planErrors as turkish } from '../../tr/errors/plan';

export const planErrors: typeof turkish = {
  verseRangeInvalid: 'The verse range is not valid. This surah has {{verseCount}} verses.',
  verseRangeTooLong:
    'These verses do not fit a recitation of {{maxDurationSec}} seconds. Divide them into parts.',
  prayerNotArabic: 'The text must use Arabic letters only.',
  prayerNotVocalized: 'The text lacks vowel marks.',
  prayerTooLong:
    'This prayer does not fit a recitation of {{maxDurationSec}} seconds. Divide it into parts.',
  transliterationMismatch:
    'The transliteration needs as many lines as the Arabic text: {{lineCount}}.',
  planItemDuplicate: 'The plan or its archive has the same text as “{{title}}”.',
  planItemLimitReached: 'A plan holds at most {{maxCount}} items, including archived ones.',
  planItemTextFixed: 'This item has recitations, so its text cannot change.',
  planItemInUse: 'This item has recitations or “We studied together” entries. Archive it instead.',
};
