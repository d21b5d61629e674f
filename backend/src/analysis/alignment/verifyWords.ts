import { computeMean, computeMedian } from '../statistics.js';
import type { HeardWord } from './alignRecitation.js';

export const VERIFY = { bias: 1.7, short: 2.0, adapt: 0.8, cap: 1.5 };

export function computeMismatch(word: HeardWord): number {
  return -computeMean(word.phones.map((phone) => computeMean(phone.stepScores)));
}

export function verifyWords(candidates: HeardWord[]): HeardWord[] {
  const mismatches = candidates.map(computeMismatch);
  const baseline = Math.min(VERIFY.cap, computeMedian([0.3, ...mismatches]));
  return candidates.filter(
    (word, index) =>
      mismatches[index]! <
      VERIFY.bias + VERIFY.short / word.phones.length + VERIFY.adapt * baseline,
  );
}
