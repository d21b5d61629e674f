import type { PlanItemContent } from './planItemContent.js';
import { SURAH_COUNT, getVerseText } from './quran.js';
import { MAX_ITEM_DURATION_SEC, estimateDurationSec } from './recitationDuration.js';
import { getSurah } from './surahs.js';

/** Inclusive at both ends. */
export interface VerseRange {
  surahNumber: number;
  firstVerse: number;
  lastVerse: number;
}

function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

export function isValidVerseRange({ surahNumber, firstVerse, lastVerse }: VerseRange): boolean {
  return (
    isIntegerInRange(surahNumber, 1, SURAH_COUNT) &&
    isIntegerInRange(lastVerse, 1, getSurah(surahNumber).verseCount) &&
    isIntegerInRange(firstVerse, 1, lastVerse)
  );
}

function listVerseTexts(range: VerseRange): string[] {
  const { surahNumber, firstVerse, lastVerse } = range;
  if (!isValidVerseRange(range)) {
    throw new RangeError(`Verse range ${surahNumber}:${firstVerse}-${lastVerse} does not exist`);
  }
  return Array.from({ length: lastVerse - firstVerse + 1 }, (_, offset) =>
    getVerseText(surahNumber, firstVerse + offset),
  );
}

function isWholeSurah({ surahNumber, firstVerse, lastVerse }: VerseRange): boolean {
  return firstVerse === 1 && lastVerse === getSurah(surahNumber).verseCount;
}

function formatTitle(range: VerseRange): string {
  const { surahNumber, firstVerse, lastVerse } = range;
  const { name } = getSurah(surahNumber);
  if (isWholeSurah(range)) return `${name} Suresi`;
  if (firstVerse < lastVerse) return `${name} ${firstVerse}–${lastVerse}`;
  return surahNumber === 2 && firstVerse === 255 ? "Âyetü'l-Kürsî" : `${name} ${firstVerse}`;
}

/** @throws RangeError unless `isValidVerseRange(range)`. */
export function buildQuranItem(range: VerseRange): PlanItemContent {
  const text = listVerseTexts(range).join('\n');
  return {
    kind: isWholeSurah(range) ? 'surah' : 'verse',
    title: formatTitle(range),
    text,
    transliteration: null,
    meaning: null,
    surahNumber: range.surahNumber,
    firstVerse: range.firstVerse,
    lastVerse: range.lastVerse,
    prayerKey: null,
  };
}

/** Fills each part with consecutive verses up to `capacitySec`. A verse is never divided. */
function packVerses(
  range: VerseRange,
  verseDurations: number[],
  capacitySec: number,
): VerseRange[] {
  const parts: VerseRange[] = [];
  let partDurationSec = 0;
  for (const [offset, durationSec] of verseDurations.entries()) {
    const verseNumber = range.firstVerse + offset;
    const part = parts.at(-1);
    if (part && partDurationSec + durationSec <= capacitySec) {
      part.lastVerse = verseNumber;
      partDurationSec += durationSec;
    } else {
      parts.push({
        surahNumber: range.surahNumber,
        firstVerse: verseNumber,
        lastVerse: verseNumber,
      });
      partDurationSec = durationSec;
    }
  }
  return parts;
}

/**
 * Divides `range` into the fewest parts that each fit one recording, of similar duration.
 * A range that already fits is the only part.
 * @throws RangeError unless `isValidVerseRange(range)`.
 */
export function splitIntoParts(range: VerseRange): VerseRange[] {
  const verseDurations = listVerseTexts(range).map(estimateDurationSec);
  let parts = packVerses(range, verseDurations, MAX_ITEM_DURATION_SEC);
  // The smallest capacity that needs no further part avoids a very short last part.
  for (let capacitySec = MAX_ITEM_DURATION_SEC - 1; capacitySec > 0; capacitySec--) {
    const candidateParts = packVerses(range, verseDurations, capacitySec);
    if (candidateParts.length > parts.length) break;
    parts = candidateParts;
  }
  return parts;
}
