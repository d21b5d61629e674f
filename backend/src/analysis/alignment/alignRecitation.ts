import type { Observations } from '../acoustics/buildObservations.js';
import type { TextWord } from '../phonetics/phonemizeText.js';
import { alignPhones, type AlignedPhone } from './alignPhones.js';
import { buildGraph } from './buildGraph.js';
import { searchGraph } from './searchGraph.js';
import { verifyWords } from './verifyWords.js';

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
}

export interface Alignment {
  /** One reading of each word that was heard, in the order of both text and time. */
  heardWords: HeardWord[];
  /** Speech that matches no word of the text. */
  unmatchedSpeech: FrameRange[];
  /** Readings that the search assigned to a word, but that do not sound enough like it. */
  rejectedWords: HeardWord[];
}

export function countFrames(range: FrameRange): number {
  return range.endFrame - range.startFrame;
}

/**
 * Returns the longest subsequence in text order, preferring later readings. Going back and
 * reading on loses nothing, while of two swapped verses only one counts.
 */
function selectReadingsInOrder(readings: HeardWord[]): HeardWord[] {
  // Entry `n` is the reading with the lowest `wordIndex` that ends a subsequence of `n + 1`.
  const tails: HeardWord[] = [];
  const predecessors = new Map<HeardWord, HeardWord | undefined>();
  for (const reading of readings) {
    const predecessorIndex = tails.findLastIndex((tail) => tail.wordIndex < reading.wordIndex);
    predecessors.set(reading, tails[predecessorIndex]);
    tails[predecessorIndex + 1] = reading;
  }
  const selected: HeardWord[] = [];
  for (let reading = tails.at(-1); reading; reading = predecessors.get(reading)) {
    selected.push(reading);
  }
  return selected.reverse();
}

export function alignRecitation(words: TextWord[], observations: Observations): Alignment {
  const { stepFrames } = observations;
  const path = searchGraph(buildGraph(words), observations);
  const readings: HeardWord[] = [];
  const unmatchedSpeech: FrameRange[] = [];
  for (const [index, segment] of path.entries()) {
    const { label } = segment;
    const startFrame = stepFrames[segment.startStep]!;
    const endFrame = stepFrames[segment.endStep]!;
    if (label.kind === 'garbage') unmatchedSpeech.push({ startFrame, endFrame });
    if (label.kind !== 'word') continue;
    const next = path[index + 1];
    readings.push({
      wordIndex: label.wordIndex,
      startFrame,
      endFrame,
      phones: alignPhones(label.pronunciation, segment, observations),
      pauseFrameCount: next?.label.kind === 'pause' ? stepFrames[next.endStep]! - endFrame : 0,
    });
  }
  const verifiedReadings = new Set(verifyWords(readings));
  return {
    heardWords: selectReadingsInOrder([...verifiedReadings]),
    unmatchedSpeech,
    rejectedWords: readings.filter((reading) => !verifiedReadings.has(reading)),
  };
}
