import type { TimeRange } from './RangePlayer';

export type PauseMode = 'none' | 'afterVerse' | 'afterRange';

export interface LoopSettings {
  firstVerseIndex: number;
  lastVerseIndex: number;
  /** `Infinity` repeats until the loop is stopped. */
  repeatCount: number;
  pauseMode: PauseMode;
}

export interface Loop {
  /** The time ranges of one repetition, in order. */
  segments: readonly TimeRange[];
  repeatCount: number;
  /** Whether every segment is followed by a pause in which the student repeats it. */
  hasPauses: boolean;
}

export interface LoopStep {
  type: 'play' | 'pause';
  /** Counts from 1. */
  repetition: number;
  segmentIndex: number;
}

export const FIRST_STEP: LoopStep = { type: 'play', repetition: 1, segmentIndex: 0 };

const REACTION_TIME_MS = 1000;

/** `verseRanges` has one range per verse, or one for the whole recording if it has no timings. */
export function buildLoop(settings: LoopSettings, verseRanges: readonly TimeRange[]): Loop {
  const { firstVerseIndex, lastVerseIndex, repeatCount, pauseMode } = settings;
  const ranges = verseRanges.slice(firstVerseIndex, lastVerseIndex + 1);
  const wholeRange = {
    startMs: Math.min(...ranges.map(({ startMs }) => startMs)),
    endMs: Math.max(...ranges.map(({ endMs }) => endMs)),
  };
  return {
    segments: pauseMode === 'afterVerse' ? ranges : [wholeRange],
    repeatCount,
    hasPauses: pauseMode !== 'none',
  };
}

/** Returns null after the last step. */
export function getNextStep(loop: Loop, step: LoopStep): LoopStep | null {
  const { type, repetition, segmentIndex } = step;
  if (type === 'play' && loop.hasPauses) return { ...step, type: 'pause' };
  if (segmentIndex + 1 < loop.segments.length) {
    return { type: 'play', repetition, segmentIndex: segmentIndex + 1 };
  }
  return repetition < loop.repeatCount ? { ...FIRST_STEP, repetition: repetition + 1 } : null;
}

/** A pause is long enough to recite `segment` at the `rate` at which it was played. */
export function getPauseDurationMs(segment: TimeRange, rate: number): number {
  return (segment.endMs - segment.startMs) / rate + REACTION_TIME_MS;
}
