export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Limits `fraction` to 0–1. NaN, the result of 0 / 0, becomes 0. */
export function clampFraction(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : clampNumber(fraction, 0, 1);
}
