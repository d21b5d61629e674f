import { computeSum } from '../statistics.js';
import { extractFeatures, type WordFeatures } from './extractFeatures.js';
import type { HeardWord, Readings } from './findReadings.js';

/** A logistic regression for "this is another word". evaluation/fitVerifier.ts prints it. */
const WEIGHTS: Record<keyof WordFeatures, number> = {
  bias: 0.694,
  mismatchToChanceRatio: 7.702,
  mismatchBeyondGarbage: 0.242,
  totalAbsence: 0.134,
  absentPhoneShare: -2.096,
  logPhoneCount: -3.217,
  inversePhoneCount: -5.391,
  logDurationRatio: -1.192,
  durationDeviation: 0.92,
  adjacentUnmatchedLength: 0.149,
  recordingAbsence: 0.637,
  unmatchedShare: 7.207,
};

/** Above 0, because calling a correct word wrong is the worse error. Tuned on validation. */
const REJECTION_LOG_ODDS = 0.2;

function computeLogOdds(features: WordFeatures): number {
  const names = Object.keys(WEIGHTS) as (keyof WordFeatures)[];
  return computeSum(names.map((name) => WEIGHTS[name] * features[name]));
}

/** Returns the readings that sound like their word. The search alone accepts a similar one. */
export function verifyWords(candidates: Readings): HeardWord[] {
  const logOdds = extractFeatures(candidates).map(computeLogOdds);
  return candidates.readings.filter((_, index) => logOdds[index]! < REJECTION_LOG_ODDS);
}
