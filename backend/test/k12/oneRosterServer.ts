import { once } from 'node:events';
import { Agent, createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

const BASE_PATH = '/INTCore.Web/ims/oneroster/v1p1';
const MAX_PAGE_SIZE = 2;
const IP_ADDRESS_NAME_TYPE = 7;

const certificate = await generate([{ name: 'commonName', value: 'OneRoster test server' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
  ],
});

const USERS = [
  { sourcedId: '001', givenName: 'İrem', identifier: '103', status: 'active', enabledUser: true },
  { sourcedId: '002', givenName: 'Çağrı', identifier: 104, status: 'active', enabledUser: 'true' },
  { sourcedId: '003', givenName: 'Oğuz', identifier: null, status: 'active', enabledUser: 1 },
  { sourcedId: '004', givenName: 'Aslı', identifier: '106', status: 'active', enabledUser: 0 },
  { sourcedId: '005', givenName: 'Ece', identifier: '107', status: 'tobedeleted' },
].map((user) => ({ ...user, familyName: 'Işık', role: 'student', password: 'student-password' }));

const COLLECTIONS: Record<string, [responseKey: string, items: object[]]> = {
  students: ['users', USERS],
  classes: ['classes', [{ sourcedId: 'c1', title: '5-A', grades: ['05'], classType: 'homeroom' }]],
  enrollments: [
    'enrollments',
    USERS.map(({ sourcedId }) => ({
      sourcedId: `e${sourcedId}`,
      role: 'student',
      user: { sourcedId },
      class: { sourcedId: 'c1' },
    })),
  ],
};

/** Serves one class over HTTPS on loopback until the test ends. `interceptRequest` runs first. */
export async function startOneRosterServer(interceptRequest?: RequestHandler) {
  const requestUrls: string[] = [];
  let tokenCount = 0;

  const app = express();
  app.use((request, _response, next) => {
    requestUrls.push(request.url);
    next();
  });
  if (interceptRequest) app.use(interceptRequest);
  app.post('/token', express.urlencoded(), (request, response) => {
    const isValid =
      request.headers.authorization === `Basic ${btoa('rahle:secret')}` &&
      request.body.grant_type === 'client_credentials';
    if (!isValid) return response.status(400).json({ error: 'invalid_client' });
    return response.json({ access_token: `token-${++tokenCount}`, token_type: 'bearer' });
  });
  app.get(`${BASE_PATH}/:collection`, (request, response) => {
    if (request.headers.authorization !== `Bearer token-${tokenCount}`)
      return response.sendStatus(401);
    if (request.query.filter) return response.sendStatus(500);
    const [responseKey, items] = COLLECTIONS[request.params.collection]!;
    const offset = Number(request.query.offset);
    return response
      .set('X-Total-Count', String(items.length))
      .json({ [responseKey]: items.slice(offset, offset + MAX_PAGE_SIZE) });
  });

  const server = createServer({ key: certificate.private, cert: certificate.cert }, app);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });

  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    host,
    requestUrls,
    /** Trusts this server's certificate, with verification left on. */
    agent: new Agent({ ca: certificate.cert }),
    connection: {
      baseUrl: `https://${host}${BASE_PATH}/`,
      tokenUrl: `https://${host}/token`,
      clientId: 'rahle',
      clientSecret: 'secret',
    },
  };
}
