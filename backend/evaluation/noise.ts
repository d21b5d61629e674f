import { SAMPLE_RATE } from '../src/analysis/audio/samples.js';
import type { Random } from './random.js';

type NoiseGenerator = (sampleCount: number, random: Random) => Float32Array;

function generateSignal(sampleCount: number, getSample: (seconds: number) => number): Float32Array {
  return new Float32Array(sampleCount).map((_, index) => getSample(index / SAMPLE_RATE));
}

function generateWhiteNoise(sampleCount: number, random: Random): Float32Array {
  return generateSignal(sampleCount, () => 0.2 * (random() - 0.5));
}

/** Paul Kellet's three-pole approximation. */
export function generatePinkNoise(sampleCount: number, random: Random): Float32Array {
  let [slow, medium, fast] = [0, 0, 0];
  return generateWhiteNoise(sampleCount, random).map((white) => {
    slow = 0.99765 * slow + 0.099046 * white;
    medium = 0.963 * medium + 0.2965164 * white;
    fast = 0.57 * fast + 1.0526913 * white;
    return slow + medium + fast + 0.1848 * white;
  });
}

function sumHarmonics(frequency: number, seconds: number): number {
  const phase = 2 * Math.PI * frequency * seconds;
  return [1, 2, 3, 4, 5].reduce(
    (sum, harmonic) => sum + (0.1 * Math.sin(harmonic * phase)) / harmonic,
    0,
  );
}

/** Recordings without speech, by name. */
export const NOISE_GENERATORS: Record<string, NoiseGenerator> = {
  silence: (sampleCount) => new Float32Array(sampleCount),
  'white noise': generateWhiteNoise,
  'pink noise': generatePinkNoise,
  'pulsing noise': (sampleCount, random) => {
    const radiansPerSample = (2 * Math.PI * (0.5 + 4 * random())) / SAMPLE_RATE;
    return generatePinkNoise(sampleCount, random).map(
      (sample, index) => sample * (0.55 + 0.45 * Math.sin(index * radiansPerSample)),
    );
  },
  knocks: (sampleCount, random) => {
    let envelope = 0;
    return generatePinkNoise(sampleCount, random).map((sample) => {
      envelope = random() < 3 / SAMPLE_RATE ? 1 : envelope * 0.998;
      return sample * (envelope + 0.01);
    });
  },
  hum: (sampleCount, random) => {
    const frequency = 50 + 400 * random();
    return generateSignal(sampleCount, (seconds) => sumHarmonics(frequency, seconds));
  },
  melody: (sampleCount, random) => {
    const noteSeconds = 0.2 + 0.3 * random();
    const frequencies = Array.from({ length: 16 }, () => 200 * 2 ** (1.5 * random()));
    return generateSignal(sampleCount, (seconds) => {
      const frequency = frequencies[Math.floor(seconds / noteSeconds) % frequencies.length]!;
      return sumHarmonics(frequency, seconds) * Math.exp(-6 * (seconds % noteSeconds));
    });
  },
};
