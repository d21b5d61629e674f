import { writeFile } from 'node:fs/promises';
import { decodeAudio } from '../../src/analysis/audio/decodeAudio.js';
import { SAMPLE_RATE } from '../../src/analysis/audio/samples.js';
import { encodeWav } from '../fixtures/audio.js';
import type { DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  async convertToWav(_server, input: { audioPath: string; outputPath: string }) {
    const samples = await decodeAudio(input.audioPath);
    await writeFile(input.outputPath, encodeWav(samples, SAMPLE_RATE));
    return { durationSeconds: samples.length / SAMPLE_RATE };
  },
};
