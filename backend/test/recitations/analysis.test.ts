import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { analyzeRecitation } from '../../src/services/recitations/analyzeRecitation.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';

const server = await startTestServer({ config: { analysisTimeoutMs: 4000, logLevel: 'silent' } });

async function reciteAndWait({ institutionId, student, planItemId }, behavior) {
  const id = randomUUID();
  server.analyzer.setBehavior(institutionId, behavior);
  await server.upload(student, '/recitations', {
    file: createToneWav(4),
    fields: { id, planItemId },
  });
  return waitUntil(async () => {
    const { body } = await server.get(student, `/recitations/${id}`);
    expect(body.status).not.toBe('analyzing');
    return body;
  });
}

describe('analysis job', () => {
  it('stores the score and the errors', async () => {
    const errors = [{ type: 'missedWord', wordIndex: 2, note: 'wordNotHeard' }];

    const recitation = await reciteAndWait(await server.createSchool(), { score: 84, errors });

    expect(recitation).toMatchObject({
      status: 'awaitingReview',
      aiScore: 84,
      aiFeedback: { errors },
    });
  });

  it("announces the result on the student's socket", async () => {
    const school = await server.createSchool();
    const events = collectEvents(await server.connectSocket(school.student), 'recitation:updated');

    const { id } = await reciteAndWait(school, { score: 84 });

    await waitUntil(() =>
      expect(events).toContainEqual({ recitationId: id, status: 'awaitingReview' }),
    );
  });

  it.each([
    ['analyzerError', 'error'],
    ['timeout', 'stall'],
    ['noSpeech', { failureReason: 'noSpeech' }],
  ])('queues the recitation without a score after %s', async (failureReason, behavior) => {
    const recitation = await reciteAndWait(await server.createSchool(), behavior);

    expect(recitation).toMatchObject({
      status: 'analysisFailed',
      failureReason,
      aiScore: null,
      passed: null,
      isPendingReview: true,
    });
  });

  it('ignores a result that arrives after the analysis has failed', async () => {
    const school = await server.createSchool();
    const failed = await reciteAndWait(school, 'error');

    server.analyzer.setBehavior(school.institutionId, { score: 100 });
    await analyzeRecitation(server.dependencies, school.institutionId, { recitationId: failed.id });

    expect((await server.get(school.student, `/recitations/${failed.id}`)).body).toEqual(failed);
  });
});
