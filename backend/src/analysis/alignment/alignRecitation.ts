import type { Observations } from '../acoustics/buildObservations.js';
import type { TextWord } from '../phonetics/phonemizeText.js';
import { findReadings, type HeardWord, type Readings } from './findReadings.js';
import { verifyWords } from './verifyWords.js';

export interface Alignment extends Readings {
  /** One verified reading of each word that was heard, in the order of both text and time. */
  heardWords: HeardWord[];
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
  const candidates = findReadings(words, observations);
  return { ...candidates, heardWords: selectReadingsInOrder(verifyWords(candidates)) };
}
