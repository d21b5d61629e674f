import { FRAME_MS } from '../acoustics/frames.js';
import type { Alignment } from '../alignment/alignRecitation.js';
import type { FrameRange, HeardWord } from '../alignment/findReadings.js';
import type { FeedbackError } from '../analyzer.js';

/** Speech this far before the first word or after the last is talk, not part of the recitation. */
const TALK_DISTANCE_FRAME_COUNT = 1000 / FRAME_MS;

function getGapRange(previous: HeardWord | undefined, next: HeardWord | undefined): FrameRange {
  return {
    startFrame: previous?.endFrame ?? (next?.startFrame ?? 0) - TALK_DISTANCE_FRAME_COUNT,
    endFrame: next?.startFrame ?? (previous?.endFrame ?? Infinity) + TALK_DISTANCE_FRAME_COUNT,
  };
}

/** Returns the missed and added words in text order, from the gaps between heard words. */
export function findWordErrors(alignment: Alignment, wordCount: number): FeedbackError[] {
  const { heardWords, unmatchedSpeech, readings } = alignment;
  const attemptedIndexes = new Set(readings.map((word) => word.wordIndex));
  return [undefined, ...heardWords].flatMap((previous, gapIndex): FeedbackError[] => {
    const next = heardWords[gapIndex];
    const gap = getGapRange(previous, next);
    const hasOtherSpeech = unmatchedSpeech.some(
      (range) => range.startFrame < gap.endFrame && range.endFrame > gap.startFrame,
    );
    const firstIndex = previous ? previous.wordIndex + 1 : 0;
    const missedCount = (next?.wordIndex ?? wordCount) - firstIndex;
    if (missedCount === 0 && hasOtherSpeech) {
      return [{ type: 'addedWord', wordIndex: firstIndex, note: 'extraWord' }];
    }
    return Array.from({ length: missedCount }, (_, offset) => {
      const wordIndex = firstIndex + offset;
      const isSubstituted = hasOtherSpeech || attemptedIndexes.has(wordIndex);
      return {
        type: 'missedWord',
        wordIndex,
        note: isSubstituted ? 'wordSoundedDifferent' : 'wordNotHeard',
      };
    });
  });
}
