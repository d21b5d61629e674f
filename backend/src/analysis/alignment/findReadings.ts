import type { Observations } from '../acoustics/buildObservations.js';
import { isWordLike } from '../acoustics/detectSpeech.js';
import { GARBAGE_STATE, STATE_COUNT } from '../acoustics/frames.js';
import type { TextWord } from '../phonetics/phonemizeText.js';
import { alignPhones, type AlignedPhone } from './alignPhones.js';
import { buildGraph } from './buildGraph.js';
import { searchGraph, type PathSegment } from './searchGraph.js';

export interface FrameRange {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
}

export interface HeardWord extends FrameRange {
  wordIndex: number;
  phones: AlignedPhone[];
  /** The length of the silence right after the word. */
  pauseFrameCount: number;
  /** The mean step scores of an arbitrary state and of garbage, as baselines for the word's own. */
  chanceScore: number;
  garbageScore: number;
}

export interface Readings {
  /** Every stretch that the search assigned to a word of the text, in time order. */
  readings: HeardWord[];
  /** Speech that matches no word of the text. */
  unmatchedSpeech: FrameRange[];
}

export function countFrames(range: FrameRange): number {
  return range.endFrame - range.startFrame;
}

function measureBaselines(
  { startStep, endStep }: PathSegment,
  observations: Observations,
): Pick<HeardWord, 'chanceScore' | 'garbageScore'> {
  const scores = observations.scores.subarray(startStep * STATE_COUNT, endStep * STATE_COUNT);
  let scoreSum = 0;
  let garbageSum = 0;
  for (let index = 0; index < scores.length; index++) {
    scoreSum += scores[index]!;
    if (index % STATE_COUNT === GARBAGE_STATE) garbageSum += scores[index]!;
  }
  return {
    chanceScore: scoreSum / scores.length,
    garbageScore: garbageSum / (endStep - startStep),
  };
}

export function findReadings(words: TextWord[], observations: Observations): Readings {
  const { stepFrames } = observations;
  const path = searchGraph(buildGraph(words), observations);
  const readings: HeardWord[] = [];
  const unmatchedSpeech: FrameRange[] = [];
  for (const [index, segment] of path.entries()) {
    const { label, startStep, endStep } = segment;
    const startFrame = stepFrames[startStep]!;
    const endFrame = stepFrames[endStep]!;
    if (label.kind === 'garbage' && isWordLike(observations, startStep, endStep)) {
      unmatchedSpeech.push({ startFrame, endFrame });
    }
    if (label.kind !== 'word') continue;
    const next = path[index + 1];
    readings.push({
      wordIndex: label.wordIndex,
      startFrame,
      endFrame,
      phones: alignPhones(label.pronunciation, segment, observations),
      pauseFrameCount: next?.label.kind === 'pause' ? stepFrames[next.endStep]! - endFrame : 0,
      ...measureBaselines(segment, observations),
    });
  }
  return { readings, unmatchedSpeech };
}
