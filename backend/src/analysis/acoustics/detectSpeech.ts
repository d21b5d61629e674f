import { measurePeaks } from '../audio/samples.js';
import { LONG_VOWELS, PHONEMES, SHORT_VOWELS } from '../phonetics/phonemes.js';
import { computeQuantile } from '../statistics.js';
import { findBestState, type Observations } from './buildObservations.js';
import { FRAME_SAMPLE_COUNT, SILENCE_STATE, STATE_COUNT, STATES_PER_PHONEME } from './frames.js';

/** About -66 dBFS. */
const MIN_PEAK = 0.0005;
const LEVEL_SLICE_SAMPLE_COUNT = 3 * FRAME_SAMPLE_COUNT;
/** Speech rises and falls in level by more than this factor; hum and steady noise do not. */
const MIN_LEVEL_RATIO = 1.2;
/** By how many nats a phoneme must outscore silence to be likely, and to be certain. */
const LIKELY_MARGIN = 3;
const CERTAIN_MARGIN = 8;
const MIN_WORD_MEAN_MARGIN = 5;
const MIN_CERTAIN_STEP_COUNT = 10;

function hasVaryingLevel(samples: Float32Array): boolean {
  const peaks = measurePeaks(samples, Math.floor(samples.length / LEVEL_SLICE_SAMPLE_COUNT));
  const highestPeak = computeQuantile(peaks, 1);
  return highestPeak > Math.max(MIN_PEAK, MIN_LEVEL_RATIO * computeQuantile(peaks, 0.05));
}

/** Counts the likely vowels that directly follow a likely consonant. */
function countSyllables({ scores }: Observations, startStep: number, endStep: number): number {
  let syllableCount = 0;
  let followsConsonant = false;
  for (let step = startStep; step < endStep; step++) {
    const isLikely = scores[step * STATE_COUNT + SILENCE_STATE]! < -LIKELY_MARGIN;
    const phoneme = PHONEMES[Math.floor(findBestState(scores, step) / STATES_PER_PHONEME)]!;
    const isVowel = SHORT_VOWELS.has(phoneme) || LONG_VOWELS.has(phoneme);
    if (isLikely && isVowel && followsConsonant) syllableCount++;
    followsConsonant = isLikely && !isVowel;
  }
  return syllableCount;
}

/** Tells a spoken word from a breath, an echo or a background voice. `endStep` is exclusive. */
export function isWordLike(
  observations: Observations,
  startStep: number,
  endStep: number,
): boolean {
  let marginSum = 0;
  for (let step = startStep; step < endStep; step++) {
    marginSum -= observations.scores[step * STATE_COUNT + SILENCE_STATE]!;
  }
  const isClear = marginSum / (endStep - startStep) >= MIN_WORD_MEAN_MARGIN;
  return isClear && countSyllables(observations, startStep, endStep) > 0;
}

/** Decides without the text, so that silence and steady noise cannot be matched to words. */
export function hasPossibleSpeech(samples: Float32Array, observations: Observations): boolean {
  return hasVaryingLevel(samples) && countSyllables(observations, 0, observations.stepCount) > 0;
}

/** Tells another passage, which scores 0, from music or clatter, which gets no score. */
export function hasCertainSpeech({ stepCount, scores }: Observations): boolean {
  let certainStepCount = 0;
  for (let step = 0; step < stepCount; step++) {
    if (scores[step * STATE_COUNT + SILENCE_STATE]! < -CERTAIN_MARGIN) certainStepCount++;
  }
  return certainStepCount >= MIN_CERTAIN_STEP_COUNT;
}
