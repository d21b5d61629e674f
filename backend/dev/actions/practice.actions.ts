import { decodeAudio } from '../../src/analysis/audio/decodeAudio.js';
import { SAMPLE_RATE } from '../../src/analysis/audio/samples.js';
import { createRecitation, type RecitationOptions } from '../fixtures/recitations.js';
import { fixClockAt } from '../fixtures/timeTravel.js';
import type { DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  createPastRecitation: ({ dependencies, analyzer }, input: RecitationOptions & { time: string }) =>
    createRecitation({ dependencies: fixClockAt(dependencies, input.time), analyzer }, input),

  async decodeAudio(_server, { audioPath }: { audioPath: string }) {
    return { samples: Array.from(await decodeAudio(audioPath)), sampleRate: SAMPLE_RATE };
  },
};
