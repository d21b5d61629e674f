import { isVowel, PHONEMES } from '../phonetics/phonemes.js';
import { GARBAGE_STATE, SILENCE_STATE, STATE_COUNT, STATES_PER_PHONEME } from './frames.js';

/** In nats, tuned on the validation split. */
const GARBAGE_COSTS = {
  perStep: 1.4,
  perPhoneme: 1.3,
  vowelAfterVowel: 3,
  consonantAfterConsonant: 1.5,
};
const SMOOTHING_RADIUS = 3;
const IS_VOWEL = PHONEMES.map(isVowel);

/**
 * Returns what each step adds to the score of the best sequence of any phonemes. As in real words,
 * alternating between consonants and vowels costs least.
 */
function scorePhoneLoop(scores: Float32Array): Float32Array {
  const { perPhoneme, vowelAfterVowel, consonantAfterConsonant } = GARBAGE_COSTS;
  const increments = new Float32Array(scores.length / STATE_COUNT);
  const totals = new Float64Array(STATE_COUNT);
  // The best paths that have just completed a vowel and a consonant. Silence counts as both.
  let vowelExit = 0;
  let consonantExit = 0;
  for (let step = 0; step < increments.length; step++) {
    const previousBest = Math.max(vowelExit, consonantExit);
    const vowelEntry = Math.max(consonantExit, vowelExit - vowelAfterVowel) - perPhoneme;
    const consonantEntry =
      Math.max(vowelExit, consonantExit - consonantAfterConsonant) - perPhoneme;
    const offset = step * STATE_COUNT;
    totals[SILENCE_STATE] =
      Math.max(totals[SILENCE_STATE]!, previousBest - perPhoneme) + scores[offset + SILENCE_STATE]!;
    vowelExit = consonantExit = totals[SILENCE_STATE];
    for (let phonemeIndex = 1; phonemeIndex < PHONEMES.length; phonemeIndex++) {
      const first = phonemeIndex * STATES_PER_PHONEME;
      const second = first + 1;
      const entry = IS_VOWEL[phonemeIndex] ? vowelEntry : consonantEntry;
      totals[second] = Math.max(totals[second]!, totals[first]!) + scores[offset + second]!;
      totals[first] = Math.max(totals[first]!, entry) + scores[offset + first]!;
      if (IS_VOWEL[phonemeIndex]) vowelExit = Math.max(vowelExit, totals[second]);
      else consonantExit = Math.max(consonantExit, totals[second]);
    }
    increments[step] = Math.max(vowelExit, consonantExit) - previousBest;
  }
  return increments;
}

/**
 * Fills the garbage column of step `scores` from a free phone loop. Unclear audio lowers it just
 * as it lowers the expected words, so poor sound alone does not make a word wrong.
 */
export function writeGarbageScores(scores: Float32Array): void {
  const increments = scorePhoneLoop(scores);
  for (let step = 0; step < increments.length; step++) {
    const start = Math.max(0, step - SMOOTHING_RADIUS);
    const end = Math.min(increments.length, step + SMOOTHING_RADIUS + 1);
    let sum = 0;
    for (let index = start; index < end; index++) sum += increments[index]!;
    scores[step * STATE_COUNT + GARBAGE_STATE] = sum / (end - start) - GARBAGE_COSTS.perStep;
  }
}
