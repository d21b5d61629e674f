import { once } from 'node:events';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { composeReason } from '../../src/radar/composeReason.js';
import { createReasonGenerator } from '../../src/radar/createReasonGenerator.js';

const logger = createLogger('silent');

const createRequest = (type, ...entries) => ({
  type,
  evidence: entries.map((entry) => ({ type, ...entry })),
});
const FAIL_REQUEST = createRequest('repeatedFail', {
  items: [{ title: 'Zeynep için dua', previousScore: 40, latestScore: 55 }],
});

const toCompletion = (content) => ({ choices: [{ message: { role: 'assistant', content } }] });

/** A chat-completions server on a loopback port, and a generator that calls it. */
async function startLanguageModel(handleRequest, settings = {}) {
  const requestBodies = [];
  const httpServer = express()
    .post('/v1/chat/completions', express.json(), (request, response) => {
      requestBodies.push(request.body);
      handleRequest(response, request.body);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());

  const llmBaseUrl = `http://127.0.0.1:${httpServer.address().port}/v1/`;
  return { requestBodies, generator: createReasonGenerator({ llmBaseUrl, ...settings }, logger) };
}

describe('with a language model', () => {
  it('returns its answer for each language', async () => {
    const { generator } = await startLanguageModel((response, { messages }) =>
      response.json(
        toCompletion(messages[0].content.includes('Turkish') ? ' Gerekçe\n' : 'Reason'),
      ),
    );

    expect(await generator.generateReason(FAIL_REQUEST)).toEqual({
      source: 'languageModel',
      text: { tr: 'Gerekçe', en: 'Reason' },
    });
  });

  it('sends the configured model the rule and figures only', async () => {
    const { generator, requestBodies } = await startLanguageModel(
      (response) => response.json(toCompletion('Reason')),
      { llmModel: 'school-model' },
    );

    await generator.generateReason(FAIL_REQUEST);

    const [{ model, messages }] = requestBodies;
    expect(model).toBe('school-model');
    expect(JSON.parse(messages[1].content)).toEqual({
      type: 'repeatedFail',
      rule: expect.stringContaining('last two attempts'),
      studentCount: 1,
      previousScores: [40],
      latestScores: [55],
    });
  });

  it.each([
    ['an error status', (response) => response.status(500).json(toCompletion('Reason'))],
    ['a body that is not JSON', (response) => response.send('<html>')],
    ['no choice', (response) => response.json({ choices: [] })],
    ['empty text', (response) => response.json(toCompletion(' '))],
    ['text over 600 characters', (response) => response.json(toCompletion('a'.repeat(601)))],
    ['a closed connection', (response) => response.destroy()],
  ])('composes the reason after %s', async (_name, handleRequest) => {
    const { generator } = await startLanguageModel(handleRequest);

    expect(await generator.generateReason(FAIL_REQUEST)).toEqual(composeReason(FAIL_REQUEST));
  });

  it('composes the reason after the timeout', async () => {
    const { generator } = await startLanguageModel((response) => response.write('{'), {
      timeoutMs: 50,
    });

    expect((await generator.generateReason(FAIL_REQUEST)).source).toBe('composed');
  });

  it('follows no redirect', async () => {
    const { generator, requestBodies } = await startLanguageModel((response) =>
      response.redirect(307, '/v1/chat/completions'),
    );

    await generator.generateReason(FAIL_REQUEST);

    expect(requestBodies).toHaveLength(1);
  });
});

describe('without a language model', () => {
  it.each([
    {
      request: createRequest('moodDecline', { lowMoodCount: 3, previousLowMoodCount: 0 }),
      tr: '{student} son 7 gün içinde 3 gün kendini üzgün ya da çok kötü hissetti. Önceki hafta böyle bir kayıt yoktu.',
      en: '{student} felt sad or upset on 3 of the last 7 days. No such day was logged the week before.',
    },
    {
      request: createRequest('inactivity', { inactiveDayCount: 7 }, { inactiveDayCount: 12 }),
      tr: '2 öğrenci 7–12 gündür çalışmadı, okuma göndermedi ve ruh hâlini işaretlemedi.',
      en: '2 students have not practised, sent a recitation or logged a mood for 7–12 days.',
    },
    {
      request: FAIL_REQUEST,
      tr: '{student} bir ezberde üst üste iki kez geçemedi. Son deneme puanı: 55.',
      en: '{student} did not pass an item twice in a row. Latest score: 55.',
    },
    {
      request: createRequest('scoreDrop', { previousMean: 90.5, recentMean: 65 }),
      tr: '{student} için okuma puanı ortalaması önceki hafta 90,5 iken son 7 günde 65 oldu.',
      en: 'The mean recitation score of {student} fell from 90.5 the week before to 65 in the last 7 days.',
    },
  ])('composes a $request.type reason in both languages', async ({ request, ...text }) => {
    const reason = await createReasonGenerator({}, logger).generateReason(request);

    expect(reason).toEqual({ source: 'composed', text });
  });
});
