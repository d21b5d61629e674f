import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { arrangeSampleRequest } from '../../dev/sampleRequests/index.js';
import type { SampleRequest } from '../../dev/sampleRequests/sampleRequest.js';
import { startTestServer } from '../support/testServer.js';
import { applyMutation, listCorruptions, listMutations } from './mutations.js';
import { getOperation, httpBodyOperations, operations, writeOperations } from './operations.js';
import {
  buildHttpRequest,
  isSuccess,
  sendCorruptedRequest,
  sendRequest,
  type Reply,
} from './sendRequest.js';
import { UUID_PATTERN } from './snapshot.js';

const server = await startTestServer({ config: { processRole: 'api' } });
const sharedSchool = await server.createSchool();

function arrangeRequest(operationId: string, school = sharedSchool) {
  return arrangeSampleRequest(operationId, server.dependencies, school);
}

function filterServerErrors(replies: Reply[]): Reply[] {
  return replies.filter(({ status }) => status >= 500);
}

describe('invalid and boundary values', () => {
  it.each(operations.filter(({ method }) => method === 'GET'))(
    '$id never fails with 500',
    async (operation) => {
      const request = await arrangeRequest(operation.id);

      for (const mutation of listMutations(operation, request)) {
        const reply = await sendRequest(server.url, operation, applyMutation(request, mutation));
        expect(reply.status, JSON.stringify(mutation)).toBeLessThan(500);
      }
    },
  );

  // previewRosterFile has no field. test/roster covers its file.
  it.each(writeOperations.filter(({ id }) => id !== 'previewRosterFile'))(
    '$id never fails with 500',
    async (operation) => {
      const school = await server.createSchool();
      let request = await arrangeRequest(operation.id, school);

      for (const mutation of listMutations(operation, request)) {
        const reply = await sendRequest(server.url, operation, applyMutation(request, mutation));
        expect(reply.status, JSON.stringify(mutation)).toBeLessThan(500);
        // Otherwise the next request would be answered as a retry, before its values are used.
        if (isSuccess(reply)) request = await arrangeRequest(operation.id, school);
      }
    },
  );
});

describe('ids in upper case', () => {
  function convertIdsToUpperCase({ caller, file, ...input }: SampleRequest): SampleRequest {
    const json = JSON.stringify(input).replaceAll(new RegExp(UUID_PATTERN, 'g'), (id) =>
      id.toUpperCase(),
    );
    return { ...JSON.parse(json), caller, file };
  }

  it.each(writeOperations)('$id never fails with 500', async (operation) => {
    const request = convertIdsToUpperCase(await arrangeRequest(operation.id));

    expect((await sendRequest(server.url, operation, request)).status).toBeLessThan(500);
  });
});

describe('malformed JSON and multipart bodies', () => {
  it.each(httpBodyOperations)('$id never fails with 500', async (operation) => {
    const request = await arrangeRequest(operation.id);

    const replies = await Promise.all(
      listCorruptions(request.file ? 12 : 4, 400).map((corruptBody) =>
        sendCorruptedRequest(buildHttpRequest(server.url, operation, request), corruptBody),
      ),
    );

    expect(filterServerErrors(replies)).toEqual([]);
  });
});

describe('a corrupt audio file', () => {
  const readFixture = (name) =>
    readFileSync(new URL(`../recitations/fixtures/${name}`, import.meta.url));

  it.each([
    ['tone.wav', createToneWav(4)],
    ['tone.mp3', readFixture('tone.mp3')],
    ['tone.m4a', readFixture('tone.m4a')],
  ])('%s never fails with 500', async (name, bytes) => {
    const operation = getOperation('saveMaterialWithFile');
    const request = await arrangeRequest(operation.id);
    // The sample tables of an m4a file can be anywhere in it.
    const headerByteCount = name === 'tone.m4a' ? bytes.length : 100;

    const replies = await Promise.all(
      listCorruptions(40, headerByteCount).map((corruptFile) =>
        sendRequest(server.url, operation, {
          ...request,
          file: { name, bytes: corruptFile(bytes) },
        }),
      ),
    );

    expect(filterServerErrors(replies)).toEqual([]);
  });
});

describe('a malformed request line or header', () => {
  it('refuses an invalid percent escape', async () => {
    expect((await server.get(sharedSchool.student, '/materials/%E0%A4%A')).status).toBe(400);
  });

  it('refuses a repeated query parameter', async () => {
    expect((await server.get(sharedSchool.student, '/materials?search=a&search=b')).status).toBe(
      400,
    );
  });

  it('refuses a range outside the file', async () => {
    const { caller, params } = await arrangeRequest('downloadMaterialFile');

    const response = await server.download(caller, `/materials/${params.materialId}/file`, {
      Range: 'bytes=999999-',
    });

    expect(response.status).toBe(400);
  });
});
