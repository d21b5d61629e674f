export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** NaN for an empty array. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Interpolates between the two nearest values. NaN for an empty array. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = Float64Array.from(values).sort();
  const position = (sorted.length - 1) * fraction;
  const lower = sorted[Math.floor(position)] ?? NaN;
  const upper = sorted[Math.ceil(position)] ?? NaN;
  return lower + (upper - lower) * (position % 1);
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}

export function computeCovariance(first: readonly number[], second: readonly number[]): number {
  const firstMean = computeMean(first);
  const secondMean = computeMean(second);
  return computeMean(
    first.map((value, index) => (value - firstMean) * (second[index]! - secondMean)),
  );
}

export function computeStandardDeviation(values: readonly number[]): number {
  return Math.sqrt(computeCovariance(values, values));
}
