import { onlineManager } from '@tanstack/react-query';
import { Headers, Request, Response } from 'whatwg-fetch';

import { createFakeServer, refuseWith, type Routes } from '../../test/createFakeServer';
import { createTokenManager } from '../../test/createTokenManager';
import { createUserClient, getData, READ_TIMEOUT_MS } from './client';

// React Native's classes, which have no `body` stream, instead of Node's.
Object.assign(globalThis, { Headers, Request, Response });

const body = { refreshToken: 'token' };
const refuseToken = refuseWith(401, 'unauthenticated');

function createTestClient(routes: Routes = {}) {
  const server = createFakeServer(routes);
  const client = createUserClient('https://api.rahle.test', createTokenManager().tokenManager);
  return { server, client };
}

function answerWithHtml(status: number) {
  return () => new Response('<html></html>', { status, headers: { 'Content-Type': 'text/html' } });
}

afterEach(() => jest.useRealTimers());

it('returns the parsed response body', async () => {
  const { client } = createTestClient({ 'GET /health': { name: 'İhlâs' } });

  expect(await getData(client.GET('/health'))).toEqual({ name: 'İhlâs' });
});

it('sends a JSON body again with the refreshed token', async () => {
  const { server, client } = createTestClient({
    'POST /auth/logout': jest.fn().mockImplementationOnce(refuseToken),
  });

  await client.POST('/auth/logout', { body });

  expect(server.getRequests('POST /auth/logout')).toMatchObject([
    { body, accessToken: 'access-old' },
    { body, accessToken: 'access-new' },
  ]);
});

it('passes a multipart body unchanged to the retry', async () => {
  const { client } = createTestClient();
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(refuseToken())
    .mockResolvedValueOnce(new Response(null, { status: 204 }));
  const formData = new FormData();

  await client.POST('/auth/logout', { body, bodySerializer: () => formData });

  // Both expo/fetch and React Native's fetch read the body from this property.
  expect(Reflect.get(fetchMock.mock.calls[1]![0] as object, '_bodyInit')).toBe(formData);
});

it("rejects with the server's code, status and details", async () => {
  const details = { maxMegabytes: 60 };
  const { client } = createTestClient({ 'GET /health': refuseWith(413, 'fileTooLarge', details) });

  await expect(client.GET('/health')).rejects.toMatchObject({
    code: 'fileTooLarge',
    status: 413,
    details,
    isRetryable: false,
  });
});

it.each([200, 401, 404, 502])('treats an HTML page with status %i as an outage', async (status) => {
  const { client } = createTestClient({ 'GET /health': answerWithHtml(status) });

  await expect(client.GET('/health')).rejects.toMatchObject({
    code: 'networkUnavailable',
    isRetryable: true,
  });
});

it("treats a proxy's size limit as permanent", async () => {
  const { client } = createTestClient({ 'GET /health': answerWithHtml(413) });

  await expect(client.GET('/health')).rejects.toMatchObject({ isRetryable: false });
});

it('aborts a request that gets no response within the timeout', async () => {
  jest.useFakeTimers();
  const { client } = createTestClient();
  globalThis.fetch = (_request, init) =>
    new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));

  const failure = client.GET('/health').catch((error) => error);
  await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'networkUnavailable' });
});

it('rejects a write without sending it while offline', async () => {
  const { client } = createTestClient();
  const fetchMock = jest.spyOn(globalThis, 'fetch');
  onlineManager.setOnline(false);

  await expect(client.POST('/auth/logout', { body })).rejects.toMatchObject({
    code: 'networkUnavailable',
  });

  expect(fetchMock).not.toHaveBeenCalled();
});
