import { FRAME_MS } from '../acoustics/frames.js';
import type { HeardWord } from '../alignment/findReadings.js';
import { SHORT_VOWELS } from '../phonetics/phonemes.js';

/**
 * Returns the duration in ms of each consonant with its short vowel. No rule lengthens these, so
 * they show the tempo. The syllable before a pause is left out, as it fades rather than ends.
 */
export function listShortSyllableDurations(heardWords: HeardWord[]): number[] {
  const durations: number[] = [];
  for (const { phones, pauseFrameCount } of heardWords) {
    const phoneCount = pauseFrameCount > 0 ? phones.length - 1 : phones.length;
    for (let index = 1; index < phoneCount; index++) {
      if (!SHORT_VOWELS.has(phones[index]!.phoneme)) continue;
      durations.push((phones[index]!.endFrame - phones[index - 1]!.startFrame) * FRAME_MS);
    }
  }
  return durations;
}
