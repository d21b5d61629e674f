import { GARBAGE_STATE, SILENCE_STATE, STATE_COUNT, STATES_PER_PHONEME } from './frames.js';

/** In nats, tuned on the validation split. */
const GARBAGE_COSTS = { perStep: 1.4, perPhoneme: 2 };
const SMOOTHING_RADIUS = 3;

/** Returns what each step adds to the score of the best unconstrained sequence of phonemes. */
function scorePhoneLoop(scores: Float32Array): Float32Array {
  const increments = new Float32Array(scores.length / STATE_COUNT);
  const totals = new Float64Array(STATE_COUNT);
  let previousBest = 0;
  for (let step = 0; step < increments.length; step++) {
    const entry = previousBest - GARBAGE_COSTS.perPhoneme;
    const offset = step * STATE_COUNT;
    let best = Math.max(totals[SILENCE_STATE]!, entry) + scores[offset + SILENCE_STATE]!;
    totals[SILENCE_STATE] = best;
    for (let first = STATES_PER_PHONEME; first < STATE_COUNT; first += STATES_PER_PHONEME) {
      const second = first + 1;
      totals[second] = Math.max(totals[second]!, totals[first]!) + scores[offset + second]!;
      totals[first] = Math.max(totals[first]!, entry) + scores[offset + first]!;
      best = Math.max(best, totals[second]);
    }
    increments[step] = best - previousBest;
    previousBest = best;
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
