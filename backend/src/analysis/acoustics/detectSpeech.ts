import { measurePeaks } from '../audio/samples.js';
import { LONG_VOWELS, PHONEMES, SHORT_VOWELS } from '../phonetics/phonemes.js';
import { computeQuantile } from '../statistics.js';
import { findBestState, type Observations } from './buildObservations.js';
import { FRAME_SAMPLE_COUNT, SILENCE_STATE, STATE_COUNT, STATES_PER_PHONEME } from './frames.js';

/** About -66 dBFS. */
const MIN_PEAK = 0.0005;
const LEVEL_SLICE_SAMPLE_COUNT = 3 * FRAME_SAMPLE_COUNT;
/** Speech rises and falls in level by more than this factor; hum and steady noise do not. */
const MIN_LEVEL_RATIO = 1.5;
/** By how many nats a phoneme must outscore silence to count. */
const MIN_SILENCE_MARGIN = 3;
const MIN_SYLLABLE_COUNT = 2;

function hasVaryingLevel(samples: Float32Array): boolean {
  const peaks = measurePeaks(samples, Math.floor(samples.length / LEVEL_SLICE_SAMPLE_COUNT));
  const highestPeak = computeQuantile(peaks, 1);
  return highestPeak > Math.max(MIN_PEAK, MIN_LEVEL_RATIO * computeQuantile(peaks, 0.05));
}

/** Counts clearly recognized vowels that directly follow a clearly recognized consonant. */
export function countSyllables({ stepCount, scores }: Observations): number {
  let syllableCount = 0;
  let followsConsonant = false;
  for (let step = 0; step < stepCount; step++) {
    const isClear = scores[step * STATE_COUNT + SILENCE_STATE]! < -MIN_SILENCE_MARGIN;
    const phoneme = PHONEMES[Math.floor(findBestState(scores, step) / STATES_PER_PHONEME)]!;
    const isVowel = SHORT_VOWELS.has(phoneme) || LONG_VOWELS.has(phoneme);
    if (isClear && isVowel && followsConsonant) syllableCount++;
    followsConsonant = isClear && !isVowel;
  }
  return syllableCount;
}

/** Decides without the text, so that silence and noise cannot be matched to words. */
export function detectSpeech(samples: Float32Array, observations: Observations): boolean {
  return hasVaryingLevel(samples) && countSyllables(observations) >= MIN_SYLLABLE_COUNT;
}
