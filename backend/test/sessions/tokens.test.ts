import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { signAccessToken } from '../../src/services/sessions/accessTokens.js';
import { MS_PER_DAY } from '../../src/utils/calendar.js';
import { connectSocket, startTestServer, waitUntil } from '../support/testServer.js';

const server = await startTestServer();

const refreshSession = (refreshToken) => server.post(null, '/auth/refresh', { refreshToken });
const signOut = ({ refreshToken }) => server.post(null, '/auth/logout', { refreshToken });
const getPlan = (token) => supertest(server.url).get('/plan').auth(token, { type: 'bearer' });

describe('access token', () => {
  it.each([
    [14, 200],
    [16, 401],
  ])('after %i minutes answers %i', async (minutes, expectedStatus) => {
    const { student } = await server.createSchool();

    server.clock.advanceBy(minutes * 60_000);

    expect((await getPlan(student.accessToken)).status).toBe(expectedStatus);
  });

  it('is refused when signed with another secret', async () => {
    const { student } = await server.createSchool();
    const config = { ...server.dependencies.config, tokenSecret: 'x'.repeat(32) };

    const token = signAccessToken({ config, clock: server.clock }, student);

    expect((await getPlan(token)).status).toBe(401);
  });

  it('is refused without a signature', async () => {
    const { student } = await server.createSchool();
    const header = Buffer.from('{"alg":"none"}').toString('base64url');
    const [, payload] = student.accessToken.split('.');

    expect((await getPlan(`${header}.${payload}.`)).status).toBe(401);
  });

  it('is required to open a socket', async () => {
    await expect(connectSocket(server.url, 'not-a-token')).rejects.toThrow('unauthenticated');
  });
});

describe('POST /auth/refresh', () => {
  it('returns a working access token', async () => {
    const { student } = await server.createSchool();
    server.clock.advanceBy(MS_PER_DAY);

    const { body } = await refreshSession(student.refreshToken);

    expect((await getPlan(body.accessToken)).status).toBe(200);
  });

  it('returns the same refresh token when a lost reply is retried', async () => {
    const { student } = await server.createSchool();
    const lostReply = await refreshSession(student.refreshToken);

    const retry = await refreshSession(student.refreshToken);

    expect(retry.body.refreshToken).toEqual(lostReply.body.refreshToken);
    expect(retry.status).toBe(200);
  });

  it('refuses a token once its successor has been used', async () => {
    const { student } = await server.createSchool();
    const { body } = await refreshSession(student.refreshToken);
    await refreshSession(body.refreshToken);

    expect((await refreshSession(student.refreshToken)).status).toBe(401);
  });

  it('refuses a token that was unused for 120 days', async () => {
    const { student } = await server.createSchool();

    server.clock.advanceBy(120 * MS_PER_DAY);

    expect((await refreshSession(student.refreshToken)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the access token at once', async () => {
    const { student } = await server.createSchool();

    await signOut(student);

    expect((await getPlan(student.accessToken)).status).toBe(401);
  });

  it("disconnects the session's socket", async () => {
    const { student } = await server.createSchool();
    const socket = await server.connectSocket(student);

    await signOut(student);

    await waitUntil(() => expect(socket.connected).toBe(false));
  });
});
