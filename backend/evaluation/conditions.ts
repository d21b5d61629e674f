import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { decodeAudio } from '../src/analysis/audio/decodeAudio.js';
import { SAMPLE_RATE } from '../src/analysis/audio/samples.js';
import { generatePinkNoise } from './noise.js';
import { createRandom } from './random.js';

const PITCH_RATIO = 2 ** (4 / 12);
const SIGNAL_TO_NOISE_DB = 10;

export interface Condition {
  title: string;
  loadSamples(audioPath: string): Promise<Float32Array>;
}

async function transcode(
  audioPath: string,
  fileName: string,
  options: string[],
): Promise<Float32Array> {
  const directory = await mkdtemp(path.join(tmpdir(), 'rahle-evaluation-'));
  try {
    const outputPath = path.join(directory, fileName);
    execFileSync('ffmpeg', ['-v', 'error', '-i', audioPath, ...options, outputPath]);
    return await decodeAudio(outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

function computeEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

export const UNCHANGED: Condition = { title: 'As recorded', loadSamples: decodeAudio };

export const RAISED_PITCH: Condition = {
  title: 'Pitch and formants raised four semitones',
  loadSamples: (audioPath) =>
    transcode(audioPath, 'raised.wav', [
      '-af',
      `aresample=${SAMPLE_RATE},asetrate=${Math.round(SAMPLE_RATE * PITCH_RATIO)},atempo=${1 / PITCH_RATIO}`,
    ]),
};

export const PINK_NOISE: Condition = {
  title: `Pink noise at ${SIGNAL_TO_NOISE_DB} dB`,
  async loadSamples(audioPath: string): Promise<Float32Array> {
    const samples = await decodeAudio(audioPath);
    const noise = generatePinkNoise(samples.length, createRandom(path.basename(audioPath)));
    const energyRatio = computeEnergy(samples) / computeEnergy(noise);
    const gain = Math.sqrt(energyRatio / 10 ** (SIGNAL_TO_NOISE_DB / 10));
    return samples.map((sample, index) => sample + gain * noise[index]!);
  },
};

const PHONE_ENCODING: Condition = {
  title: 'AAC as the app records it (44.1 kHz, 64 kbit/s)',
  loadSamples: (audioPath) =>
    transcode(audioPath, 'phone.m4a', ['-ar', '44100', '-b:a', '64k', '-aac_coder', 'fast']),
};

export const DEGRADED_CONDITIONS = [RAISED_PITCH, PINK_NOISE, PHONE_ENCODING];
