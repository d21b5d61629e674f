const SILENCE_DECIBELS = -55;

/** Maps `decibels` (dBFS, at most 0) linearly to a meter level from 0 to 1. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
