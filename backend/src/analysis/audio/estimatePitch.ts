import { SAMPLE_RATE } from './samples.js';

const DECIMATION = 3;
const DECIMATED_RATE = SAMPLE_RATE / DECIMATION;
const MIN_LAG = Math.floor(DECIMATED_RATE / 650);
const MAX_LAG = Math.ceil(DECIMATED_RATE / 65);
const WINDOW_SIZE = Math.round(0.025 * DECIMATED_RATE);
const APERIODICITY_THRESHOLD = 0.25;

function readDecimated(samples: Float32Array, centerIndex: number): Float32Array {
  const signal = new Float32Array(WINDOW_SIZE + MAX_LAG + 1);
  const start = Math.max(0, Math.round(centerIndex - (signal.length * DECIMATION) / 2));
  const source = samples.subarray(start, start + signal.length * DECIMATION);
  for (let index = 0; index < source.length; index++) {
    signal[Math.floor(index / DECIMATION)]! += source[index]!;
  }
  return signal;
}

/** Returns the fundamental frequency in Hz around `centerIndex` by YIN, or null if unvoiced. */
export function estimatePitch(samples: Float32Array, centerIndex: number): number | null {
  const signal = readDecimated(samples, centerIndex);
  let differenceSum = 0;
  // The normalized differences at `lag - 2` and `lag - 1`.
  let before = 1;
  let candidate = 1;
  for (let lag = 1; lag <= MAX_LAG + 1; lag++) {
    let difference = 0;
    for (let index = 0; index < WINDOW_SIZE; index++) {
      const delta = signal[index]! - signal[index + lag]!;
      difference += delta * delta;
    }
    differenceSum += difference;
    const after = (difference * lag) / differenceSum;
    const isMinimum = candidate < before && candidate <= after;
    if (lag > MIN_LAG && isMinimum && candidate < APERIODICITY_THRESHOLD) {
      const parabolaOffset = (before - after) / (2 * (before - 2 * candidate + after));
      return DECIMATED_RATE / (lag - 1 + parabolaOffset);
    }
    before = candidate;
    candidate = after;
  }
  return null;
}
