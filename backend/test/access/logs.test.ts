import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { arrangeSampleRequest } from '../../dev/sampleRequests/index.js';
import { SAMPLE_TEXT, type SampleRequest } from '../../dev/sampleRequests/sampleRequest.js';
import { createLogger } from '../../src/logger.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { getOperation, httpBodyOperations, operations } from './operations.js';
import { buildHttpRequest, isSuccess, sendCorruptedRequest, sendRequest } from './sendRequest.js';

const SECRET_FIELD_PATTERN =
  /"(?:\w*[tT]oken|\w*[pP]assword|pin|setupCode|clientSecret|mood)":"([^"]+)"/g;

let log = '';
const logger = createLogger('debug', { write: (line) => void (log += line) });
const server = await startTestServer({ adapters: { logger } });
const school = await server.createSchool();

beforeEach(() => {
  log = '';
});

function arrangeRequest(operationId: string) {
  return arrangeSampleRequest(operationId, server.dependencies, school);
}

/** The credentials, moods and free text of `request` and `replyText` that the log contains. */
function findLoggedSecrets({ caller, body }: SampleRequest, replyText = ''): string[] {
  const matches = (JSON.stringify({ caller, body }) + replyText).matchAll(SECRET_FIELD_PATTERN);
  const secrets = [SAMPLE_TEXT, ...Array.from(matches, ([, value]) => value)];
  // Word boundaries keep a six-digit PIN from matching inside a timestamp or an id.
  return secrets.filter((secret) =>
    /^\d+$/.test(secret) ? new RegExp(`\\b${secret}\\b`).test(log) : log.includes(secret),
  );
}

describe('the log at level debug', () => {
  it.each(operations)('holds no secret after $id', async (operation) => {
    const request = await arrangeRequest(operation.id);

    const reply = await sendRequest(server.url, operation, request);

    expect(reply).toSatisfy(isSuccess);
    expect(findLoggedSecrets(request, reply.text)).toEqual([]);
  });

  it.each(httpBodyOperations)(
    'holds no secret after a truncated body of $id',
    async (operation) => {
      const request = await arrangeRequest(operation.id);
      const httpRequest = buildHttpRequest(server.url, operation, request);

      await sendCorruptedRequest(httpRequest, (body) => body.subarray(0, request.file ? -10 : -1));

      await waitUntil(() => expect(log).toContain('"status":400'));
      expect(findLoggedSecrets(request)).toEqual([]);
    },
  );

  it.each([
    ['signIn', 'sessions'],
    ['refreshSession', 'sessions'],
    ['registerDevice', 'sessions'],
    ['registerUser', 'users'],
    ['resetPassword', 'users'],
    ['changePassword', 'users'],
    ['saveK12Connection', 'k12_connections'],
    ['logMood', 'mood_entries'],
    ['sendMessage', 'messages'],
    ['message:send', 'messages'],
    ['postAnnouncement', 'messages'],
  ])('holds no secret after %s fails to write to %s', async (operationId, table) => {
    const request = await arrangeRequest(operationId);
    // PostgreSQL quotes the whole refused row in this constraint's error.
    await server.queryRows(
      `alter table ${table} add constraint refuse_rows check (false) not valid`,
    );
    onTestFinished(async () => {
      await server.queryRows(`alter table ${table} drop constraint refuse_rows`);
    });

    await sendRequest(server.url, getOperation(operationId), request);

    expect(log).toContain('refuse_rows');
    expect(log).not.toContain('$argon2');
    expect(findLoggedSecrets(request)).toEqual([]);
  });

  it('holds no secret after a K12 sync is refused', async () => {
    const { caller, body } = await arrangeRequest('saveK12Connection');
    await server.put(caller, '/k12/connection', {
      ...body,
      baseUrl: 'https://unauthorized.k12.example',
    });

    await server.post(caller, '/k12/sync');

    await waitUntil(() => expect(log).toContain('K12 sync failed'));
    expect(findLoggedSecrets({ caller, body })).toEqual([]);
  });
});
