import { runInInstitution } from '../../src/db/transaction.js';
import { alignRecording } from '../../src/services/referenceAudio/alignRecording.js';
import { attachSyntheticAudio, type SyntheticAudioOptions } from '../fixtures/referenceAudio.js';
import type { DevAction } from './devAction.js';

export const actions: Record<string, DevAction> = {
  /** Resolves once the audio is aligned. */
  async attachSyntheticAudio(
    { dependencies },
    { institutionId, ...options }: SyntheticAudioOptions & { institutionId: string },
  ) {
    const requests = await runInInstitution(dependencies, institutionId, (context) =>
      attachSyntheticAudio(context, options),
    );
    for (const request of requests) await alignRecording(dependencies, institutionId, request);
  },
};
