/** The rate of every `samples` array in the analyzer. */
export const SAMPLE_RATE = 16_000;

export function concatenateSamples(chunks: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** Returns the highest magnitude in each of `sliceCount` equal slices. */
export function measurePeaks(samples: Float32Array, sliceCount: number): number[] {
  return Array.from({ length: sliceCount }, (_, sliceIndex) => {
    const start = Math.floor((sliceIndex * samples.length) / sliceCount);
    const end = Math.floor(((sliceIndex + 1) * samples.length) / sliceCount);
    let peak = 0;
    for (let index = start; index < end; index++) {
      const magnitude = Math.abs(samples[index]!);
      if (magnitude > peak) peak = magnitude;
    }
    return peak;
  });
}
