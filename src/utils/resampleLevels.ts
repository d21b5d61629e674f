/** Resamples `levels` to `barCount` values, each the peak of the range that it covers. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const start = Math.floor((barIndex * levels.length) / barCount);
    const end = Math.floor(((barIndex + 1) * levels.length) / barCount);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}
