import { describe, expect, it } from 'vitest';
import { arrangeSampleRequest } from '../../dev/sampleRequests/index.js';
import { writeOperations } from '../access/operations.js';
import { isSuccess, sendRequest } from '../access/sendRequest.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ config: { processRole: 'api' } });
const school = await server.createSchool();

describe('a valid request sent twice concurrently', () => {
  it.each(writeOperations)(
    '$id succeeds at least once and never fails with 500',
    async (operation) => {
      const request = await arrangeSampleRequest(operation.id, server.dependencies, school);

      const replies = await Promise.all([
        sendRequest(server.url, operation, request),
        sendRequest(server.url, operation, request),
      ]);

      expect(replies.some(isSuccess), replies[0].text).toBe(true);
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    },
  );
});
