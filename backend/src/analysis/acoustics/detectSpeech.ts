import { measurePeaks } from '../audio/samples.js';
import { isVowel, PHONEMES } from '../phonetics/phonemes.js';
import { computeMean, computeQuantile } from '../statistics.js';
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
const MIN_RECORDING_MEAN_MARGIN = 3.9;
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
    if (isLikely && isVowel(phoneme) && followsConsonant) syllableCount++;
    followsConsonant = isLikely && !isVowel(phoneme);
  }
  return syllableCount;
}

/** Returns by how much each step's best state outscores silence. `endStep` is exclusive. */
function listMargins(
  { scores, stepCount }: Observations,
  startStep = 0,
  endStep = stepCount,
): number[] {
  const margins: number[] = [];
  for (let step = startStep; step < endStep; step++) {
    margins.push(-scores[step * STATE_COUNT + SILENCE_STATE]!);
  }
  return margins;
}

/** Tells a spoken word from a breath, an echo or a background voice. */
export function isWordLike(
  observations: Observations,
  startStep: number,
  endStep: number,
): boolean {
  return (
    computeMean(listMargins(observations, startStep, endStep)) >= MIN_WORD_MEAN_MARGIN &&
    countSyllables(observations, startStep, endStep) > 0
  );
}

/** Tells another passage, which scores 0, from an unintelligible one, which gets no score. */
export function hasCertainSpeech(observations: Observations): boolean {
  const certainMargins = listMargins(observations).filter((margin) => margin > CERTAIN_MARGIN);
  return certainMargins.length >= MIN_CERTAIN_STEP_COUNT;
}

/** Decides without the text, so that silence, noise and music cannot be matched to words. */
export function hasPossibleSpeech(samples: Float32Array, observations: Observations): boolean {
  const meanMargin = computeMean(listMargins(observations).filter((margin) => margin > 0));
  return (
    (meanMargin >= MIN_RECORDING_MEAN_MARGIN || hasCertainSpeech(observations)) &&
    countSyllables(observations, 0, observations.stepCount) > 0 &&
    hasVaryingLevel(samples)
  );
}
