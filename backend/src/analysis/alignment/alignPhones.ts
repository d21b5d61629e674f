import type { Observations } from '../acoustics/buildObservations.js';
import { STATE_COUNT, STATES_PER_PHONEME } from '../acoustics/frames.js';
import type { Phone, Pronunciation } from '../phonetics/phonemes.js';
import { getPronunciationStates } from './buildGraph.js';
import { STATE_SKIP_COST, type PathSegment } from './searchGraph.js';

export interface AlignedPhone extends Phone {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
  /** The score of each step that the phone covers; never empty. */
  stepScores: number[];
}

/** Returns the index in `states` of each step, by the transitions that the search allows. */
function findStatePath(states: number[], segment: PathSegment, scores: Float32Array): number[] {
  const stepCount = segment.endStep - segment.startStep;
  const moves = new Uint8Array(stepCount * states.length);
  const totals = states.map((_, index) => (index === 0 ? 0 : -Infinity));
  for (let step = 1; step < stepCount; step++) {
    const scoreOffset = (segment.startStep + step) * STATE_COUNT;
    for (let index = states.length - 1; index >= 0; index--) {
      let total = totals[index]!;
      if (index >= 1 && totals[index - 1]! > total) {
        total = totals[index - 1]!;
        moves[step * states.length + index] = 1;
      }
      if (index >= 2 && totals[index - 2]! - STATE_SKIP_COST > total) {
        total = totals[index - 2]! - STATE_SKIP_COST;
        moves[step * states.length + index] = 2;
      }
      totals[index] = total + scores[scoreOffset + states[index]!]!;
    }
  }
  const path = [states.length - 1];
  for (let step = stepCount - 1; step > 0; step--) {
    const index = path.at(-1)!;
    path.push(index - moves[step * states.length + index]!);
  }
  return path.reverse();
}

/** Divides the steps of a word's `segment` among its phones. */
export function alignPhones(
  pronunciation: Pronunciation,
  segment: PathSegment,
  { scores, stepFrames }: Observations,
): AlignedPhone[] {
  const states = getPronunciationStates(pronunciation);
  const phones = pronunciation.map(({ phoneme, lengthRule }): AlignedPhone => {
    return { phoneme, lengthRule, startFrame: 0, endFrame: 0, stepScores: [] };
  });
  findStatePath(states, segment, scores).forEach((stateIndex, stepOffset) => {
    const step = segment.startStep + stepOffset;
    const phone = phones[Math.floor(stateIndex / STATES_PER_PHONEME)]!;
    if (phone.stepScores.length === 0) phone.startFrame = stepFrames[step]!;
    phone.endFrame = stepFrames[step + 1]!;
    phone.stepScores.push(scores[step * STATE_COUNT + states[stateIndex]!]!);
  });
  return phones;
}
