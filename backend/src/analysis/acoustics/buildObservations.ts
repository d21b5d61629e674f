import type { Phoneme } from '../phonetics/phonemes.js';
import { getStates, SILENCE_STATE, STATE_COUNT } from './frames.js';
import { writeGarbageScores } from './writeGarbageScores.js';

/** In nats, tuned on the validation split. */
const OBSERVATION_COSTS = {
  maxMismatch: 12,
  similarPhoneme: 2.8,
  /** Any phoneme during silence, for quiet speech and a hesitation inside a word. */
  silencedPhoneme: 7,
};
/** A run of frames with the same best state becomes at most this many steps. */
const MAX_STEPS_PER_RUN = 2;

/** Phonemes that learners, Turkish speakers above all, pronounce alike. */
const SIMILAR_PHONEMES: Phoneme[][] = [
  ['a', 'A', 'aa', 'AA'],
  ['i', 'ii'],
  ['u', 'uu'],
  ['n', 'N', 'ng'],
  ['m', 'M'],
  ['l', 'L'],
  ['th', 's', 'S'],
  ['dh', 'z', 'Z'],
  ['d', 'D'],
  ['t', 'T'],
  ['k', 'q'],
  ['h', 'H', 'kh'],
  ['hamza', 'ayn'],
];
/** Per group, the first states and the second states, so that a stand-in keeps their order. */
const SIMILAR_STATES = SIMILAR_PHONEMES.flatMap((phonemes) =>
  [0, 1].map((stateIndex) => phonemes.map((phoneme) => getStates(phoneme)[stateIndex]!)),
);

/**
 * The recording as a sequence of steps. A step averages the frames of a steady sound, so a held
 * vowel or a long pause weighs no more than a short one and costs do not depend on tempo.
 */
export interface Observations {
  stepCount: number;
  /** `STATE_COUNT` scores per step, relative to the step's best state: 0 or negative. */
  scores: Float32Array;
  /** Each step's first frame, followed by the frame count. */
  stepFrames: number[];
}

/** Returns the state with the highest score in row `rowIndex` of frame or step scores. */
export function findBestState(scores: Float32Array, rowIndex: number): number {
  const offset = rowIndex * STATE_COUNT;
  let bestState = 0;
  let bestScore = -Infinity;
  for (let state = 0; state < STATE_COUNT; state++) {
    if (scores[offset + state]! > bestScore) {
      bestScore = scores[offset + state]!;
      bestState = state;
    }
  }
  return bestState;
}

function findStepFrames(frameScores: Float32Array): number[] {
  const frameCount = frameScores.length / STATE_COUNT;
  const stepFrames: number[] = [];
  let runStart = 0;
  let runState = findBestState(frameScores, 0);
  for (let frame = 1; frame <= frameCount; frame++) {
    const state = frame < frameCount ? findBestState(frameScores, frame) : -1;
    if (state === runState) continue;
    const runLength = frame - runStart;
    const stepCount = Math.min(runLength, MAX_STEPS_PER_RUN);
    for (let step = 0; step < stepCount; step++) {
      stepFrames.push(runStart + Math.round((step * runLength) / stepCount));
    }
    runStart = frame;
    runState = state;
  }
  return [...stepFrames, frameCount];
}

function normalizeStep(row: Float32Array): void {
  const { maxMismatch, similarPhoneme, silencedPhoneme } = OBSERVATION_COSTS;
  const bestScore = row[findBestState(row, 0)]!;
  const floor = Math.max(bestScore - maxMismatch, row[SILENCE_STATE]! - silencedPhoneme);
  for (let state = 0; state < STATE_COUNT; state++) {
    row[state] = Math.max(row[state]!, floor) - bestScore;
  }
  for (const states of SIMILAR_STATES) {
    let groupScore = -Infinity;
    for (const state of states) groupScore = Math.max(groupScore, row[state]!);
    for (const state of states) row[state] = Math.max(row[state]!, groupScore - similarPhoneme);
  }
}

export function buildObservations(frameScores: Float32Array): Observations {
  const stepFrames = findStepFrames(frameScores);
  const stepCount = stepFrames.length - 1;
  const scores = new Float32Array(stepCount * STATE_COUNT);
  for (let step = 0; step < stepCount; step++) {
    const row = scores.subarray(step * STATE_COUNT, (step + 1) * STATE_COUNT);
    const weight = 1 / (stepFrames[step + 1]! - stepFrames[step]!);
    for (let frame = stepFrames[step]!; frame < stepFrames[step + 1]!; frame++) {
      const offset = frame * STATE_COUNT;
      for (let state = 0; state < STATE_COUNT; state++) {
        row[state]! += weight * frameScores[offset + state]!;
      }
    }
    normalizeStep(row);
  }
  writeGarbageScores(scores);
  return { stepCount, scores, stepFrames };
}
