import { createToneWav } from '../../dev/fixtures/audio.js';
import type { TestServer } from '../support/testServer.js';

export function uploadReferenceAudio(server: TestServer, { teacher, planItemId }, options = {}) {
  return server.upload(teacher, `/plan-items/${planItemId}/reference-audio`, {
    method: 'put',
    file: createToneWav(4),
    ...options,
  });
}

export async function getReferenceAudio(server: TestServer, { student, planItemId }) {
  return (await server.get(student, `/plan-items/${planItemId}`)).body.referenceAudio;
}
