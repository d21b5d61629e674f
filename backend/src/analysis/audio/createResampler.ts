const PHASE_COUNT = 256;
/** Zero crossings of the sinc on each side of its center. */
const ZERO_CROSSING_COUNT = 6;

/** Returns `PHASE_COUNT` Hann-windowed sinc filters of `2 * radius` taps each. */
function buildFilters(cutoff: number, radius: number): Float32Array {
  return Float32Array.from({ length: PHASE_COUNT * 2 * radius }, (_, index) => {
    const phase = Math.floor(index / (2 * radius));
    const offset = (index % (2 * radius)) - (radius - 1) - phase / PHASE_COUNT;
    const angle = Math.PI * offset * cutoff;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return cutoff * sinc * (0.5 + 0.5 * Math.cos((Math.PI * offset) / radius));
  });
}

/** Returns a function that converts consecutive chunks of one signal to `outputRate`. */
export function createResampler(
  inputRate: number,
  outputRate: number,
): (chunk: Float32Array) => Float32Array {
  if (inputRate === outputRate) return (chunk) => chunk;
  const stride = inputRate / outputRate;
  const cutoff = Math.min(1, 1 / stride);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const tapCount = 2 * radius;
  const filters = buildFilters(cutoff, radius);
  let remainder = new Float32Array(radius - 1);
  let startPosition = 0;

  return (chunk) => {
    const input = new Float32Array(remainder.length + chunk.length);
    input.set(remainder);
    input.set(chunk, remainder.length);
    const outputLength = Math.ceil((input.length - tapCount - startPosition) / stride);
    const output = new Float32Array(Math.max(0, outputLength));
    for (let index = 0; index < output.length; index++) {
      const position = startPosition + index * stride;
      const inputOffset = Math.floor(position);
      const filterOffset = Math.floor((position - inputOffset) * PHASE_COUNT) * tapCount;
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) {
        sum += input[inputOffset + tap]! * filters[filterOffset + tap]!;
      }
      output[index] = sum;
    }
    const endPosition = startPosition + output.length * stride;
    remainder = input.slice(Math.floor(endPosition));
    startPosition = endPosition % 1;
    return output;
  };
}
