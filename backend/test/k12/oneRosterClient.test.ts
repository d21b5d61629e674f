import type { RequestHandler, Response } from 'express';
import { describe, expect, it } from 'vitest';
import { createOneRosterClient } from '../../src/k12/oneRosterClient.js';
import { startOneRosterServer } from './oneRosterServer.js';

type TestServer = Awaited<ReturnType<typeof startOneRosterServer>>;
type ClientOptions = Partial<Parameters<typeof createOneRosterClient>[0]>;

function fetchRoster(
  server: TestServer,
  options: ClientOptions = {},
  signal = new AbortController().signal,
) {
  const client = createOneRosterClient({
    allowedHosts: [server.host],
    agent: server.agent,
    ...options,
  });
  return client.fetchRoster(server.connection, signal);
}

function interceptSecondPage(
  sendResponse: (response: Response) => unknown,
  maxCount = Infinity,
): RequestHandler {
  let interceptedCount = 0;
  return (request, response, next) => {
    if (request.query.offset === '2' && interceptedCount++ < maxCount) sendResponse(response);
    else next();
  };
}

describe('fetchRoster', () => {
  it('reads every page of a server that caps the page size', async () => {
    const { classes, students } = await fetchRoster(await startOneRosterServer());

    expect(classes).toEqual([{ name: '5/A', grade: 5, k12ExternalId: 'c1' }]);
    expect(students.map((student) => Object.values(student))).toEqual([
      ['5/A', 5, '103', 'İrem Işık', '001'],
      ['5/A', 5, '104', 'Çağrı Işık', '002'],
      ['5/A', 5, null, 'Oğuz Işık', '003'],
    ]);
  });

  it('reports disabled and deleted students as inactive', async () => {
    const { skippedRows } = await fetchRoster(await startOneRosterServer());

    expect(skippedRows).toMatchObject([
      { reason: 'inactive', displayName: 'Aslı Işık' },
      { reason: 'inactive', displayName: 'Ece Işık' },
    ]);
  });

  it('gets a new token when one expires during the sync', async () => {
    const server = await startOneRosterServer(
      interceptSecondPage((response) => response.sendStatus(401), 1),
    );

    await fetchRoster(server);

    expect(server.requestUrls.filter((url) => url === '/token')).toHaveLength(2);
  });

  it('retries a rate-limited page', async () => {
    const server = await startOneRosterServer(
      interceptSecondPage((response) => response.set('Retry-After', '0').sendStatus(429), 2),
    );

    expect((await fetchRoster(server)).students).toHaveLength(3);
  });
});

describe('failures', () => {
  it.each<[string, string, (response: Response) => unknown]>([
    ['status 500', 'k12ServerError', (response) => response.sendStatus(500)],
    ['a persistent 401', 'k12Unauthorized', (response) => response.sendStatus(401)],
    [
      'a persistent 429',
      'k12RateLimited',
      (response) => response.set('Retry-After', '0').sendStatus(429),
    ],
    [
      'an hour of Retry-After',
      'k12RateLimited',
      (response) => response.set('Retry-After', '3600').sendStatus(429),
    ],
    ['a closed connection', 'k12Unreachable', (response) => response.destroy()],
    ['an HTML page', 'k12InvalidResponse', (response) => response.send('<html></html>')],
    ['a body without users', 'k12InvalidResponse', (response) => response.json({})],
    [
      'a repeated student',
      'k12InvalidResponse',
      (response) => response.json({ users: [{ sourcedId: '001' }] }),
    ],
    ['an early empty page', 'k12InvalidResponse', (response) => response.json({ users: [] })],
  ])('answers %s on page 2 with %s', async (_, code, sendResponse) => {
    const server = await startOneRosterServer(interceptSecondPage(sendResponse));

    await expect(fetchRoster(server)).rejects.toMatchObject({ code });
  });

  it('reports a wrong secret as k12Unauthorized', async () => {
    const server = await startOneRosterServer();
    server.connection.clientSecret = 'wrong';

    await expect(fetchRoster(server)).rejects.toMatchObject({ code: 'k12Unauthorized' });
  });

  it('reports a school without homeroom classes as k12RosterEmpty', async () => {
    const server = await startOneRosterServer((request, response, next) =>
      request.path.endsWith('/classes') ? response.json({ classes: [] }) : next(),
    );

    await expect(fetchRoster(server)).rejects.toMatchObject({ code: 'k12RosterEmpty' });
  });
});

describe('limits', () => {
  it.each([{ idleTimeoutMs: 200 }, { totalTimeoutMs: 200 }])(
    'ends a response that stalls midway at %j',
    async (limits) => {
      const server = await startOneRosterServer(
        interceptSecondPage((response) => response.write('{"users":[')),
      );

      await expect(fetchRoster(server, { limits })).rejects.toMatchObject({ code: 'k12Timeout' });
    },
  );

  it("stops when the caller's signal aborts", async () => {
    const controller = new AbortController();
    const server = await startOneRosterServer(interceptSecondPage(() => controller.abort()));

    await expect(fetchRoster(server, {}, controller.signal)).rejects.toMatchObject({
      code: 'k12Timeout',
    });
  });

  it.each([{ maxPageCount: 2 }, { maxResponseBytes: 200 }, { maxTotalBytes: 800 }])(
    'refuses a roster past %j',
    async (limits) => {
      await expect(fetchRoster(await startOneRosterServer(), { limits })).rejects.toMatchObject({
        code: 'k12RosterTooLarge',
      });
    },
  );
});

describe('allowed addresses', () => {
  it.each([
    ['https://k12.example/ims', true],
    ['https://K12.example:443/ims', true],
    ['http://k12.example/ims', false],
    ['https://k12.example:8443/ims', false],
    ['https://sub.k12.example/ims', false],
    ['https://k12.example.other.example/ims', false],
    ['https://k12.example@other.example/ims', false],
    ['https://user:password@k12.example/ims', false],
    ['k12.example', false],
  ])('isUrlAllowed(%s) is %s', (url, expected) => {
    expect(createOneRosterClient({ allowedHosts: ['k12.example'] }).isUrlAllowed(url)).toBe(
      expected,
    );
  });

  it.each(['baseUrl', 'tokenUrl'] as const)(
    'sends nothing when %s is on another host',
    async (key) => {
      const [server, otherServer] = [await startOneRosterServer(), await startOneRosterServer()];
      server.connection[key] = otherServer.connection[key];

      await expect(fetchRoster(server)).rejects.toMatchObject({ code: 'k12UrlNotAllowed' });
      expect([...server.requestUrls, ...otherServer.requestUrls]).toEqual([]);
    },
  );

  it('follows no redirect', async () => {
    const otherServer = await startOneRosterServer();
    const server = await startOneRosterServer((_request, response) =>
      response.redirect(307, otherServer.connection.tokenUrl),
    );

    await expect(fetchRoster(server)).rejects.toMatchObject({ code: 'k12InvalidResponse' });
    expect(otherServer.requestUrls).toEqual([]);
  });

  it('sends no credentials to a server with an untrusted certificate', async () => {
    const server = await startOneRosterServer();

    await expect(fetchRoster(server, { agent: undefined })).rejects.toMatchObject({
      code: 'k12Unreachable',
    });
    expect(server.requestUrls).toEqual([]);
  });
});
