import type { ErrorDefinitions } from './errorDefinitions.js';

export const planErrors = {
  verseRangeInvalid: { status: 422, message: 'The verses must be in order and at most verseCount' },
  verseRangeTooLong: { status: 422, message: 'The range takes longer than maxDurationSec' },
  prayerNotArabic: { status: 422, message: 'The text, or word, is not in Arabic letters' },
  prayerNotVocalized: { status: 422, message: 'word lacks vowel marks' },
  prayerTooLong: { status: 422, message: 'The text takes longer than maxDurationSec' },
  transliterationMismatch: { status: 422, message: 'transliteration must have lineCount lines' },
  planItemDuplicate: { status: 409, message: "The grade's item named title has the same text" },
  planItemLimitReached: { status: 409, message: 'A grade has at most maxCount items' },
  planItemTextFixed: { status: 409, message: "Recitations reference the item's text" },
  planItemInUse: { status: 409, message: 'Recitations or co-study entries reference the item' },
} satisfies ErrorDefinitions;
