import type { Schemas } from '../../api/types';
import { getVerseWordRange, type WordRange } from '../../utils/verses';
import type { TimeRange } from './RangePlayer';

/** Ordered by `wordIndex`, without the words that were not heard. */
type WordTimings = readonly Schemas['WordTiming'][];

const WORD_PADDING_MS = 60;
const VERSE_PADDING_MS = 200;

/** Where a boundary word was not heard, the range extends to the nearest word that was. */
export function findWordsTimeRange(
  timings: WordTimings,
  { firstWordIndex, lastWordIndex }: WordRange,
  paddingMs = WORD_PADDING_MS,
): TimeRange | null {
  const first = timings.findLast(({ wordIndex }) => wordIndex <= firstWordIndex) ?? timings[0];
  const last = timings.find(({ wordIndex }) => wordIndex >= lastWordIndex) ?? timings.at(-1);
  if (!first || !last) return null;
  return { startMs: Math.max(0, first.startMs - paddingMs), endMs: last.endMs + paddingMs };
}

function getMidpoint(earlier: TimeRange, later: TimeRange): number {
  return Math.floor((earlier.endMs + later.startMs) / 2);
}

/** Returns one range per verse, without overlap, or no ranges if `timings` is empty. */
export function listVerseTimeRanges(
  timings: WordTimings,
  verses: readonly Schemas['Verse'][],
): TimeRange[] {
  const paddedRanges = verses.flatMap(
    (verse) => findWordsTimeRange(timings, getVerseWordRange(verse), VERSE_PADDING_MS) ?? [],
  );
  return paddedRanges.map((range, index) => {
    const previous = paddedRanges[index - 1];
    const next = paddedRanges[index + 1];
    return {
      startMs: previous ? Math.max(range.startMs, getMidpoint(previous, range) + 1) : range.startMs,
      endMs: next ? Math.min(range.endMs, getMidpoint(range, next)) : range.endMs,
    };
  });
}

/** A gap between verses belongs to the later one. Null before the first and after the last. */
export function findVerseIndexAt(ranges: readonly TimeRange[], positionMs: number): number | null {
  const verseIndex = ranges.findIndex(({ endMs }) => positionMs <= endMs);
  const hasStarted = positionMs > 0 && ranges.some(({ startMs }) => startMs <= positionMs);
  return hasStarted && verseIndex >= 0 ? verseIndex : null;
}

export function findWordIndexAt(timings: WordTimings, positionMs: number): number | null {
  const timing = timings.find(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs);
  return timing?.wordIndex ?? null;
}
