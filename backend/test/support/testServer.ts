import pg from 'pg';
import type { Socket } from 'socket.io-client';
import supertest from 'supertest';
import { afterAll, afterEach, onTestFinished, vi } from 'vitest';
import { connectSocket as openSocket } from '../../benchmarks/sockets.js';
import type { Person } from '../../dev/fixtures/people.js';
import { createSchool, type SchoolOptions } from '../../dev/fixtures/school.js';
import { startTemporaryServer, type TemporaryServerOptions } from '../../dev/temporaryServer.js';
import type { CallerContext, TenantContext } from '../../src/context.js';
import { runAsCaller, runInInstitution } from '../../src/db/transaction.js';
import { signAccessToken } from '../../src/services/sessions/accessTokens.js';

/** Retries `assertion` until it stops throwing. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 25 });
}

/** Opens a socket that is closed when the test ends. Rejects with the server's refusal. */
export async function connectSocket(url: string, token: string) {
  const socket = await openSocket(url, token);
  onTestFinished(() => void socket.close());
  return socket;
}

/** Returns an array that grows as the socket receives `eventName`. */
export function collectEvents(socket: Socket, eventName: string) {
  const payloads: unknown[] = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

/** Sends requests as a given person to the server at `url`. */
export function createApiClient(url: string, createToken: (person: Person) => string) {
  async function sendJson(method: string, person: Person | null, path: string, body?: object) {
    const headers = person ? { Authorization: `Bearer ${createToken(person)}` } : {};
    return supertest(url)[method](path).set(headers).send(body);
  }

  return {
    get: (person: Person | null, path: string) => sendJson('get', person, path),
    post: (person: Person | null, path: string, body?: object) =>
      sendJson('post', person, path, body),
    put: (person: Person, path: string, body?: object) => sendJson('put', person, path, body),
    patch: (person: Person, path: string, body?: object) => sendJson('patch', person, path, body),
    delete: (person: Person, path: string, body?: object) => sendJson('delete', person, path, body),

    async upload(
      person: Person,
      path: string,
      { file, fileName = 'upload', fields = {}, method = 'post' },
    ) {
      const token = createToken(person);
      const request = supertest(url)[method](path).auth(token, { type: 'bearer' });
      return request.field(fields).attach('file', file, fileName);
    },

    /** The response's `body` is a Buffer. */
    async download(person: Person, path: string, headers = {}) {
      const token = createToken(person);
      const request = supertest(url).get(path).auth(token, { type: 'bearer' });
      return request.set(headers).responseType('blob');
    },

    connectSocket: (person: Person) => connectSocket(url, createToken(person)),
  };
}

/** Starts the API and worker on a database of their own. Await it at the top of a test file. */
export async function startTestServer(options?: TemporaryServerOptions) {
  const server = await startTemporaryServer(options);
  const { dependencies } = server;
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());

  /** A token that is valid at the test clock's current time. */
  const createToken = (person: Person) => signAccessToken(dependencies, person);

  return {
    ...server,
    ...createApiClient(server.url, createToken),
    createToken,
    createSchool: (schoolOptions?: SchoolOptions) => createSchool(dependencies, schoolOptions),

    runAs: <Result>(person: Person, work: (context: CallerContext) => Promise<Result>) =>
      runAsCaller(dependencies, person, work),

    runIn: <Result>(
      school: { institutionId: string },
      work: (context: TenantContext) => Promise<Result>,
    ) => runInInstitution(dependencies, school.institutionId, work),

    /** Runs SQL as the tables' owner, across all institutions. */
    async queryRows(text: string, values: unknown[] = []) {
      const client = new pg.Client(dependencies.config.databaseUrl);
      await client.connect();
      const { rows } = await client.query(text, values).finally(() => client.end());
      return rows;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
