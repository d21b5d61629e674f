import { afterAll, describe, expect, it } from 'vitest';
import { startCappedServerProcess } from '../../dev/cappedServerProcess.js';
import { fetchRefusal } from '../../dev/sampleRequests/encodedRequest.js';
import { limitCases } from '../../dev/sampleRequests/overLimitRequests.js';
import { createChangeRecorder } from '../access/snapshot.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ config: { processRole: 'api' } });
const recordChanges = await createChangeRecorder(server);
const cappedProcess = await startCappedServerProcess(server.dependencies.config);
afterAll(() => cappedProcess.stop('SIGKILL'));

describe('the production entry point under a memory cap', () => {
  it.each(limitCases)('refuses $name and stores nothing', async ({ arrangeRequest, refusal }) => {
    const request = await arrangeRequest(await server.createSchool(), server.dependencies);

    const { result, changedLines } = await recordChanges(() =>
      fetchRefusal(cappedProcess.url, request),
    );

    expect(result).toMatchObject(refusal);
    expect(changedLines).toEqual([]);
  });
});
