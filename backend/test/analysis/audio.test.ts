import { readFileSync } from 'node:fs';
import decode from 'audio-decode';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { createResampler } from '../../src/analysis/audio/createResampler.js';
import { decodeAudio } from '../../src/analysis/audio/decodeAudio.js';
import { estimatePitch } from '../../src/analysis/audio/estimatePitch.js';
import { moveMp4IndexFirst } from '../../src/analysis/audio/moveMp4IndexFirst.js';
import { concatenateSamples, measurePeaks, SAMPLE_RATE } from '../../src/analysis/audio/samples.js';
import { getFixturePath, writeTemporaryFile } from './support.js';

const PROPERTY_OPTIONS = { seed: 16, numRuns: 40 };
/** Skips the filter's response to the start of the signal. */
const SETTLED_INDEX = 20;

function createSine(frequency: number, sampleRate: number): Float32Array {
  return new Float32Array(sampleRate / 10).map((_, index) =>
    Math.sin((2 * Math.PI * frequency * index) / sampleRate),
  );
}

describe('decodeAudio', () => {
  it('keeps the duration and pitch of a recording at another rate', async () => {
    const samples = await decodeAudio(writeTemporaryFile(createToneWav(2)));
    expect(samples.length / SAMPLE_RATE).toBeCloseTo(2, 2);
    expect(estimatePitch(samples, SAMPLE_RATE)).toBeCloseTo(220, 0);
  });

  it('stops at the duration limit', async () => {
    await expect(decodeAudio(writeTemporaryFile(createToneWav(315)))).rejects.toThrow(
      'longer than 310 s',
    );
  });

  it('refuses a file without samples', async () => {
    await expect(decodeAudio(writeTemporaryFile(createToneWav(0)))).rejects.toThrow('no samples');
  });

  it('refuses a truncated m4a', async () => {
    const bytes = readFileSync(getFixturePath('ihlas.m4a')).subarray(0, 10_000);
    await expect(decodeAudio(writeTemporaryFile(bytes))).rejects.toThrow();
  });

  it('refuses an unsupported format by name', async () => {
    await expect(decodeAudio(writeTemporaryFile('fLaC'.padEnd(100)))).rejects.toThrow('"flac"');
  });
});

describe('moveMp4IndexFirst', () => {
  const readOriginal = () => readFileSync(getFixturePath('ihlas.m4a'));
  const reordered = Buffer.concat(moveMp4IndexFirst(readOriginal()));

  it('puts the index before the audio', () => {
    const isIndexFirst = (file: Buffer) => file.indexOf('moov') < file.indexOf('mdat');
    expect([readOriginal(), reordered].map(isIndexFirst)).toEqual([false, true]);
  });

  it('keeps the audio', async () => {
    const decodePeaks = async (file: Buffer) =>
      measurePeaks((await decode(file)).channelData[0]!, 100);
    expect(await decodePeaks(reordered)).toEqual(await decodePeaks(readOriginal()));
  });

  it('leaves a file whose index is already first unchanged', () => {
    expect(Buffer.concat(moveMp4IndexFirst(Buffer.from(reordered))).equals(reordered)).toBe(true);
  });
});

describe('createResampler', () => {
  it('reproduces a tone at any rate, wherever the chunks are split', () => {
    const rateArbitrary = fc.constantFrom(8000, 22_050, 44_100, 48_000, 96_000);
    fc.assert(
      fc.property(rateArbitrary, fc.nat(800), (inputRate, splitIndex) => {
        const input = createSine(1000, inputRate);
        const chunks = [input.subarray(0, splitIndex), input.subarray(splitIndex)];
        const output = concatenateSamples(chunks.map(createResampler(inputRate, SAMPLE_RATE)));
        const expected = createSine(1000, SAMPLE_RATE);
        const errors = output.map((sample, index) => sample - expected[index]!);
        expect(output.length).toBeGreaterThan(expected.length - SETTLED_INDEX);
        expect(measurePeaks(errors.subarray(SETTLED_INDEX), 1)[0]).toBeLessThan(0.02);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('removes a tone that the output rate cannot hold', () => {
    const output = createResampler(48_000, SAMPLE_RATE)(createSine(13_000, 48_000));
    expect(measurePeaks(output.subarray(SETTLED_INDEX), 1)[0]).toBeLessThan(0.01);
  });
});

describe('estimatePitch', () => {
  it('is within 2% from a low male voice to a high child voice', () => {
    fc.assert(
      fc.property(fc.integer({ min: 75, max: 600 }), (frequency) => {
        const estimate = estimatePitch(createSine(frequency, SAMPLE_RATE), 800)!;
        expect(Math.abs(estimate / frequency - 1)).toBeLessThan(0.02);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null for silence', () => {
    expect(estimatePitch(new Float32Array(1600), 800)).toBeNull();
  });
});
